import { createSlice } from '@reduxjs/toolkit';

// Maps a SecretRef id to 'missing', 'stale' (an older value is on this device)
// or 'unreadable'. A secret with no entry is present or not yet checked.
const secretProblemsSlice = createSlice({
  name: 'secretProblems',
  initialState: {},
  reducers: {
    secretChecked: (state, { payload: { id, problem } }) => {
      if (problem) {
        state[id] = problem;
      } else {
        delete state[id];
      }
    },
    keychainScanned: (state, { payload: missingIds }) => {
      const missingIdSet = new Set(missingIds);
      for (const id of Object.keys(state)) {
        if (state[id] === 'missing' && !missingIdSet.has(id)) {
          delete state[id];
        }
      }
      for (const id of missingIds) {
        state[id] = 'missing';
      }
    },
  },
});

export const { secretChecked, keychainScanned } = secretProblemsSlice.actions;

export default secretProblemsSlice.reducer;
