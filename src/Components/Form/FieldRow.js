import React, { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../Hooks/useIsLargeText';
import { spacing } from '../../theme';

/** Lays fields out side by side, and stacks them where they would not fit. */
function FieldRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.column, isLargeText && styles.fullWidth]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexBasis: 140 },
  fullWidth: { flexBasis: '100%' },
});

export default FieldRow;
