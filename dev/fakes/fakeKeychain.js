/** `faults.hide` makes every item look as if it had not synced to this device. */
export function createFakeKeychain({
  items = new Map(),
  isSynchronized = true,
} = {}) {
  const faults = { read: false, write: false, remove: false, hide: false };

  function assertWorking(operation) {
    if (faults[operation]) {
      throw new Error(`Fake keychain ${operation} failed.`);
    }
  }

  return {
    items,
    faults,
    isSynchronized,
    async getItem(key) {
      assertWorking('read');
      return faults.hide ? null : (items.get(key) ?? null);
    },
    async setItem(key, text) {
      assertWorking('write');
      await items.set(key, text);
    },
    async removeItem(key) {
      assertWorking('remove');
      await items.delete(key);
    },
    // Listing decrypts nothing, so it includes unreadable items.
    async listKeys() {
      return faults.hide ? [] : [...items.keys()];
    },
  };
}
