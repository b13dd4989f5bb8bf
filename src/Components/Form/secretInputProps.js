import { Platform } from 'react-native';

/** Keeps the keyboard and autofill from altering, learning or storing the text. */
export const SECRET_INPUT_PROPS = {
  autoCorrect: false,
  autoCapitalize: 'none',
  autoComplete: 'off',
  spellCheck: false,
  textContentType: 'none',
  smartInsertDelete: false,
  importantForAutofill: 'no',
  keyboardType:
    Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
};
