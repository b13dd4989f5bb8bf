// Android's CursorWindow cannot read a larger value back.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** `items` is a Map, or a map whose `set` and `delete` are asynchronous. */
export function createFakeStorage(items = new Map()) {
  const faults = { read: false, write: false };

  function assertWorking(operation) {
    if (faults[operation]) {
      throw new Error(`Fake storage ${operation} failed.`);
    }
  }

  return {
    items,
    faults,
    async getItem(key) {
      assertWorking('read');
      if (items.get(key)?.length > MAX_READABLE_LENGTH) {
        throw new Error(`The value of "${key}" is too large to read.`);
      }
      return items.get(key) || null;
    },
    async setItem(key, text) {
      assertWorking('write');
      await items.set(key, text);
    },
    async removeItem(key) {
      assertWorking('write');
      await items.delete(key);
    },
    async getAllKeys() {
      assertWorking('read');
      return [...items.keys()];
    },
  };
}
