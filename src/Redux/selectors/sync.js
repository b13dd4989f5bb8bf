import { createSelector } from '@reduxjs/toolkit';

export const selectDirtyRecords = state => state.data.dirtyRecords;
export const selectSyncState = state => state.data.syncState;
export const selectSyncErrorCode = state => state.sync.errorCode;
export const selectIsInBackground = state =>
  state.session.appState === 'background';

export const selectDirtyIds = createSelector([selectDirtyRecords], records =>
  Object.keys(records),
);

/** A dirty record waits while its cloud copy is invalid: a push could destroy newer data. */
export const selectPushableIds = createSelector(
  [selectDirtyIds, state => state.data.invalidEntries],
  (ids, invalidEntries) => ids.filter(id => !invalidEntries[id]),
);

/** An edit counts as 'syncing' from the moment it is saved. */
export const selectSyncStatus = state =>
  state.sync.status === 'synced' && selectDirtyIds(state).length > 0
    ? 'syncing'
    : state.sync.status;

export const selectLastSyncedAt = state =>
  state.sync.lastSyncedAt ?? selectSyncState(state).lastSyncedAt;
