// The persisted sync state. Each slice is serialized on its own, so a local edit
// leaves the text of the change tags cached. The maps skip Immer, as the records do.
import { createAction } from '@reduxjs/toolkit';
import isEmpty from 'lodash-es/isEmpty';
import { COLLECTION_NAMES } from '../../Domain/records';
import { recordsReceived, recordsSaved } from './recordsSlice';

/** Forgets what the cloud holds. The payload is `{ cloudAccountId, dirtyRecords }`. */
export const syncReset = createAction('sync/reset');
export const cloudDataDeleted = createAction('sync/cloudDataDeleted');

const INITIAL_SYNC_STATE = {
  cloudAccountId: null,
  syncCursor: null,
  lastSyncedAt: null,
  isCloudDataDeleted: false,
};

/** A null value in `patch` removes its key. */
function applyPatch(state, patch) {
  if (isEmpty(patch)) {
    return state;
  }
  const nextState = {};
  for (const id of Object.keys(state)) {
    if (patch[id] === undefined) {
      nextState[id] = state[id];
    }
  }
  for (const id of Object.keys(patch)) {
    if (patch[id] !== null) {
      nextState[id] = patch[id];
    }
  }
  return nextState;
}

/** Maps the id of each record that awaits a push to its collection name. */
export function dirtyRecordsReducer(state = {}, { type, payload }) {
  switch (type) {
    case recordsSaved.type: {
      const patch = {};
      for (const collectionName of COLLECTION_NAMES) {
        for (const { id } of payload[collectionName] ?? []) {
          if (!state[id]) {
            patch[id] = collectionName;
          }
        }
      }
      return applyPatch(state, patch);
    }
    case recordsReceived.type:
      return applyPatch(state, payload.dirtyRecords);
    case syncReset.type:
      return payload.dirtyRecords;
    default:
      return state;
  }
}

function createCloudMapReducer(sliceName) {
  return (state = {}, { type, payload }) => {
    switch (type) {
      case recordsReceived.type:
        return applyPatch(state, payload[sliceName]);
      case syncReset.type:
        return {};
      default:
        return state;
    }
  };
}

/** Maps a record id to the change tag of the cloud copy that was last merged. */
export const changeTagsReducer = createCloudMapReducer('changeTags');

/** Maps a record id to its cloud entry, for those that failed validation. */
export const invalidEntriesReducer = createCloudMapReducer('invalidEntries');

export function syncStateReducer(
  state = INITIAL_SYNC_STATE,
  { type, payload },
) {
  switch (type) {
    case recordsReceived.type:
      return payload.syncState ? { ...state, ...payload.syncState } : state;
    case syncReset.type:
      return { ...INITIAL_SYNC_STATE, cloudAccountId: payload.cloudAccountId };
    case cloudDataDeleted.type:
      return { ...state, isCloudDataDeleted: true };
    default:
      return state;
  }
}
