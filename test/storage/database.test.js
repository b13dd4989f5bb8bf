import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createChunkedStorage } from '../../src/Redux/persistence/chunkedStorage';
import {
  hasPreviousCopy,
  NewerFormatError,
  openDatabase,
  restorePreviousCopy,
} from '../../src/Redux/persistence/database';

const CURRENT_CHUNK_KEY = 'renewkey.chunk.2.0';

/** Storage whose previous copy has reminderHour 1 and whose current copy has 2. */
async function createStorageWithTwoSaves() {
  const storage = createFakeStorage();
  const { data, writeData } = await openDatabase(storage);
  for (const reminderHour of [1, 2]) {
    await writeData({ ...data, settings: { ...data.settings, reminderHour } });
  }
  return storage;
}

const readReminderHour = async storage =>
  (await openDatabase(storage)).data.settings.reminderHour;

describe('chunked storage', () => {
  it('keeps every chunk under 1 MB', async () => {
    const storage = createFakeStorage();

    await createChunkedStorage(storage).writeText('€'.repeat(1000000));

    expect(
      Math.max(
        ...[...storage.items.values()].map(text => Buffer.byteLength(text)),
      ),
    ).toBeLessThan(1000000);
  });

  it('does not split a surrogate pair between chunks', async () => {
    const storage = createFakeStorage();
    const text = `a${'🔑'.repeat(400000)}`;
    await createChunkedStorage(storage).writeText(text);
    storage.items.forEach((value, key) =>
      storage.items.set(key, Buffer.from(value).toString()),
    );

    expect(
      (await createChunkedStorage(storage).readText('current')) === text,
    ).toBe(true);
  });

  it('keeps two generations', async () => {
    const storage = createFakeStorage();
    const chunkedStorage = createChunkedStorage(storage);

    for (const text of ['a', 'b', 'c']) {
      await chunkedStorage.writeText(text);
    }

    expect(
      (await storage.getAllKeys()).filter(key => key.includes('chunk')),
    ).toEqual(['renewkey.chunk.2.0', 'renewkey.chunk.3.0']);
  });
});

describe.each([
  ['a missing chunk', items => items.delete(CURRENT_CHUNK_KEY)],
  [
    'a truncated chunk',
    items =>
      items.set(CURRENT_CHUNK_KEY, items.get(CURRENT_CHUNK_KEY).slice(0, -9)),
  ],
  [
    'corrupt JSON',
    items =>
      items.set(
        CURRENT_CHUNK_KEY,
        items.get(CURRENT_CHUNK_KEY).replace('{', '<'),
      ),
  ],
  [
    'a corrupt slice',
    items =>
      items.set(
        CURRENT_CHUNK_KEY,
        items.get(CURRENT_CHUNK_KEY).replace('"services":{}', '"services":[]'),
      ),
  ],
  ['a corrupt manifest', items => items.set('renewkey.manifest', '{"gener')],
  ['an empty manifest', items => items.set('renewkey.manifest', '{}')],
  ['a missing manifest', items => items.delete('renewkey.manifest')],
])('storage with %s', (_name, damageItems) => {
  let storage;

  beforeEach(async () => {
    storage = await createStorageWithTwoSaves();
    damageItems(storage.items);
  });

  it('fails to open and is left as it is', async () => {
    const itemsBefore = new Map(storage.items);

    await expect(openDatabase(storage)).rejects.toThrow();
    await hasPreviousCopy(storage);

    expect(storage.items).toEqual(itemsBefore);
  });

  it('opens the previous copy once that is restored', async () => {
    await restorePreviousCopy(storage);

    expect(await readReminderHour(storage)).toBe(1);
  });
});

describe('database', () => {
  it('refuses a newer format', async () => {
    const storage = createFakeStorage();
    await createChunkedStorage(storage).writeText('{"_persist":{"version":2}}');

    await expect(openDatabase(storage)).rejects.toThrow(NewerFormatError);
  });

  it('has no previous copy on a fresh install', async () => {
    expect(await hasPreviousCopy(createFakeStorage())).toBe(false);
  });

  it('does not carry a failed save into the next one', async () => {
    const storage = await createStorageWithTwoSaves();
    const { data, writeData } = await openDatabase(storage);
    storage.faults.write = true;
    await writeData({
      ...data,
      settings: { ...data.settings, reminderHour: 3 },
    }).catch(() => {});
    storage.faults.write = false;

    await writeData({ ...data, services: {} });

    expect(await readReminderHour(storage)).toBe(2);
  });
});
