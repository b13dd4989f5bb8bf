import { createSlice } from '@reduxjs/toolkit';
import { getFailureStatus } from '../../Domain/syncErrors';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // 'syncing', 'synced', 'offline', 'error', 'local-only', or 'paused' until
    // the user agrees to upload
    status: 'syncing',
    errorCode: null,
    // Unlike the persisted time, this includes syncs that changed nothing.
    lastSyncedAt: null,
  },
  reducers: {
    syncStarted: state => {
      state.status = 'syncing';
      state.errorCode = null;
    },
    syncCompleted: (state, { payload: { timestamp, hasInvalidEntries } }) => {
      state.status = hasInvalidEntries ? 'error' : 'synced';
      state.errorCode = hasInvalidEntries ? 'E_INVALID_ENTRIES' : null;
      state.lastSyncedAt = timestamp;
    },
    syncFailed: (state, { payload: errorCode }) => {
      state.status = getFailureStatus(errorCode);
      state.errorCode = errorCode;
    },
  },
});

export const { syncStarted, syncCompleted, syncFailed } = syncSlice.actions;

export default syncSlice.reducer;
