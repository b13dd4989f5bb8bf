const STATUSES_BY_CODE = {
  E_OFFLINE: 'offline',
  E_NO_ACCOUNT: 'local-only',
  E_ACCOUNT_CHANGED: 'paused',
  E_CLOUD_DATA_DELETED: 'paused',
};

const FIRST_RETRY_DELAY = 5 * 1000;
const MAX_RETRY_DELAY = 15 * 60 * 1000;

/** `retryAfterSeconds` is the wait that the cloud demands before the next request. */
export function createSyncError(code, retryAfterSeconds = 0) {
  return Object.assign(new Error(`Sync failed with code ${code}`), {
    code,
    retryAfterSeconds,
  });
}

export function getFailureStatus(errorCode) {
  return STATUSES_BY_CODE[errorCode] ?? 'error';
}

/** In milliseconds. `jitter`, from 0 to 1, selects between half and all of the backoff. */
export function getRetryDelay(failureCount, jitter) {
  const backoff = Math.min(
    FIRST_RETRY_DELAY * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY,
  );
  return Math.round((backoff * (1 + jitter)) / 2);
}
