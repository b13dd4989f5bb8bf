import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { selectSyncStatus } from '../../src/Redux/selectors/sync';
import { saveService } from '../../src/Redux/thunks/services';
import { syncNow } from '../../src/Redux/thunks/sync';
import { buildCard } from './builders';
import { startDevice } from './startDevice';

/** A device signed in to `cloud`, after its launch sync. Devices that share `keychainItems` share a keychain. */
export function startSyncedDevice(cloud, { seed, keychainItems } = {}) {
  const maps = { keychain: keychainItems };
  return startDevice({ seed, adapters: createFakeAdapters({ cloud, maps }) });
}

/** The parts of `buildCard`, with a `device` that has uploaded them to `cloud`. */
export async function startWithCard(cardOptions) {
  const cloud = createFakeCloud();
  const card = buildCard(cardOptions);
  const device = await startSyncedDevice(cloud, { seed: card.seed });
  return { ...card, cloud, device };
}

/** As `startWithCard`, with an `otherDevice` that shares the cloud and the keychain. */
export async function startPairWithCard() {
  const setup = await startWithCard();
  const otherDevice = await startSyncedDevice(setup.cloud, {
    keychainItems: setup.device.keychain.items,
  });
  return { ...setup, otherDevice };
}

export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.run(syncNow());
  }
}

export function editService(device, { id }, fields) {
  return device.run(saveService(device.getData().services[id], fields));
}

export const getSyncStatus = device =>
  selectSyncStatus(device.store.getState());
export const getSyncErrorCode = device =>
  device.store.getState().sync.errorCode;
export const getDirtyIds = device => Object.keys(device.getData().dirtyRecords);
