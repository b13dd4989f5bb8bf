import { assertNoFault } from './faults';

/** `faults.hide` makes every item look as if it had not synced to this device. */
export function createFakeKeychain({
  items = new Map(),
  isSynchronized = true,
} = {}) {
  const faults = { read: false, write: false, remove: false, hide: false };

  return {
    items,
    faults,
    isSynchronized,
    async getItem(key) {
      assertNoFault(faults, 'read');
      return faults.hide ? null : (items.get(key) ?? null);
    },
    async setItem(key, text) {
      assertNoFault(faults, 'write');
      await items.set(key, text);
    },
    async removeItem(key) {
      assertNoFault(faults, 'remove');
      await items.delete(key);
    },
    // Listing decrypts nothing, so it includes unreadable items.
    async listKeys() {
      return faults.hide ? [] : [...items.keys()];
    },
  };
}
