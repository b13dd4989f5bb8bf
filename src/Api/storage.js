import AsyncStorage from '@react-native-async-storage/async-storage';
import { runOperation } from './adapterError';

/**
 * Unencrypted key-value storage. Every method rejects on failure.
 *
 * - `getItem(key)` resolves with the text, or null when it is missing or empty.
 * - `setItem(key, text)` resolves after the native write.
 * - `removeItem(key)` also resolves when `key` is missing.
 * - `getAllKeys()` resolves with an array of keys.
 */
export const storage = {
  getItem: key =>
    runOperation('storage.getItem', () => AsyncStorage.getItem(key)),
  setItem: (key, text) =>
    runOperation('storage.setItem', () => AsyncStorage.setItem(key, text)),
  removeItem: key =>
    runOperation('storage.removeItem', () => AsyncStorage.removeItem(key)),
  getAllKeys: () =>
    runOperation('storage.getAllKeys', () => AsyncStorage.getAllKeys()),
};
