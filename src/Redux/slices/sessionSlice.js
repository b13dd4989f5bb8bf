import { createSlice } from '@reduxjs/toolkit';
import { getToday } from '../../Domain/dates';

const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({
    isLocked: true,
    // 'idle', 'pending', 'cancelled', 'failed' or 'noPasscode'
    authenticationStatus: 'idle',
    appState: 'active',
    today: getToday(),
    systemPromptCount: 0,
    secretScreenCount: 0,
    modalCount: 0,
  }),
  reducers: {
    authenticationStarted: state => {
      state.authenticationStatus = 'pending';
    },
    authenticationEnded: (state, { payload: result }) => {
      state.isLocked = result !== 'success';
      state.authenticationStatus = result === 'success' ? 'idle' : result;
    },
    appLocked: state => {
      state.isLocked = true;
    },
    appStateChanged: (state, { payload }) => {
      state.appState = payload;
    },
    todayChanged: (state, { payload }) => {
      state.today = payload;
    },
    systemPromptOpened: state => {
      state.systemPromptCount += 1;
    },
    systemPromptClosed: state => {
      state.systemPromptCount -= 1;
    },
    modalOpened: state => {
      state.modalCount += 1;
    },
    modalClosed: state => {
      state.modalCount -= 1;
    },
    secretScreenShown: state => {
      state.secretScreenCount += 1;
    },
    secretScreenHidden: state => {
      state.secretScreenCount -= 1;
    },
  },
});

export const {
  authenticationStarted,
  authenticationEnded,
  appLocked,
  appStateChanged,
  todayChanged,
  systemPromptOpened,
  systemPromptClosed,
  modalOpened,
  modalClosed,
  secretScreenShown,
  secretScreenHidden,
} = sessionSlice.actions;

export default sessionSlice.reducer;
