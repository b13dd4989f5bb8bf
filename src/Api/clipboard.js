import Clipboard from '@react-native-clipboard/clipboard';
import { NativeModules } from 'react-native';
import { runOperation } from './adapterError';

/**
 * The system clipboard. Every method returns a promise, and errors contain only
 * the operation name and a `code`.
 *
 * - `copyText(text)` copies text that is not secret.
 * - `copySecret(value, timeoutSeconds)` copies `value` as sensitive content that
 *   native code removes after `timeoutSeconds`, also in the background.
 * - `getText()` resolves with the current text, or '' when the clipboard is empty
 *   or access is denied. On iOS, text from another app triggers a paste prompt.
 * - `clear()` replaces the content with ''.
 */
export const clipboard = {
  copyText: text =>
    runOperation('clipboard.copyText', () => Clipboard.setString(text)),
  copySecret: (value, timeoutSeconds) =>
    runOperation('clipboard.copySecret', async () => {
      await NativeModules.SecureClipboard.copySecret(value, timeoutSeconds);
    }),
  getText: () => runOperation('clipboard.getText', () => Clipboard.getString()),
  clear: () => runOperation('clipboard.clear', () => Clipboard.setString('')),
};
