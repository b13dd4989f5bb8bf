import { buildCard, KEY_VALUE } from '../../../test/support/builders';
import {
  getLiveRecords,
  getSecretsByLabel,
  importText,
  reviewText,
} from '../../../test/support/importText';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import { pickWinner } from '../../Domain/merge';
import { COLLECTION_NAMES, createTombstone } from '../../Domain/records';
import { deleteKey, saveKey } from '../thunks/credentials';
import { exportBackup } from '../thunks/exportFiles';
import { readSecret } from '../thunks/secretReads';
import { deleteService } from '../thunks/services';

const { service, key, account, seed } = buildCard();
const LATER_TIMESTAMP = '2026-01-01T00:00:00.000Z';

const buildBackup = records =>
  JSON.stringify({
    format: 'renewkey-backup',
    version: 1,
    ...seed.records,
    ...records,
  });
const getAllRecords = device =>
  Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, getLiveRecords(device, name)]),
  );

beforeEach(() => installFakeClock());

describe('restoring on a new device', () => {
  it('gives the records of the device that exported the backup', async () => {
    const oldDevice = await startDevice({ seed });
    await oldDevice.run(exportBackup());
    const device = await startDevice();
    await importText(device, oldDevice.files.savedFiles[0].text);

    expect(getAllRecords(device)).toEqual(seed.records);
  });

  it('marks each key as missing', async () => {
    const device = await startDevice();
    await importText(device, buildBackup());

    expect(device.store.getState().secretProblems[key.id]).toBe('missing');
  });
});

describe('merging with stored records', () => {
  it.each([
    ['newer', LATER_TIMESTAMP, 'From backup'],
    ['equal', service.updatedAt, 'Nimbus'],
    ['older', '2019-01-01T00:00:00.000Z', 'Nimbus'],
  ])('with a backup whose updatedAt is %s', async (_order, updatedAt, name) => {
    const device = await startDevice({ seed });
    await importText(
      device,
      buildBackup({
        services: [{ ...service, name: 'From backup', updatedAt }],
      }),
    );

    expect(device.getData().services[service.id].name).toBe(name);
  });

  it('keeps a key that was rotated after the backup', async () => {
    const device = await startDevice({ seed });
    await device.run(saveKey(key, {}, { value: 'rotated' }));
    await importText(device, buildBackup());

    expect(
      await device.run(readSecret(device.getData().secretRefs[key.id])),
    ).toMatchObject({ value: 'rotated' });
  });

  it('deletes nothing for a tombstone in the file', async () => {
    const device = await startDevice({ seed });
    await importText(
      device,
      buildBackup({ secretRefs: [createTombstone('secretRefs', key)] }),
    );

    expect(getSecretsByLabel(device).prod).toBe(KEY_VALUE);
  });
});

describe('a record deleted since the backup', () => {
  it('is offered but not preselected', async () => {
    const device = await startDevice({ seed });
    await device.run(deleteService(service.id));

    expect(await reviewText(device, buildBackup())).toMatchObject([
      { isSelectable: true, isPreselected: false },
    ]);
  });

  it('comes back with its keys and accounts when selected', async () => {
    const device = await startDevice({ seed });
    await device.run(deleteService(service.id));
    const result = await importText(device, buildBackup());

    expect(result).toMatchObject({
      serviceCount: 1,
      keyCount: 1,
      accountCount: 1,
    });
    expect(getLiveRecords(device, 'services')).toMatchObject([
      { price: service.price },
    ]);
  });

  it('wins against its tombstone on other devices once restored', async () => {
    const device = await startDevice({ seed });
    await device.run(deleteKey(key.id));
    const tombstone = device.getData().secretRefs[key.id];
    await importText(device, buildBackup());

    expect(
      pickWinner('secretRefs', device.getData().secretRefs[key.id], tombstone)
        .deletedAt,
    ).toBeNull();
  });
});

describe('an invalid backup', () => {
  it.each([
    [
      'an id that is not a UUID',
      { accounts: [{ ...account, id: '__proto__' }] },
    ],
    [
      'the keychain key of another item',
      { secretRefs: [{ ...key, keychainKey: 'svc.other' }] },
    ],
    [
      'a shortcut that is not https',
      { accounts: [{ ...account, shortcutUrl: 'http://a.example' }] },
    ],
    [
      'a timestamp far in the future',
      { accounts: [{ ...account, updatedAt: '9999-12-31T23:59:59.999Z' }] },
    ],
    ['no fields', { accounts: [null] }],
  ])('loses only the record with %s', async (_problem, records) => {
    const device = await startDevice();
    await importText(device, buildBackup(records));

    expect(getAllRecords(device)).toEqual({
      ...seed.records,
      [Object.keys(records)[0]]: [],
    });
  });

  it('asks for an update when its version is newer', async () => {
    const device = await startDevice();

    expect(() => reviewText(device, buildBackup({ version: 2 }))).toThrow(
      /Update the app/,
    );
  });
});
