import { createSyncError, getFailureStatus } from '../Domain/syncErrors';
import { createPushQueue } from './cloudKitPushQueue';
import {
  convertError,
  convertNativeRecord,
  createZone,
} from './cloudKitRequests';

// Keyed by the name of the CKAccountStatus.
const STATUSES = {
  noAccount: 'local-only',
  restricted: 'local-only',
  temporarilyUnavailable: 'offline',
  couldNotDetermine: 'offline',
};

async function getStatus(nativeModule) {
  const { accountStatus, accountId, error } = await nativeModule.getAccount();
  if (error) {
    const syncError = convertError(error);
    const status = getFailureStatus(syncError.code);
    if (status === 'offline' || status === 'local-only') {
      return { status };
    }
    throw syncError;
  }
  return accountStatus === 'available'
    ? { status: 'available', accountId }
    : { status: STATUSES[accountStatus] };
}

async function pullChanges(nativeModule, sinceTag) {
  let response = await nativeModule.fetchChanges(sinceTag);
  if (response.error?.code === 'zoneNotFound') {
    // The caller forgets what the lost zone held before a new one exists.
    if (sinceTag !== null) {
      throw createSyncError('E_CURSOR_EXPIRED');
    }
    await createZone(nativeModule);
    response = await nativeModule.fetchChanges(null);
  }
  if (response.error) {
    throw convertError(response.error);
  }
  return {
    entries: response.records.map(convertNativeRecord),
    nextTag: response.changeToken,
    hasMore: response.moreComing,
  };
}

/** The request methods of the SyncStore, over the native module of modules/cloud-sync. */
export function createCloudKitStore(nativeModule) {
  return {
    getStatus: () => getStatus(nativeModule),
    pullChanges: sinceTag => pullChanges(nativeModule, sinceTag),
    pushRecord: createPushQueue(nativeModule),
    createZone: () => createZone(nativeModule),
  };
}
