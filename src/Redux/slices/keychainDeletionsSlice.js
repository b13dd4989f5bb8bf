import { createSlice } from '@reduxjs/toolkit';
import { isRecordsAction } from './recordsSlice';

// Maps the keychain key of each item still to be removed to its deletion time.
const keychainDeletionsSlice = createSlice({
  name: 'keychainDeletions',
  initialState: {},
  reducers: {
    keychainDeletionsQueued: (state, { payload }) => ({ ...state, ...payload }),
    keychainDeletionsCompleted: (state, { payload: keychainKeys }) => {
      keychainKeys.forEach(keychainKey => delete state[keychainKey]);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isRecordsAction, (state, { payload }) => {
      for (const { keychainKey, deletedAt } of payload.secretRefs ?? []) {
        if (deletedAt) {
          state[keychainKey] = deletedAt;
        } else if (keychainKey in state) {
          delete state[keychainKey];
        }
      }
    });
  },
});

export const { keychainDeletionsQueued, keychainDeletionsCompleted } =
  keychainDeletionsSlice.actions;

export default keychainDeletionsSlice.reducer;
