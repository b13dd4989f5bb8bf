import { createTaskQueue } from '../../Utils/createTaskQueue';
import { selectIsAppActive } from '../selectors/session';
import { watchState } from './watchState';

// Longer than a navigation transition, during which the closing screen still shows.
const RELEASE_DELAY = 600;

const selectHasSecretScreen = state => state.session.secretScreenCount > 0;

export function startScreenCaptureListener(store, { screenCapture }) {
  const enqueueTask = createTaskQueue();
  let releaseTimer;

  // The next foreground repeats a call that fails.
  const setBlocked = isBlocked =>
    enqueueTask(() => screenCapture.setBlocked(isBlocked)).catch(() => {});

  function handleSecretScreenChange(hasSecretScreen) {
    clearTimeout(releaseTimer);
    if (hasSecretScreen) {
      setBlocked(true);
    } else {
      releaseTimer = setTimeout(() => setBlocked(false), RELEASE_DELAY);
    }
  }

  function handleActiveChange(isActive) {
    if (isActive && selectHasSecretScreen(store.getState())) {
      setBlocked(true);
    }
  }

  return [
    watchState(store, selectHasSecretScreen, handleSecretScreenChange),
    watchState(store, selectIsAppActive, handleActiveChange),
    () => clearTimeout(releaseTimer),
  ];
}
