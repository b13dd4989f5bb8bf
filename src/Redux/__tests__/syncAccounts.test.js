import { createFakeCloud } from '../../../dev/fakes/fakeCloud';
import { buildService } from '../../../test/support/builders';
import {
  flushTasks,
  installFakeClock,
} from '../../../test/support/startDevice';
import {
  editService,
  getSyncErrorCode,
  getSyncStatus,
  startSyncedDevice,
  startWithCard,
  syncDevices,
} from '../../../test/support/syncDevices';
import { confirmUpload, syncNow } from '../thunks/sync';

async function switchCloud(device, cloud) {
  device.syncStore.setCloud(cloud);
  await flushTasks();
}

async function createOtherCloud() {
  const otherCloud = createFakeCloud({ accountId: 'account-2' });
  await otherCloud.saveRecord('services', buildService({ name: 'Other' }));
  return otherCloud;
}

const getNames = device =>
  Object.values(device.getData().services).map(({ name }) => name);

beforeEach(() => installFakeClock());
afterEach(() => jest.clearAllTimers());

describe('signing out', () => {
  it('keeps the local data', async () => {
    const { device } = await startWithCard();

    await switchCloud(device, null);

    expect([getSyncStatus(device), getNames(device)]).toEqual([
      'local-only',
      ['Nimbus'],
    ]);
  });

  it('and in to the same account uploads the edits without a question', async () => {
    const { device, cloud, service } = await startWithCard();
    await switchCloud(device, null);
    await editService(device, service, { name: 'Edited' });

    await switchCloud(device, cloud);

    expect(cloud.getEntry(service.id).record.name).toBe('Edited');
  });
});

describe('a different account', () => {
  it('exchanges nothing before the user agrees', async () => {
    const { device, service } = await startWithCard();
    const otherCloud = await createOtherCloud();
    await editService(device, service, { name: 'Edited' });

    await switchCloud(device, otherCloud);

    expect(getSyncErrorCode(device)).toBe('E_ACCOUNT_CHANGED');
    expect([getNames(device), otherCloud.getEntries().length]).toEqual([
      ['Edited'],
      1,
    ]);
  });

  it('is merged with the device once the user agrees', async () => {
    const { device } = await startWithCard();
    const otherCloud = await createOtherCloud();
    await switchCloud(device, otherCloud);

    await device.run(confirmUpload());

    expect(getSyncStatus(device)).toBe('synced');
    expect([getNames(device), otherCloud.getEntries().length]).toEqual([
      ['Nimbus', 'Other'],
      5,
    ]);
  });

  it('exchanges nothing when it appears during a sync', async () => {
    const { device, service } = await startWithCard();
    const otherCloud = await createOtherCloud();
    await editService(device, service, { name: 'Edited' });
    device.syncStore.faults.delay = 100;
    device.store.dispatch(syncNow());
    await flushTasks();

    await switchCloud(device, otherCloud);
    await jest.advanceTimersByTimeAsync(1000);

    expect([getNames(device), otherCloud.getEntries().length]).toEqual([
      ['Edited'],
      1,
    ]);
  });

  it('needs no question on a device that never synced a record', async () => {
    const device = await startSyncedDevice(createFakeCloud());

    await switchCloud(device, await createOtherCloud());

    expect(getNames(device)).toEqual(['Other']);
  });
});

describe('cloud data that the user deleted', () => {
  async function deleteCloudData() {
    const setup = await startWithCard();
    await setup.cloud.deleteData();
    await syncDevices(setup.device);
    return setup;
  }

  it('is not uploaded after a restart, even if the zone exists again', async () => {
    const { device, cloud } = await deleteCloudData();
    await cloud.createZone();

    const restarted = await device.restart();

    expect([getSyncStatus(restarted), cloud.getEntries()]).toEqual([
      'paused',
      [],
    ]);
  });

  it('is uploaded once the user agrees', async () => {
    const { device, cloud } = await deleteCloudData();

    await device.run(confirmUpload());

    expect([getSyncStatus(device), cloud.getEntries().length]).toEqual([
      'synced',
      4,
    ]);
  });

  it('stays paused when the user agrees offline', async () => {
    const { device } = await deleteCloudData();
    device.syncStore.faults.offline = true;

    await expect(device.run(confirmUpload())).rejects.toThrow(
      'Couldn’t reach iCloud',
    );
    expect(getSyncStatus(device)).toBe('paused');
  });
});

describe('cloud data that was lost', () => {
  it('is uploaded again without a question', async () => {
    const { device, cloud } = await startWithCard();
    await cloud.deleteData({ isByUser: false });

    await syncDevices(device);

    expect([getSyncStatus(device), cloud.getEntries().length]).toEqual([
      'synced',
      4,
    ]);
  });
});
