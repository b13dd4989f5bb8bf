import sumBy from 'lodash-es/sumBy';
import { mergeCloudChanges } from '../../Domain/cloudEntries';
import { COLLECTION_NAMES } from '../../Domain/records';
import { selectSyncState } from '../selectors/sync';
import { recordsReceived } from '../slices/recordsSlice';

const MIN_COMMIT_SIZE = 400;

/**
 * Holds what the cloud returned until it is committed with the cursor that covers it.
 * `commitChanges(createAction)` commits the action that it builds from the current data.
 */
export function createChangeBuffer({ getState, accountId, commitChanges }) {
  const changesById = new Map();
  let { syncCursor } = selectSyncState(getState());
  let hasUnsavedCursor = false;
  let hasCommitted = false;
  let commitSize = null;

  const hasChanges = () => changesById.size > 0 || hasUnsavedCursor;

  async function commit(syncStateFields) {
    await commitChanges(data =>
      recordsReceived({
        ...mergeCloudChanges(data, changesById.values()),
        syncState: {
          cloudAccountId: accountId,
          syncCursor,
          ...syncStateFields,
        },
      }),
    );
    changesById.clear();
    hasUnsavedCursor = false;
    hasCommitted = true;
    commitSize = null;
  }

  // A commit rewrites the whole store. A size proportional to the store keeps
  // the total written linear in the number of records.
  function isFull() {
    if (changesById.size < MIN_COMMIT_SIZE) {
      return false;
    }
    const { data } = getState();
    commitSize ??=
      sumBy(COLLECTION_NAMES, name => Object.keys(data[name]).length) / 2;
    return changesById.size >= commitSize;
  }

  return {
    commit,
    hasChanges,
    isFull,
    hasCommitted: () => hasCommitted,
    getCursor: () => syncCursor,
    getChangeTag: id =>
      changesById.get(id)?.entry.changeTag ?? getState().data.changeTags[id],
    /** `cloudRecord` is null for an invalid `entry`. */
    addChange(entry, cloudRecord) {
      changesById.set(entry.id, { entry, cloudRecord });
    },
    advanceCursor({ nextTag, entries }) {
      syncCursor = nextTag;
      // The cursor of an empty page covers nothing new, so it needs no commit.
      hasUnsavedCursor ||= entries.length > 0;
    },
  };
}
