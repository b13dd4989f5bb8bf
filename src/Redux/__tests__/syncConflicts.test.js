import { buildKey, buildService } from '../../../test/support/builders';
import { installFakeClock } from '../../../test/support/startDevice';
import {
  editService,
  getDirtyIds,
  startPairWithCard,
  startWithCard,
  syncDevices,
} from '../../../test/support/syncDevices';
import { createTombstone, updateRecord } from '../../Domain/records';
import {
  selectCredentials,
  selectService,
  selectServices,
} from '../selectors/records';
import { deleteKey, saveKey } from '../thunks/credentials';
import { readSecret } from '../thunks/secretReads';
import { deleteService, saveService } from '../thunks/services';
import { syncNow } from '../thunks/sync';

const DAY = 24 * 60 * 60 * 1000;

const getNames = device =>
  selectServices(device.store.getState()).map(({ name }) => name);
const getKeyLabels = (device, service) =>
  selectCredentials(device.store.getState(), service.id)
    .keys.map(key => key.label)
    .sort();
const addKey = (device, service, label) =>
  device.run(
    saveKey(buildKey(service), { label }, { value: `example-${label}` }),
  );
const readValue = async (device, { id }) =>
  (await device.run(readSecret(device.getData().secretRefs[id])))?.value;
const shiftClock = duration => jest.setSystemTime(Date.now() + duration);

beforeEach(() => installFakeClock());
afterEach(() => jest.clearAllTimers());

describe('two devices', () => {
  it('keep only Y after one deletes X and the other adds Y offline', async () => {
    const { device, otherDevice, service } = await startPairWithCard();
    otherDevice.syncStore.faults.offline = true;
    await device.run(deleteService(service.id));
    await otherDevice.run(saveService(buildService(), { name: 'Y' }));
    await syncDevices(device, otherDevice);

    otherDevice.syncStore.faults.offline = false;
    await syncDevices(otherDevice, device);

    expect([getNames(device), getNames(otherDevice)]).toEqual([['Y'], ['Y']]);
  });

  it('keep both keys that they added to one service', async () => {
    const { device, otherDevice, service } = await startPairWithCard();
    await addKey(device, service, 'a');
    await addKey(otherDevice, service, 'b');

    await syncDevices(device, otherDevice, device);

    expect(getKeyLabels(device, service)).toEqual(['a', 'b', 'prod']);
    expect(getKeyLabels(otherDevice, service)).toEqual(['a', 'b', 'prod']);
  });

  it('keep a follow-up edit from a clock that is a day behind', async () => {
    const { device, otherDevice, service } = await startPairWithCard();
    await editService(device, service, { name: 'First' });
    await syncDevices(device, otherDevice);
    shiftClock(-DAY);

    await editService(otherDevice, service, { name: 'Second' });
    await syncDevices(otherDevice, device);

    expect(getNames(device)).toEqual(['Second']);
  });

  it('keep the later edit even if the earlier one is pushed last', async () => {
    const { device, otherDevice, service } = await startPairWithCard();
    await editService(device, service, { name: 'Earlier' });
    shiftClock(1000);
    await editService(otherDevice, service, { name: 'Later' });

    await syncDevices(otherDevice, device, otherDevice);

    expect([getNames(device), getNames(otherDevice)]).toEqual([
      ['Later'],
      ['Later'],
    ]);
  });

  it('keep a key deleted that was later only renamed', async () => {
    const { device, otherDevice, service, key } = await startPairWithCard();
    await device.run(deleteKey(key.id));
    shiftClock(1000);
    await otherDevice.run(saveKey(key, { label: 'renamed' }, {}));

    await syncDevices(otherDevice, device, otherDevice);

    expect(getKeyLabels(otherDevice, service)).toEqual([]);
  });

  it('keep a key and its value when it was rotated after its deletion', async () => {
    const { device, otherDevice, key } = await startPairWithCard();
    await device.run(deleteKey(key.id));
    shiftClock(1000);
    await otherDevice.run(saveKey(key, {}, { value: 'example-new' }));

    await syncDevices(device, otherDevice, device);

    expect(await readValue(device, key)).toBe('example-new');
  });

  it('show a deleted card as cancelled when a key was added to it', async () => {
    const { device, otherDevice, service } = await startPairWithCard();
    await device.run(deleteService(service.id));
    await addKey(otherDevice, service, 'late');

    await syncDevices(device, otherDevice, device);

    expect(selectService(device.store.getState(), service.id)).toMatchObject({
      name: 'Nimbus',
      status: 'cancelled',
    });
  });
});

describe('one device', () => {
  it('hides the old value when its rename beats a rotation in transit', async () => {
    const { device, cloud, key } = await startWithCard();
    const timestamp = new Date().toISOString();
    await cloud.saveRecord('secretRefs', {
      ...key,
      secretUpdatedAt: timestamp,
      updatedAt: timestamp,
    });
    shiftClock(1000);
    await device.run(saveKey(key, { label: 'renamed' }, {}));

    await syncDevices(device);

    expect(cloud.getEntry(key.id).record.label).toBe('renamed');
    expect(await readValue(device, key)).toBeUndefined();
  });

  it('removes the keychain item of a pulled key deletion', async () => {
    const { device, cloud, key } = await startWithCard();
    await cloud.saveRecord('secretRefs', createTombstone('secretRefs', key));

    await syncDevices(device);

    expect(device.keychain.items.has(key.keychainKey)).toBe(false);
  });

  it('schedules the reminder of a pulled renewal date', async () => {
    const { device, cloud, service } = await startWithCard();
    await device.notifications.requestPermission();
    await cloud.saveRecord(
      'services',
      updateRecord(service, {
        nextRenewal: '2027-02-01',
        renewalMode: 'manual',
      }),
    );

    await syncDevices(device);
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.notifications.getPending()).toMatchObject([
      { fireAt: '2027-01-25T09:00:00.000Z' },
    ]);
  });

  it('keeps an edit dirty that was made during a push', async () => {
    const { device, service } = await startWithCard();
    await editService(device, service, { name: 'Pushed' });
    const { pushRecord } = device.syncStore;
    jest
      .spyOn(device.syncStore, 'pushRecord')
      .mockImplementationOnce(async entry => {
        await device.store.dispatch(
          saveService(entry.record, { name: 'Typed' }),
        );
        return pushRecord(entry);
      });

    await device.run(syncNow());

    expect([getNames(device), getDirtyIds(device)]).toEqual([
      ['Typed'],
      [service.id],
    ]);
  });

  it('does not push again after the response to a push was lost', async () => {
    const { device, cloud, service } = await startWithCard();
    await editService(device, service, { name: 'Edited' });
    device.syncStore.faults.dropResponses = true;
    await syncDevices(device);
    const writeCount = cloud.getLog().length;

    await syncDevices(device);

    expect([getDirtyIds(device), cloud.getLog().length]).toEqual([
      [],
      writeCount,
    ]);
  });
});
