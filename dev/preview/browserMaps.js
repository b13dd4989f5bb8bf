import { clear, createStore, del, entries, set } from 'idb-keyval';

const MAP_NAMES = ['storage', 'keychain', 'notifications', 'cloud'];

/** A Map that writes through to its own IndexedDB database, so a reload keeps it. */
async function openBrowserMap(name) {
  const store = createStore(`renewkey-${name}`, 'items');
  const cache = new Map(await entries(store));
  return {
    get: key => cache.get(key),
    keys: () => cache.keys(),
    set(key, value) {
      cache.set(key, value);
      return set(key, value, store);
    },
    delete(key) {
      cache.delete(key);
      return del(key, store);
    },
    clear() {
      cache.clear();
      return clear(store);
    },
  };
}

export async function openBrowserMaps() {
  return Object.fromEntries(
    await Promise.all(
      MAP_NAMES.map(async name => [name, await openBrowserMap(name)]),
    ),
  );
}
