import { createSlice } from '@reduxjs/toolkit';

const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {
    // null until the first check.
    isPermitted: null,
    isNeeded: false,
    hasFailed: false,
    // `{ serviceId }` of a tapped reminder that is waiting for the unlock.
    press: null,
  },
  reducers: {
    permissionChecked: (state, { payload }) => {
      state.isPermitted = payload;
    },
    remindersReconciled: (state, { payload }) => {
      state.isNeeded = payload.isNeeded;
      state.hasFailed = false;
    },
    reconciliationFailed: state => {
      state.hasFailed = true;
    },
    reminderPressed: (state, { payload: serviceId }) => {
      state.press = { serviceId };
    },
    reminderPressHandled: state => {
      state.press = null;
    },
  },
});

export const {
  permissionChecked,
  remindersReconciled,
  reconciliationFailed,
  reminderPressed,
  reminderPressHandled,
} = remindersSlice.actions;

export default remindersSlice.reducer;
