import { startAppearanceListener } from './appearanceListener';
import { startIndexListener } from './indexListener';
import { startKeychainDeletionListener } from './keychainDeletionListener';
import { startLockListener } from './lockListener';
import { startReminderListener } from './reminderListener';
import { startScreenCaptureListener } from './screenCaptureListener';
import { startSyncListener } from './syncListener';
import { startTemporaryFileListener } from './temporaryFileListener';
import { startTodayListener } from './todayListener';

// Each takes `(store, adapters)` and returns an array of cleanup functions.
const LISTENERS = [
  startLockListener,
  startTodayListener,
  startAppearanceListener,
  startScreenCaptureListener,
  startKeychainDeletionListener,
  startReminderListener,
  startSyncListener,
  startTemporaryFileListener,
  startIndexListener,
];

/** Returns the function that stops them all. */
export function startListeners(store, adapters) {
  const cleanups = LISTENERS.flatMap(startListener =>
    startListener(store, adapters),
  );
  return () => cleanups.forEach(cleanUp => cleanUp());
}
