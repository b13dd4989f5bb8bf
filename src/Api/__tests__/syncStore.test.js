import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { buildService } from '../../../test/support/builders';
import { createScriptedModule } from '../../../test/support/scriptedCloudKit';
import { buildEntry } from '../../../test/support/syncBackends';
import { createSyncStore } from '../syncStore';

let nativeModule;
let syncStore;

const pushService = (fields, changeTag) =>
  syncStore.pushRecord(buildEntry('services', buildService(fields), changeTag));
const pushServices = (count, fields) =>
  Promise.all(Array.from({ length: count }, () => pushService(fields)));
const getRequestSizes = () =>
  nativeModule.saveRecords.mock.calls.map(([items]) => items.length);

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  nativeModule = {
    ...createScriptedModule(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  await nativeModule.createZone();
  ['getAccount', 'createZone', 'saveRecords', 'fetchChanges'].forEach(name =>
    jest.spyOn(nativeModule, name),
  );
  NativeModules.CloudSync = nativeModule;
  syncStore = createSyncStore();
});

describe('status', () => {
  it('is local-only on Android, which has no native module', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    delete NativeModules.CloudSync;

    const androidStore = createSyncStore();

    expect(androidStore.isSupported).toBe(false);
    expect(await androidStore.getStatus()).toEqual({ status: 'local-only' });
  });

  it.each([
    [{ accountStatus: 'restricted' }, 'local-only'],
    [{ accountStatus: 'temporarilyUnavailable' }, 'offline'],
    [{ accountStatus: 'couldNotDetermine' }, 'offline'],
    [{ error: { code: 'notAuthenticated' } }, 'local-only'],
    [{ error: { code: 'networkFailure' } }, 'offline'],
  ])('maps %j to %s', async (response, status) => {
    nativeModule.getAccount.mockResolvedValue(response);

    expect(await syncStore.getStatus()).toEqual({ status });
  });

  it('rejects when the account request is refused', async () => {
    nativeModule.getAccount.mockResolvedValue({ error: { code: 'zoneBusy' } });

    await expect(syncStore.getStatus()).rejects.toMatchObject({
      code: 'E_REFUSED',
    });
  });

  it('reports account changes until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = syncStore.subscribeToAccountChanges(listener);

    DeviceEventEmitter.emit('cloudAccountChanged');
    unsubscribe();
    DeviceEventEmitter.emit('cloudAccountChanged');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['networkUnavailable', 'E_OFFLINE'],
  ['networkFailure', 'E_OFFLINE'],
  ['serverResponseLost', 'E_OFFLINE'],
  ['accountTemporarilyUnavailable', 'E_OFFLINE'],
  ['notAuthenticated', 'E_NO_ACCOUNT'],
  ['managedAccountRestricted', 'E_NO_ACCOUNT'],
  ['requestRateLimited', 'E_REFUSED'],
  ['zoneBusy', 'E_REFUSED'],
  ['serviceUnavailable', 'E_REFUSED'],
  ['quotaExceeded', 'E_QUOTA_EXCEEDED'],
  ['userDeletedZone', 'E_CLOUD_DATA_DELETED'],
  ['changeTokenExpired', 'E_CURSOR_EXPIRED'],
])('the CloudKit error %s', (nativeCode, code) => {
  const failure = { error: { code: nativeCode, retryAfterSeconds: 7 } };
  const expectedError = { code, retryAfterSeconds: 7 };

  it(`rejects a pull with ${code}`, async () => {
    nativeModule.fetchChanges.mockResolvedValue(failure);

    await expect(syncStore.pullChanges(null)).rejects.toMatchObject(
      expectedError,
    );
  });

  it(`rejects the push of one record with ${code}`, async () => {
    nativeModule.saveRecords.mockResolvedValue({ results: [failure] });

    await expect(pushService()).rejects.toMatchObject(expectedError);
  });
});

describe('pushRecord', () => {
  it('sends the id, the expected tag and the JSON payload', async () => {
    const { id, record } = await pushService({}, 'tag-1');

    const payload = JSON.stringify({ collectionName: 'services', record });
    expect(nativeModule.saveRecords.mock.calls).toEqual([
      [[{ id, changeTag: 'tag-1', payload }]],
    ]);
  });

  it('puts up to 400 concurrent pushes in one request', async () => {
    await pushServices(900);

    expect(getRequestSizes()).toEqual([400, 400, 100]);
  });

  it('keeps each request under 2 MB', async () => {
    await pushServices(400, { notes: '語'.repeat(5000) });

    const byteCounts = nativeModule.saveRecords.mock.calls.map(([items]) =>
      Buffer.byteLength(JSON.stringify(items)),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(2 * 1000 * 1000);
  });

  it('halves a request that exceeds a lower limit', async () => {
    nativeModule.saveRecords.mockResolvedValueOnce({
      error: { code: 'limitExceeded' },
    });

    await pushServices(10);

    expect(getRequestSizes()).toEqual([10, 5, 5]);
  });

  it('rejects only the record that is too large', async () => {
    const results = await Promise.allSettled([
      pushService({ futureField: 'x'.repeat(3 * 1024 * 1024) }),
      pushService(),
    ]);

    expect(results).toMatchObject([
      { reason: { code: 'E_RECORD_REJECTED' } },
      { status: 'fulfilled' },
    ]);
  });

  it.each(['unknownItem', 'serverRecordChanged'])(
    'sends a record again with no tag after %s during the save',
    async code => {
      nativeModule.saveRecords.mockResolvedValueOnce({
        results: [{ error: { code } }],
      });

      await pushService({}, 'tag-1');

      expect(nativeModule.saveRecords).toHaveBeenLastCalledWith([
        expect.objectContaining({ changeTag: null }),
      ]);
    },
  );

  it('creates a missing zone once for a whole request', async () => {
    nativeModule.saveRecords.mockResolvedValueOnce({
      error: { code: 'zoneNotFound' },
    });

    await pushServices(3);

    expect(nativeModule.createZone).toHaveBeenCalledTimes(1);
  });

  it('gives up on a record that conflicts four times', async () => {
    nativeModule.saveRecords.mockResolvedValue({
      results: [{ error: { code: 'serverRecordChanged' } }],
    });

    await expect(pushService()).rejects.toMatchObject({
      code: 'E_RECORD_REJECTED',
    });
    expect(getRequestSizes()).toHaveLength(4);
  });

  it('sends no further request after one is refused', async () => {
    nativeModule.faults.refuse = true;

    await expect(pushServices(900)).rejects.toMatchObject({
      code: 'E_REFUSED',
    });
    expect(getRequestSizes()).toEqual([400]);
  });
});

describe('pullChanges', () => {
  it.each(['', '{', 'null'])(
    'returns an entry with no record for the payload %j',
    async payload => {
      await nativeModule.saveRecords([{ id: 'a', payload }]);

      const { entries } = await syncStore.pullChanges(null);

      expect(entries).toMatchObject([{ id: 'a', record: null }]);
    },
  );
});
