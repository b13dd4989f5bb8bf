export const selectIsLocked = state => state.session.isLocked;
export const selectAuthenticationStatus = state =>
  state.session.authenticationStatus;
export const selectIsAppActive = state => state.session.appState === 'active';
export const selectToday = state => state.session.today;
export const selectSettings = state => state.data.settings;
export const selectAppearance = state => state.data.settings.appearance;
export const selectSecretProblems = state => state.secretProblems;

/** True while the user can see the app's content. */
export const selectIsContentVisible = state =>
  !selectIsLocked(state) && selectIsAppActive(state);
