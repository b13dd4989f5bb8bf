import { buildCard } from '../../../test/support/builders';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import {
  editService,
  getDirtyIds,
  getSyncStatus,
  startWithCard,
  syncDevices,
} from '../../../test/support/syncDevices';
import { EDIT_DELAY, POLL_INTERVAL } from '../sync/syncScheduler';
import { syncNow } from '../thunks/sync';

const MINUTE = 60 * 1000;

const advanceTime = duration => jest.advanceTimersByTimeAsync(duration);
const getCloudName = (cloud, service) => cloud.getEntry(service.id).record.name;

/** Returns an array that receives the time of each later pull. */
function recordPullTimes({ syncStore }) {
  const times = [];
  const { pullChanges } = syncStore;
  jest.spyOn(syncStore, 'pullChanges').mockImplementation(sinceTag => {
    times.push(Date.now());
    return pullChanges(sinceTag);
  });
  return times;
}

beforeEach(() => installFakeClock());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('a sync starts', () => {
  it('on launch', async () => {
    const { device, cloud } = await startWithCard();

    expect([getSyncStatus(device), cloud.getEntries().length]).toEqual([
      'synced',
      4,
    ]);
  });

  it('shortly after an edit', async () => {
    const { device, cloud, service } = await startWithCard();
    await editService(device, service, { name: 'Edited' });

    await advanceTime(EDIT_DELAY);

    expect(getCloudName(cloud, service)).toBe('Edited');
  });

  it('at once when the app leaves with an edit waiting', async () => {
    const { device, cloud, service } = await startWithCard();
    await editService(device, service, { name: 'Edited' });

    await device.setAppState('background');

    expect(getCloudName(cloud, service)).toBe('Edited');
  });

  it('periodically while the app is active', async () => {
    const pullTimes = recordPullTimes((await startWithCard()).device);

    await advanceTime(3 * POLL_INTERVAL);

    expect(pullTimes).toHaveLength(3);
  });

  it('on foreground, and not in the background', async () => {
    const { device } = await startWithCard();
    const pullTimes = recordPullTimes(device);
    await device.setAppState('background');
    await advanceTime(10 * POLL_INTERVAL);

    await device.setAppState('active');

    expect(pullTimes).toEqual([Date.now()]);
  });

  it('once for all the requests made during a sync, after it ends', async () => {
    const { device } = await startWithCard();
    const pullTimes = recordPullTimes(device);
    const startTime = Date.now();
    device.syncStore.faults.delay = 1000;

    for (let index = 0; index < 3; index += 1) {
      device.store.dispatch(syncNow());
      await advanceTime(100);
    }
    await advanceTime(5000);

    expect(pullTimes).toEqual([startTime, startTime + 1000]);
  });

  it('never on Android', async () => {
    const device = await startDevice({
      platform: 'android',
      seed: buildCard().seed,
    });
    const pullTimes = recordPullTimes(device);

    await advanceTime(10 * POLL_INTERVAL);

    expect([getSyncStatus(device), pullTimes]).toEqual(['local-only', []]);
  });
});

describe('a slow cloud', () => {
  it('does not hold up a save', async () => {
    const { device, service } = await startWithCard();
    device.syncStore.faults.delay = MINUTE;
    device.store.dispatch(syncNow());
    await advanceTime(0);

    await editService(device, service, { name: 'Edited' });

    expect(getSyncStatus(device)).toBe('syncing');
    expect(device.getData().services[service.id].name).toBe('Edited');
  });
});

describe('offline', () => {
  async function editOffline() {
    const setup = await startWithCard();
    setup.device.syncStore.faults.offline = true;
    await editService(setup.device, setup.service, { name: 'Edited' });
    await advanceTime(30 * MINUTE);
    return setup;
  }

  it('an edit stays dirty over a restart', async () => {
    const { device, service } = await editOffline();

    const restarted = await device.restart();

    expect([getSyncStatus(restarted), getDirtyIds(restarted)]).toEqual([
      'offline',
      [service.id],
    ]);
  });

  it('an edit is pushed within a minute of reconnecting', async () => {
    const { device, cloud, service } = await editOffline();

    device.syncStore.faults.offline = false;
    await advanceTime(MINUTE);

    expect(getCloudName(cloud, service)).toBe('Edited');
  });
});

describe('after a refusal', () => {
  async function refuseSync(faults) {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const setup = await startWithCard();
    const pullTimes = recordPullTimes(setup.device);
    Object.assign(setup.device.syncStore.faults, { refuse: true, ...faults });
    await syncDevices(setup.device);
    return { ...setup, pullTimes };
  }

  it('the wait doubles up to 15 minutes', async () => {
    const { pullTimes } = await refuseSync();

    await advanceTime(55 * MINUTE);

    const waitSeconds = pullTimes
      .slice(1)
      .map((time, index) => (time - pullTimes[index]) / 1000);
    expect(waitSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  it('an edit does not shorten the wait', async () => {
    const { device, service, pullTimes } = await refuseSync();

    await editService(device, service, { name: 'Edited' });
    await advanceTime(4999);

    expect([getSyncStatus(device), pullTimes.length]).toEqual(['error', 1]);
  });

  it('Sync now retries at once', async () => {
    const { device } = await refuseSync();
    device.syncStore.faults.refuse = false;

    await syncDevices(device);

    expect(getSyncStatus(device)).toBe('synced');
  });

  it('nothing retries before the time that the cloud demanded', async () => {
    const { device, pullTimes } = await refuseSync({ retryAfterSeconds: 120 });

    await syncDevices(device);
    await device.setAppState('background', 'active');
    await advanceTime(2 * MINUTE);

    expect(pullTimes).toEqual([pullTimes[0], pullTimes[0] + 2 * MINUTE]);
  });
});
