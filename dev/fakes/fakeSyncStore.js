import { resolveConflict } from '../../src/Domain/cloudEntries';
import { createSyncError } from '../../src/Domain/syncErrors';

/**
 * One device's connection to `cloud`, from `createFakeCloud`; null is signed out.
 * `faults.delay` is in milliseconds. `faults.dropResponses` fails a push after saving it.
 */
export function createFakeSyncStore({ cloud = null, isSupported = true } = {}) {
  const listeners = new Set();
  const faults = {
    delay: 0,
    offline: false,
    refuse: false,
    retryAfterSeconds: 0,
    full: false,
    dropResponses: false,
  };
  let currentCloud = isSupported ? cloud : null;

  async function connect() {
    if (faults.delay > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.delay));
    }
    if (currentCloud === null) {
      throw createSyncError('E_NO_ACCOUNT');
    }
    if (faults.offline) {
      throw createSyncError('E_OFFLINE');
    }
    if (faults.refuse) {
      throw createSyncError('E_REFUSED', faults.retryAfterSeconds);
    }
    return currentCloud;
  }

  function assertNotDeleted(openCloud) {
    if (openCloud.isDeleted()) {
      throw createSyncError('E_CLOUD_DATA_DELETED');
    }
  }

  return {
    isSupported,
    faults,
    getCloud: () => currentCloud,
    /** Signs in to `nextCloud`, or out with null. */
    setCloud(nextCloud) {
      currentCloud = isSupported ? nextCloud : null;
      [...listeners].forEach(listener => listener());
    },
    subscribeToAccountChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getStatus: async () =>
      currentCloud
        ? { status: 'available', accountId: currentCloud.accountId }
        : { status: 'local-only' },
    async createZone() {
      await (await connect()).createZone();
    },
    async pullChanges(sinceTag) {
      const openCloud = await connect();
      assertNotDeleted(openCloud);
      return openCloud.readPage(sinceTag);
    },
    async pushRecord(entry) {
      const openCloud = await connect();
      assertNotDeleted(openCloud);
      if (faults.full) {
        throw createSyncError('E_QUOTA_EXCEEDED');
      }
      const cloudEntry = openCloud.getEntry(entry.id);
      const record = cloudEntry
        ? resolveConflict(entry, cloudEntry)
        : entry.record;
      if (record === null) {
        return cloudEntry;
      }
      const { changeTag } = await openCloud.saveRecord(
        entry.collectionName,
        record,
      );
      if (faults.dropResponses) {
        throw createSyncError('E_OFFLINE');
      }
      return { ...entry, record, changeTag };
    },
  };
}
