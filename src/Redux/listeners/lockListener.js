import { selectIsLocked, selectSettings } from '../selectors/session';
import { appLocked, appStateChanged } from '../slices/sessionSlice';
import { watchState } from './watchState';

const MILLISECONDS_PER_MINUTE = 60 * 1000;
const SYSTEM_PROMPT_TIMEOUT_MINUTES = 1;

function getLockTimeout(state) {
  const minimumMinutes =
    state.session.systemPromptCount > 0 ? SYSTEM_PROMPT_TIMEOUT_MINUTES : 0;
  return (
    Math.max(selectSettings(state).lockAfterMin, minimumMinutes) *
    MILLISECONDS_PER_MINUTE
  );
}

function startCountdown(timeout) {
  return { timeout, wallTime: Date.now(), monotonicTime: performance.now() };
}

// The user can set the wall clock, and the monotonic clock stops while the device sleeps.
function hasExpired({ timeout, wallTime, monotonicTime }) {
  const wallElapsed = Date.now() - wallTime;
  return (
    wallElapsed < 0 ||
    Math.max(wallElapsed, performance.now() - monotonicTime) >= timeout
  );
}

export function startLockListener(store, { appLifecycle }) {
  let countdown = null;

  function handleAppState(appState) {
    if (appState === 'background') {
      countdown ??= startCountdown(getLockTimeout(store.getState()));
    }
    // Locks before the state change uncovers the content.
    if (countdown && hasExpired(countdown)) {
      store.dispatch(appLocked());
    }
    if (appState === 'active') {
      countdown = null;
    }
    store.dispatch(appStateChanged(appState));
  }

  // Android's passcode screen reports success before the app is active again.
  function handleLockChange(isLocked) {
    if (!isLocked && countdown) {
      countdown = startCountdown(
        Math.max(
          countdown.timeout,
          SYSTEM_PROMPT_TIMEOUT_MINUTES * MILLISECONDS_PER_MINUTE,
        ),
      );
    }
  }

  store.dispatch(appStateChanged(appLifecycle.getState()));
  return [
    appLifecycle.subscribe(handleAppState),
    watchState(store, selectIsLocked, handleLockChange),
  ];
}
