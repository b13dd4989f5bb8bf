import { Platform } from 'react-native';
import * as SensitiveInfo from 'react-native-sensitive-info';
import { createAdapterError, runOperation } from './adapterError';

// Changing either option makes every stored item unreachable. On Android the
// service also determines the file name that the backup rules exclude.
const SCOPE_OPTIONS = { service: 'renewkey', iosSynchronizable: true };

// Every other policy disables iCloud Keychain sync and prompts on each access.
const WRITE_OPTIONS = { ...SCOPE_OPTIONS, accessControl: 'none' };

async function readValue(key) {
  const item = await SensitiveInfo.getItem(key, SCOPE_OPTIONS);
  if (typeof item?.value === 'string') {
    return item.value;
  }
  // Android returns null or an item without a value for both a missing entry
  // and a malformed one.
  if (await SensitiveInfo.hasItem(key, SCOPE_OPTIONS)) {
    throw createAdapterError('keychain.getItem', 'E_UNREADABLE');
  }
  return null;
}

/**
 * Secret storage: iCloud Keychain on iOS, Keystore encryption on Android. No
 * method authenticates the user, so callers check the app lock first. Errors
 * contain only the operation name and a `code`.
 *
 * - `isSynchronized` is true when items reach the user's other devices.
 * - `getItem(key)` resolves with the text, or null when the item is missing. It
 *   rejects when the item is unreadable.
 * - `setItem(key, text)` rejects on failure; the previous value may then be lost.
 * - `removeItem(key)` also resolves when the item is missing.
 * - `listKeys()` resolves with the stored keys and decrypts no value.
 */
export const keychain = {
  isSynchronized: Platform.OS === 'ios',
  getItem: key => runOperation('keychain.getItem', () => readValue(key)),
  setItem: (key, text) =>
    runOperation('keychain.setItem', async () => {
      await SensitiveInfo.setItem(key, text, WRITE_OPTIONS);
    }),
  removeItem: key =>
    runOperation('keychain.removeItem', async () => {
      await SensitiveInfo.deleteItem(key, SCOPE_OPTIONS);
    }),
  listKeys: () =>
    runOperation('keychain.listKeys', async () => {
      const items = await SensitiveInfo.getAllItems({
        ...SCOPE_OPTIONS,
        includeValues: false,
      });
      return items.map(item => item.key);
    }),
};
