import { createFakeCloud } from '../../../dev/fakes/fakeCloud';
import { createSampleData } from '../../../dev/sampleData';
import { buildService } from '../../../test/support/builders';
import { installFakeClock } from '../../../test/support/startDevice';
import { buildEntry } from '../../../test/support/syncBackends';
import {
  editService,
  getDirtyIds,
  getSyncErrorCode,
  getSyncStatus,
  startSyncedDevice,
  startWithCard,
  syncDevices,
} from '../../../test/support/syncDevices';
import { updateRecord } from '../../Domain/records';
import { createSyncError } from '../../Domain/syncErrors';
import { recordsReceived, recordsSaved } from '../slices/recordsSlice';
import { POLL_INTERVAL } from '../sync/syncScheduler';
import { commitAction } from '../transaction';

const buildServices = count =>
  Array.from({ length: count }, () => buildService());
const getServiceCount = device => Object.keys(device.getData().services).length;

beforeEach(() => installFakeClock());
afterEach(() => jest.clearAllTimers());

describe('an invalid cloud record', () => {
  async function pullInvalidService() {
    const setup = await startWithCard();
    const invalidService = updateRecord(setup.service, { category: 'future' });
    await setup.cloud.saveRecord('services', invalidService);
    await setup.cloud.saveRecord('services', buildService());
    await syncDevices(setup.device);
    return { ...setup, invalidService };
  }

  it('is reported, and the rest is pulled', async () => {
    const { device } = await pullInvalidService();

    expect([getSyncErrorCode(device), getServiceCount(device)]).toEqual([
      'E_INVALID_ENTRIES',
      2,
    ]);
  });

  it('holds back a local edit of the same record', async () => {
    const { device, service } = await pullInvalidService();
    const pushRecord = jest.spyOn(device.syncStore, 'pushRecord');

    await editService(device, service, { name: 'Edited' });
    await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL);

    expect(pushRecord).not.toHaveBeenCalled();
    expect(getDirtyIds(device)).toEqual([service.id]);
  });

  it('releases that edit once a valid version replaces it', async () => {
    const { device, cloud, service } = await pullInvalidService();
    await editService(device, service, { name: 'Edited' });
    await cloud.saveRecord('services', service);

    await syncDevices(device);

    expect([
      getSyncStatus(device),
      cloud.getEntry(service.id).record.name,
    ]).toEqual(['synced', 'Edited']);
  });

  it('is merged once an update of the app accepts it', async () => {
    const { device } = await startWithCard();
    const entry = buildEntry('services', buildService(), 'tag-1');
    await device.run(
      commitAction(recordsReceived({ invalidEntries: { [entry.id]: entry } })),
    );

    await syncDevices(device);

    expect([getSyncStatus(device), getServiceCount(device)]).toEqual([
      'synced',
      2,
    ]);
  });
});

describe('a pull', () => {
  it('keeps an unknown field through a local edit', async () => {
    const { device, cloud, service } = await startWithCard();
    await cloud.saveRecord(
      'services',
      updateRecord(service, { futureField: 1 }),
    );
    await syncDevices(device);

    await editService(device, service, { name: 'Edited' });
    await syncDevices(device);

    expect(cloud.getEntry(service.id).record).toMatchObject({
      name: 'Edited',
      futureField: 1,
    });
  });

  it('resumes after the last page that arrived, also after a restart', async () => {
    const { device, cloud } = await startWithCard();
    cloud.pageSize = 2;
    await Promise.all(
      buildServices(4).map(item => cloud.saveRecord('services', item)),
    );
    const firstPage = cloud.readPage(device.getData().syncState.syncCursor);
    const pullChanges = jest
      .spyOn(device.syncStore, 'pullChanges')
      .mockResolvedValueOnce(firstPage)
      .mockRejectedValueOnce(createSyncError('E_OFFLINE'));
    await syncDevices(device);
    pullChanges.mockClear();

    const restarted = await device.restart();

    expect(pullChanges.mock.calls).toEqual([[firstPage.nextTag]]);
    expect(getServiceCount(restarted)).toBe(5);
  });

  it('is repeated when its records could not be saved', async () => {
    const { device, cloud } = await startWithCard();
    await cloud.saveRecord('services', buildService());
    device.storage.faults.write = true;
    await syncDevices(device);
    const errorCode = getSyncErrorCode(device);

    device.storage.faults.write = false;
    await syncDevices(device);

    expect([errorCode, getServiceCount(device)]).toEqual(['E_SAVE_FAILED', 2]);
  });

  it('works while the cloud storage is full', async () => {
    const { device, cloud, service } = await startWithCard();
    await editService(device, service, { name: 'Edited' });
    await cloud.saveRecord('services', buildService());
    device.syncStore.faults.full = true;

    await syncDevices(device);

    expect([getSyncErrorCode(device), getServiceCount(device)]).toEqual([
      'E_QUOTA_EXCEEDED',
      2,
    ]);
  });
});

describe('a push', () => {
  it('continues past a record that the cloud rejects', async () => {
    const { device } = await startWithCard();
    const services = buildServices(500);
    await device.run(commitAction(recordsSaved({ services })));
    jest
      .spyOn(device.syncStore, 'pushRecord')
      .mockRejectedValueOnce(createSyncError('E_RECORD_REJECTED'));

    await syncDevices(device);

    expect(getDirtyIds(device)).toEqual([services[0].id]);
  });
});

describe('storage writes', () => {
  /** Runs `task`, and returns the length written as a multiple of the final store. */
  async function measureWrites(device, task) {
    const setItem = jest.spyOn(device.storage, 'setItem');
    await task();
    const texts = setItem.mock.calls.map(([, text]) => text.length);
    const writtenLength = texts.reduce((sum, length) => sum + length, 0);
    return writtenLength / JSON.stringify(device.getData()).length;
  }

  it('are none for a sync that changed nothing', async () => {
    const { device } = await startWithCard();

    expect(await measureWrites(device, () => syncDevices(device))).toBe(0);
  });

  it('leave the change tags alone on a local edit', async () => {
    const { device, service } = await startWithCard();
    const { changeTags } = device.getData();

    await editService(device, service, { name: 'Edited' });

    expect(device.getData().changeTags).toBe(changeTags);
  });

  it('stay under five copies of the store to upload 2,000 services', async () => {
    const cloud = createFakeCloud();
    const device = await startSyncedDevice(cloud);
    const { records } = createSampleData(2000, '2027-01-10');
    await device.run(commitAction(recordsSaved(records)));

    const copyCount = await measureWrites(device, () => syncDevices(device));

    expect([getDirtyIds(device), cloud.getEntries().length]).toEqual([
      [],
      11000,
    ]);
    expect(copyCount).toBeLessThan(5);
  });

  it('stay under five copies of the store to download 2,000 services', async () => {
    const cloud = createFakeCloud();
    const device = await startSyncedDevice(cloud);
    await startSyncedDevice(cloud, {
      seed: createSampleData(2000, '2027-01-10'),
    });

    const copyCount = await measureWrites(device, () => syncDevices(device));

    expect(getServiceCount(device)).toBe(2000);
    expect(copyCount).toBeLessThan(5);
  });
});
