import { assertNoFault } from './faults';

// Android's CursorWindow cannot read a larger value back.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** `items` is a Map, or a map whose `set` and `delete` are asynchronous. */
export function createFakeStorage(items = new Map()) {
  const faults = { read: false, write: false };

  return {
    items,
    faults,
    async getItem(key) {
      assertNoFault(faults, 'read');
      if (items.get(key)?.length > MAX_READABLE_LENGTH) {
        throw new Error(`The value of "${key}" is too large to read.`);
      }
      return items.get(key) || null;
    },
    async setItem(key, text) {
      assertNoFault(faults, 'write');
      await items.set(key, text);
    },
    async removeItem(key) {
      assertNoFault(faults, 'write');
      await items.delete(key);
    },
    async getAllKeys() {
      assertNoFault(faults, 'read');
      return [...items.keys()];
    },
  };
}
