import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import { createCloudKitStore } from './cloudKitStore';

const LOCAL_ONLY_STORE = {
  isSupported: false,
  getStatus: async () => ({ status: 'local-only' }),
  subscribeToAccountChanges: () => () => {},
};

/**
 * The user's private cloud database: CloudKit on iOS, none on Android. An entry is
 * `{ id, collectionName, record, changeTag }`; one from the cloud is not validated.
 *
 * - `isSupported` is false when the status is always 'local-only'. The store
 *   then has no request methods.
 * - `getStatus()` resolves with `{ status }`: 'local-only', 'offline', or
 *   'available' together with an `accountId`.
 * - `pullChanges(sinceTag)` resolves with one page, `{ entries, nextTag, hasMore }`.
 *   A null `sinceTag` starts from the beginning.
 * - `pushRecord(entry)` takes the tag of the cloud copy last merged, or null, and
 *   resolves with the winning entry. An invalid cloud copy always wins. Concurrent
 *   calls, which must have distinct ids, share requests.
 * - `createZone()` allows requests again after E_CLOUD_DATA_DELETED.
 * - `subscribeToAccountChanges(listener)` returns the function that unsubscribes.
 *
 * Errors have `retryAfterSeconds` and a `code`: E_OFFLINE, E_NO_ACCOUNT, E_REFUSED,
 * E_QUOTA_EXCEEDED, E_RECORD_REJECTED, E_CURSOR_EXPIRED or E_CLOUD_DATA_DELETED.
 */
export function createSyncStore() {
  if (Platform.OS !== 'ios') {
    return LOCAL_ONLY_STORE;
  }
  const nativeModule = NativeModules.CloudSync;
  const emitter = new NativeEventEmitter(nativeModule);
  return {
    ...createCloudKitStore(nativeModule),
    isSupported: true,
    subscribeToAccountChanges(listener) {
      const subscription = emitter.addListener('cloudAccountChanged', () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
