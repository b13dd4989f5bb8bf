import { getRetryDelay } from '../../Domain/syncErrors';
import { createTaskQueue } from '../../Utils/createTaskQueue';
import { selectIsInBackground, selectPushableIds } from '../selectors/sync';
import { runSync } from './runSync';

export const EDIT_DELAY = 2 * 1000;
export const POLL_INTERVAL = 60 * 1000;

/** Runs one sync at a time, and plans the next one from the outcome of the last. */
export function createSyncScheduler(store, syncStore) {
  const enqueueTask = createTaskQueue();
  let queuedSync = null;
  let timer;
  let failureCount = 0;
  // The monotonic time before which the cloud accepts no request.
  let earliestRequestTime = 0;
  let isRunning = false;
  let isStopped = false;

  const getStatus = () => store.getState().sync.status;
  const hasPushableIds = () => selectPushableIds(store.getState()).length > 0;
  const isWaitingForUser = () => ['local-only', 'paused'].includes(getStatus());
  const isBackingOff = () => failureCount > 0 && getStatus() === 'error';
  const mayPushEdits = () =>
    !isRunning && !isWaitingForUser() && !isBackingOff() && hasPushableIds();

  function scheduleSync(delay) {
    clearTimeout(timer);
    if (!isStopped && !selectIsInBackground(store.getState())) {
      timer = setTimeout(requestSync, delay);
    }
  }

  function getNextDelay() {
    if (failureCount === 0) {
      return hasPushableIds() ? EDIT_DELAY : POLL_INTERVAL;
    }
    const retryDelay = getRetryDelay(failureCount, Math.random());
    // Nothing announces that the connection is back, and an attempt costs nothing.
    return getStatus() === 'offline'
      ? Math.min(retryDelay, POLL_INTERVAL)
      : retryDelay;
  }

  async function runQueuedSync() {
    queuedSync = null;
    const remainingWait = earliestRequestTime - performance.now();
    if (isStopped || remainingWait > 0) {
      scheduleSync(remainingWait);
      return;
    }
    clearTimeout(timer);
    const previousStatus = getStatus();
    isRunning = true;
    const error = await runSync(store, syncStore, () => isStopped);
    isRunning = false;
    // A long outage does not lengthen the wait after a first refusal.
    const previousCount = getStatus() === previousStatus ? failureCount : 0;
    failureCount = error ? previousCount + 1 : 0;
    earliestRequestTime =
      performance.now() + (error?.retryAfterSeconds ?? 0) * 1000;
    if (!isWaitingForUser()) {
      scheduleSync(getNextDelay());
    }
  }

  /** Resolves after a sync that started later than this call. It never rejects. */
  function requestSync() {
    queuedSync ??= enqueueTask(runQueuedSync);
    return queuedSync;
  }

  return {
    requestSync,
    /** Runs `task` with no sync in progress. */
    enqueueTask,
    handleEdit() {
      if (mayPushEdits()) {
        scheduleSync(EDIT_DELAY);
      }
    },
    handleBackgroundChange(isInBackground) {
      clearTimeout(timer);
      // Timers stop in the background, so a waiting edit goes out at once.
      if (!isInBackground || mayPushEdits()) {
        requestSync();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
