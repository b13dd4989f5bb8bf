import React, { createContext, useCallback, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import Screen from '../Screen';
import StickyFooter from '../StickyFooter';

// The height of the footer, plus room for an error under the focused field.
const KEYBOARD_CLEARANCE = 120;

export const ScrollToFieldContext = createContext(null);

/** `editForm` is the result of `useEditForm`. */
function FormScreen({ title, editForm, saveTitle = 'Save', children }) {
  const scrollView = useRef(null);
  const content = useRef(null);

  const scrollToField = useCallback(fieldView => {
    fieldView?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: y - spacing.lg }),
    );
  }, []);

  return (
    <Screen title={title}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <ScrollToFieldContext.Provider value={scrollToField}>
            <FormProvider {...editForm.form}>{children}</FormProvider>
          </ScrollToFieldContext.Provider>
        </View>
      </KeyboardAwareScrollView>
      <StickyFooter>
        <Button
          title={saveTitle}
          isBusy={editForm.isSubmitting}
          onPress={() => editForm.submit()}
        />
      </StickyFooter>
      {editForm.isDiscardPending && (
        <ConfirmDialog
          isDestructive
          title="Discard changes?"
          message="What you entered here hasn’t been saved."
          confirmTitle="Discard"
          cancelTitle="Keep editing"
          onConfirm={editForm.confirmDiscard}
          onCancel={editForm.cancelDiscard}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
});

export default FormScreen;
