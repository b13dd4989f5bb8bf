import { createSyncError } from '../../src/Domain/syncErrors';

const PAGE_SIZE = 400;
const ZONE_KEY = 'zone';

const copyValue = value => JSON.parse(JSON.stringify(value));

/**
 * One account's private database, shared by every fake device signed in to it.
 * `items` persists it as a zone description and numbered batches of writes.
 */
export function createFakeCloud({
  accountId = 'account-1',
  items = new Map(),
} = {}) {
  let zone = items.get(ZONE_KEY) ?? { generation: 1, isDeleted: false };
  // Every write in order; a cursor holds an index into it.
  let log = [...items.keys()]
    .filter(key => key !== ZONE_KEY)
    .sort((first, second) => first - second)
    .flatMap(key => items.get(key));
  const entriesById = new Map(log.map(entry => [entry.id, entry]));
  let persistedCount = log.length;

  const getZoneId = () => `${accountId}/${zone.generation}`;

  // Writes of the same tick share one batch.
  async function persistLog() {
    await Promise.resolve();
    const startIndex = persistedCount;
    persistedCount = log.length;
    if (log.length > startIndex) {
      await items.set(startIndex, log.slice(startIndex));
    }
  }

  function setZone(fields) {
    zone = { ...zone, ...fields };
    return items.set(ZONE_KEY, zone);
  }

  return {
    accountId,
    pageSize: PAGE_SIZE,
    isDeleted: () => zone.isDeleted,
    getEntry: id => entriesById.get(id),
    getEntries: () => [...entriesById.values()],
    getLog: () => log,
    getCursor: () => `${getZoneId()}:${log.length}`,
    /** Writes without the conflict rule, as another device's winning push does. */
    async saveRecord(collectionName, record) {
      const entry = {
        id: record.id,
        collectionName,
        record: copyValue(record),
        changeTag: `${zone.generation}.${log.length + 1}`,
      };
      log.push(entry);
      entriesById.set(entry.id, entry);
      await persistLog();
      return entry;
    },
    readPage(sinceTag) {
      const [zoneId, startIndex] = sinceTag?.split(':') ?? [getZoneId(), 0];
      if (zoneId !== getZoneId()) {
        throw createSyncError('E_CURSOR_EXPIRED');
      }
      const endIndex = Math.min(Number(startIndex) + this.pageSize, log.length);
      const entries = log
        .slice(Number(startIndex), endIndex)
        .filter(entry => entriesById.get(entry.id) === entry);
      return {
        entries: copyValue(entries),
        nextTag: `${zoneId}:${endIndex}`,
        hasMore: endIndex < log.length,
      };
    },
    createZone: () => setZone({ isDeleted: false }),
    /** With `isByUser` false the data is lost without the user's request, as after a key reset. */
    async deleteData({ isByUser = true } = {}) {
      log = [];
      persistedCount = 0;
      entriesById.clear();
      await Promise.all([
        items.clear(),
        setZone({ generation: zone.generation + 1, isDeleted: isByUser }),
      ]);
    },
  };
}
