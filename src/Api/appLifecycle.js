import { AppState } from 'react-native';

// iOS can report 'unknown' during launch.
function normalizeState(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

/**
 * The app's foreground state: 'active', 'inactive' or 'background'.
 *
 * - `getState()` returns the current state.
 * - `subscribe(listener)` calls `listener(state)` on each change and returns the
 *   function that unsubscribes.
 *
 * Android never reports 'inactive'. Its `blur` event is not a substitute,
 * because the app's own modals emit it too; `screenCapture` hides the window in
 * the app switcher there.
 */
export const appLifecycle = {
  getState: () => normalizeState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};
