import React, { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SECRET_TIMEOUT_SECONDS } from '../../Constants/limits';
import { createThemedStyles } from '../../context/ThemeContext';
import { applyMaskedEdit, maskSecret } from '../../Domain/secretMask';
import { useIsContentVisible } from '../../Hooks/useLock';
import { spacing, typography } from '../../theme';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import IconButton from '../IconButton';
import Field from './Field';
import InputBox from './InputBox';
import { SECRET_INPUT_PROPS } from './secretInputProps';

const MAX_DOT_COUNT = 120;

const HIDDEN_INPUT_PROPS = {
  // Android offers no Paste menu in a field whose caret is hidden.
  caretHidden: Platform.OS !== 'android',
  cursorColor: 'transparent',
  // Return would otherwise add a line break that nobody can see.
  submitBehavior: 'blurAndSubmit',
};

function getHint(value, { hasStoredValue, isVerbatim, hint }) {
  if (isVerbatim && /^\s|\s$/.test(value)) {
    return 'Starts or ends with a space or a line break, which will be saved too.';
  }
  if (!hasStoredValue) {
    return hint;
  }
  return value === ''
    ? 'Leave this as it is to keep the saved value.'
    : 'Saving replaces the previous value.';
}

/**
 * A multiline input that is hidden by default; `secureTextEntry` has no effect on one.
 * The form value '' means untouched. `readStoredValue` resolves with the saved secret.
 * `isVerbatim` is false for text that is parsed, whose outer whitespace does not matter.
 */
function SecretField({
  name,
  label,
  hint,
  readStoredValue,
  isTall = false,
  isVerbatim = true,
}) {
  const styles = useStyles();
  const { field, fieldState } = useController({ name });
  const isContentVisible = useIsContentVisible();
  const [isFocused, setIsFocused] = useState(false);
  // The editor's text while it is shown; null while hidden.
  const [shownText, setShownText] = useState(null);
  const isShown = shownText !== null && isContentVisible;

  useEffect(() => {
    if (!isShown) {
      setShownText(null);
      return;
    }
    const timer = setTimeout(() => {
      // Typing on into the hidden field would replace the saved value.
      if (isFocused) {
        Keyboard.dismiss();
      }
      setShownText(null);
    }, SECRET_TIMEOUT_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, [isShown, shownText, isFocused]);

  async function showEditor() {
    setShownText(field.value || (await readStoredValue?.()) || '');
  }

  function handleChangeText(text) {
    if (isShown) {
      setShownText(text);
    }
    field.onChange(isShown ? text : applyMaskedEdit(field.value, text));
  }

  const emptyText = readStoredValue
    ? 'Saved. Paste to replace.'
    : 'Paste or type';
  return (
    <Field
      label={label}
      hint={getHint(field.value, {
        hasStoredValue: Boolean(readStoredValue),
        isVerbatim,
        hint,
      })}
      error={fieldState.error}
    >
      <InputBox isFocused={isFocused} hasError={fieldState.invalid}>
        <View style={styles.editor}>
          <AppTextInput
            {...SECRET_INPUT_PROPS}
            multiline
            ref={field.ref}
            aria-label={label}
            value={isShown ? shownText : maskSecret(field.value)}
            {...(!isShown && HIDDEN_INPUT_PROPS)}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              isTall && styles.tallInput,
              !isShown && styles.hiddenInput,
            ]}
          />
          {!isShown && (
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.mask]}>
              <AppText
                variant={field.value ? 'mono' : 'input'}
                color={field.value ? 'text' : 'textSecondary'}
                numberOfLines={isTall ? 3 : 1}
              >
                {field.value
                  ? '•'.repeat(Math.min(field.value.length, MAX_DOT_COUNT))
                  : emptyText}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.toggle}>
          <IconButton
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            size={36}
            label={`${isShown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={isShown ? () => setShownText(null) : showEditor}
          />
        </View>
      </InputBox>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  editor: { flex: 1, flexDirection: 'row' },
  input: {
    ...typography.mono,
    minHeight: 48,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  tallInput: { minHeight: 96 },
  hiddenInput: { maxHeight: 48, color: colors.transparent },
  mask: { paddingTop: 13, overflow: 'hidden', pointerEvents: 'none' },
  toggle: {
    alignSelf: 'flex-start',
    marginTop: 2,
    marginHorizontal: spacing.xs,
  },
}));

export default SecretField;
