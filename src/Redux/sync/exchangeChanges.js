import chunk from 'lodash-es/chunk';
import maxBy from 'lodash-es/maxBy';
import { parseEntry } from '../../Domain/cloudEntries';
import {
  selectDirtyIds,
  selectPushableIds,
  selectSyncState,
} from '../selectors/sync';
import { createChangeBuffer } from './changeBuffer';

const PUSH_BATCH_SIZE = 400;

// An update of the app can make an entry valid after the cursor has passed it.
function recheckInvalidEntries({ getState }, buffer) {
  for (const entry of Object.values(getState().data.invalidEntries)) {
    const cloudRecord = parseEntry(entry);
    if (cloudRecord) {
      buffer.addChange(entry, cloudRecord);
    }
  }
}

async function pullPages({ syncStore }, buffer) {
  let page;
  do {
    page = await syncStore.pullChanges(buffer.getCursor());
    for (const entry of page.entries) {
      // This device's own pushes come back with tags that it already has.
      if (entry.changeTag !== buffer.getChangeTag(entry.id)) {
        buffer.addChange(entry, parseEntry(entry));
      }
    }
    buffer.advanceCursor(page);
    if (page.hasMore && buffer.isFull()) {
      await buffer.commit();
    }
  } while (page.hasMore);
}

/** Resolves with the errors of the pushes that failed. */
async function pushBatch({ getState, syncStore }, buffer, ids) {
  const { data } = getState();
  const errors = [];
  await Promise.all(
    ids.map(id => {
      const collectionName = data.dirtyRecords[id];
      const record = data[collectionName][id];
      const changeTag = data.changeTags[id] ?? null;
      return syncStore
        .pushRecord({ id, collectionName, record, changeTag })
        .then(
          entry =>
            buffer.addChange(
              entry,
              entry.record === record ? record : parseEntry(entry),
            ),
          error => errors.push(error),
        );
    }),
  );
  return errors;
}

async function pushDirtyRecords(context, buffer) {
  let rejection = null;
  for (const ids of chunk(
    selectPushableIds(context.getState()),
    PUSH_BATCH_SIZE,
  )) {
    if (buffer.isFull()) {
      await buffer.commit();
    }
    await context.verifyAccount();
    const errors = await pushBatch(context, buffer, ids);
    // A rejected record does not hold up the batches after it.
    const failures = errors.filter(({ code }) => code !== 'E_RECORD_REJECTED');
    if (failures.length > 0) {
      throw maxBy(failures, error => error.retryAfterSeconds ?? 0);
    }
    rejection ??= errors[0];
  }
  if (rejection) {
    throw rejection;
  }
}

async function pullAndPush(context, buffer) {
  const { getState } = context;
  recheckInvalidEntries(context, buffer);
  await pullPages(context, buffer);
  if (selectDirtyIds(getState()).length === 0) {
    return;
  }
  // The account is on disk before the first upload, so a later switch is noticed.
  const isLinked = selectSyncState(getState()).cloudAccountId !== null;
  if (buffer.hasChanges() || !isLinked) {
    await buffer.commit();
  }
  if (selectPushableIds(getState()).length > 0) {
    await pushDirtyRecords(context, buffer);
    // Moves the cursor past the pushes, so the next sync has nothing to commit.
    await pullPages(context, buffer);
  }
}

/**
 * Pulls, then pushes. `context` has `getState`, `syncStore`, `accountId`,
 * `verifyAccount()` and the `commitChanges` of `createChangeBuffer`.
 */
export async function exchangeChanges(context) {
  const buffer = createChangeBuffer(context);
  try {
    await pullAndPush(context, buffer);
  } catch (error) {
    if (buffer.hasChanges()) {
      // The next sync fetches again whatever this fails to keep.
      await buffer.commit().catch(() => {});
    }
    throw error;
  }
  if (buffer.hasChanges() || buffer.hasCommitted()) {
    await buffer.commit({ lastSyncedAt: new Date().toISOString() });
  }
}
