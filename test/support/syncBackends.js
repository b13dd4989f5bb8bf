import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { createFakeSyncStore } from '../../dev/fakes/fakeSyncStore';
import { createCloudKitStore } from '../../src/Api/cloudKitStore';
import { createScriptedModule, createScriptedServer } from './scriptedCloudKit';

function createFakeBackend() {
  const cloud = createFakeCloud();
  return {
    server: cloud,
    getWrittenText: () => JSON.stringify(cloud.getLog()),
    connectDevice() {
      const syncStore = createFakeSyncStore({ cloud });
      return { ...syncStore, signOut: () => syncStore.setCloud(null) };
    },
  };
}

function createCloudKitBackend() {
  const server = createScriptedServer();
  return {
    server,
    getWrittenText: () => JSON.stringify(server.log),
    connectDevice() {
      const nativeModule = createScriptedModule(server);
      return {
        ...createCloudKitStore(nativeModule),
        isSupported: true,
        subscribeToAccountChanges: () => () => {},
        faults: nativeModule.faults,
        signOut: () => Object.assign(nativeModule.faults, { signedOut: true }),
      };
    },
  };
}

/**
 * Each creates an empty cloud. `server` has `pageSize` and `deleteData()`, and
 * `connectDevice()` returns a SyncStore with `faults` and `signOut()`.
 */
export const SYNC_BACKENDS = {
  fake: createFakeBackend,
  cloudKit: createCloudKitBackend,
};

export function buildEntry(collectionName, record, changeTag = null) {
  return { id: record.id, collectionName, record, changeTag };
}
