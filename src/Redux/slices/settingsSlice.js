import { createSlice } from '@reduxjs/toolkit';
import { recordsSaved } from './recordsSlice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    defaultReminderDays: 7,
    reminderHour: 9,
    lockAfterMin: 0,
    appearance: 'system',
    lastCurrency: 'USD',
    // 'unseen', 'postponed', or 'requested' once the system prompt was shown
    notificationPrompt: 'unseen',
  },
  reducers: {
    settingsChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsSaved, (state, { payload }) => {
      state.lastCurrency = payload.lastCurrency ?? state.lastCurrency;
    });
  },
});

export const { settingsChanged } = settingsSlice.actions;

export default settingsSlice.reducer;
