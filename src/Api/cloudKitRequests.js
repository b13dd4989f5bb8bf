import { createSyncError } from '../Domain/syncErrors';

// Keyed by the name of the CKError code.
const SYNC_ERROR_CODES = {
  networkUnavailable: 'E_OFFLINE',
  networkFailure: 'E_OFFLINE',
  serverResponseLost: 'E_OFFLINE',
  accountTemporarilyUnavailable: 'E_OFFLINE',
  notAuthenticated: 'E_NO_ACCOUNT',
  managedAccountRestricted: 'E_NO_ACCOUNT',
  requestRateLimited: 'E_REFUSED',
  zoneBusy: 'E_REFUSED',
  serviceUnavailable: 'E_REFUSED',
  quotaExceeded: 'E_QUOTA_EXCEEDED',
  changeTokenExpired: 'E_CURSOR_EXPIRED',
  userDeletedZone: 'E_CLOUD_DATA_DELETED',
};

/** The native module resolves with `{ error: { code, retryAfterSeconds } }` on failure. */
export function convertError(error, defaultCode = 'E_REFUSED') {
  return createSyncError(
    SYNC_ERROR_CODES[error.code] ?? defaultCode,
    error.retryAfterSeconds,
  );
}

export async function createZone(nativeModule) {
  const { error } = await nativeModule.createZone();
  if (error) {
    throw convertError(error);
  }
}

export function serializePayload({ collectionName, record }) {
  return JSON.stringify({ collectionName, record });
}

/** A malformed payload gives an entry that fails validation. */
export function convertNativeRecord({ id, changeTag, payload }) {
  try {
    const { collectionName, record } = JSON.parse(payload);
    return { id, collectionName, record, changeTag };
  } catch {
    return { id, collectionName: null, record: null, changeTag };
  }
}
