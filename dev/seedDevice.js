import { mergeCloudChanges } from '../src/Domain/cloudEntries';
import { COLLECTION_NAMES } from '../src/Domain/records';
import { dataReducer } from '../src/Redux/dataReducer';
import { openDatabase } from '../src/Redux/persistence/database';
import {
  recordsReceived,
  recordsSaved,
} from '../src/Redux/slices/recordsSlice';
import { settingsChanged } from '../src/Redux/slices/settingsSlice';

/** Writes `records` to `cloud` and returns the action of a sync that pulled them. */
async function seedCloud(cloud, data, records) {
  const entries = await Promise.all(
    COLLECTION_NAMES.flatMap(name =>
      (records[name] ?? []).map(record => cloud.saveRecord(name, record)),
    ),
  );
  const changes = entries.map(entry => ({ entry, cloudRecord: entry.record }));
  return recordsReceived({
    ...mergeCloudChanges(data, changes),
    syncState: {
      cloudAccountId: cloud.accountId,
      syncCursor: cloud.getCursor(),
      lastSyncedAt: new Date().toISOString(),
    },
  });
}

/**
 * Writes data into the fakes before the app starts, as an earlier run would have.
 * With `isSynced` the records are also in the device's cloud, which must be empty.
 */
export async function seedDevice(
  { storage, keychain, syncStore },
  { records = {}, keychainItems = [], settings = {}, isSynced = false },
) {
  const { data, writeData } = await openDatabase(storage);
  await Promise.all(
    keychainItems.map(([key, text]) => keychain.setItem(key, text)),
  );
  const recordsAction = isSynced
    ? await seedCloud(syncStore.getCloud(), data, records)
    : recordsSaved(records);
  await writeData(
    [recordsAction, settingsChanged(settings)].reduce(dataReducer, data),
  );
}
