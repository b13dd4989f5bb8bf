import React, { useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import { ScrollToFieldContext } from './FormScreen';

/**
 * A label, a control, and its error or `hint`. react-hook-form focuses `focusRef`
 * at the first error; for a control that takes no focus, that scrolls to it.
 */
function Field({ label, hint, error, focusRef, style, children }) {
  const scrollToField = useContext(ScrollToFieldContext);
  const view = useRef(null);
  useImperativeHandle(
    focusRef,
    () => ({ focus: () => scrollToField(view.current) }),
    [scrollToField],
  );
  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText
          role="alert"

          variant="caption"
          color="error"
        >
          {error.message}
        </AppText>
      ) : (
        Boolean(hint) && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

export default Field;
