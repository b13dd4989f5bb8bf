import { buildKey, buildService } from '../../../test/support/builders';
import { buildEntry, SYNC_BACKENDS } from '../../../test/support/syncBackends';

const MONDAY = '2027-01-04T00:00:00.000Z';
const TUESDAY = '2027-01-05T00:00:00.000Z';
const WEDNESDAY = '2027-01-06T00:00:00.000Z';

describe.each(Object.keys(SYNC_BACKENDS))('the %s SyncStore', backendName => {
  const service = buildService({ updatedAt: TUESDAY });
  let backend;
  let syncStore;

  const pushService = (fields, changeTag) =>
    syncStore.pushRecord(
      buildEntry('services', { ...service, ...fields }, changeTag),
    );
  const pushKey = record =>
    syncStore.pushRecord(buildEntry('secretRefs', record));
  const pullRecords = async (sinceTag = null) =>
    (await syncStore.pullChanges(sinceTag)).entries.map(entry => entry.record);

  beforeEach(() => {
    backend = SYNC_BACKENDS[backendName]();
    syncStore = backend.connectDevice();
  });

  it('reports the account when signed in', async () => {
    expect(await syncStore.getStatus()).toEqual({
      status: 'available',
      accountId: 'account-1',
    });
  });

  it('is local-only when signed out', async () => {
    syncStore.signOut();

    expect(await syncStore.getStatus()).toEqual({ status: 'local-only' });
  });

  it('pulls an empty page from a new cloud', async () => {
    expect(await syncStore.pullChanges(null)).toEqual({
      entries: [],
      nextTag: expect.any(String),
      hasMore: false,
    });
  });

  it('gives another device the pushed entry with the same tag', async () => {
    const entry = await pushService({ futureField: 1 });

    const { entries } = await backend.connectDevice().pullChanges(null);

    expect(entry.changeTag).toEqual(expect.any(String));
    expect(entries).toEqual([entry]);
  });

  it('pulls only the changes after the cursor', async () => {
    await pushService();
    const { nextTag } = await syncStore.pullChanges(null);
    const otherService = buildService();
    await pushService(otherService);

    expect(await pullRecords(nextTag)).toEqual([otherService]);
  });

  it('splits a pull into pages', async () => {
    backend.server.pageSize = 2;
    await Promise.all([1, 2, 3].map(() => pushService(buildService())));

    const firstPage = await syncStore.pullChanges(null);
    const lastPage = await syncStore.pullChanges(firstPage.nextTag);

    expect([firstPage.entries.length, firstPage.hasMore]).toEqual([2, true]);
    expect([lastPage.entries.length, lastPage.hasMore]).toEqual([1, false]);
  });

  it('gives an update a new tag', async () => {
    const { changeTag } = await pushService();

    const entry = await pushService({ updatedAt: WEDNESDAY }, changeTag);

    expect(entry.changeTag).not.toBe(changeTag);
  });

  it.each([
    ['later', WEDNESDAY, 'Pushed'],
    ['equal', TUESDAY, 'Nimbus'],
    ['earlier', MONDAY, 'Nimbus'],
  ])(
    'resolves a conflict with the winner when the pushed updatedAt is %s',
    async (_order, updatedAt, expectedName) => {
      await pushService();

      const { record } = await pushService({ name: 'Pushed', updatedAt });

      expect(record.name).toBe(expectedName);
      expect(await pullRecords()).toEqual([record]);
    },
  );

  it('keeps the tombstone of a key against a later rename', async () => {
    const key = buildKey(service);
    await pushKey({ ...key, updatedAt: MONDAY, deletedAt: MONDAY });

    const { record } = await pushKey({ ...key, updatedAt: TUESDAY });

    expect(record.deletedAt).toBe(MONDAY);
  });

  it('stores the time of a rotation that lost to a rename', async () => {
    const key = buildKey(service);
    await pushKey({ ...key, label: 'renamed', updatedAt: TUESDAY });

    await pushKey({ ...key, secretUpdatedAt: MONDAY, updatedAt: MONDAY });

    expect(await pullRecords()).toMatchObject([
      { label: 'renamed', secretUpdatedAt: MONDAY },
    ]);
  });

  it('does not overwrite an invalid cloud copy', async () => {
    await pushService({ category: 'future' });

    const { record } = await pushService({ updatedAt: WEDNESDAY });

    expect(record.category).toBe('future');
    expect(await pullRecords()).toEqual([record]);
  });

  it('accepts 1,000 concurrent pushes', async () => {
    const services = Array.from({ length: 1000 }, () => buildService());

    const entries = await Promise.all(services.map(item => pushService(item)));

    expect(entries.map(entry => entry.record)).toEqual(services);
  });

  it.each([
    ['E_OFFLINE', () => Object.assign(syncStore.faults, { offline: true })],
    ['E_REFUSED', () => Object.assign(syncStore.faults, { refuse: true })],
    ['E_NO_ACCOUNT', () => syncStore.signOut()],
    ['E_CLOUD_DATA_DELETED', () => backend.server.deleteData()],
  ])('rejects a push and a pull with %s', async (code, causeFailure) => {
    await causeFailure();

    await expect(pushService()).rejects.toMatchObject({ code });
    await expect(pullRecords()).rejects.toMatchObject({ code });
  });

  it('passes on the wait that a refusal demands', async () => {
    Object.assign(syncStore.faults, { refuse: true, retryAfterSeconds: 42 });

    await expect(pushService()).rejects.toMatchObject({
      retryAfterSeconds: 42,
    });
  });

  it('rejects a push when the storage is full', async () => {
    syncStore.faults.full = true;

    await expect(pushService()).rejects.toMatchObject({
      code: 'E_QUOTA_EXCEEDED',
    });
  });

  it('expires the cursor of a lost zone', async () => {
    const { nextTag } = await syncStore.pullChanges(null);
    await backend.server.deleteData({ isByUser: false });

    await expect(pullRecords(nextTag)).rejects.toMatchObject({
      code: 'E_CURSOR_EXPIRED',
    });
  });

  it('accepts pushes again after createZone', async () => {
    await backend.server.deleteData();
    await syncStore.createZone();

    await pushService();

    expect(await pullRecords()).toEqual([service]);
  });
});
