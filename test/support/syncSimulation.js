import { setImmediate } from 'node:timers/promises';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import {
  COLLECTION_NAMES,
  createAccount,
  createSecretRef,
  createService,
  isLive,
} from '../../src/Domain/records';
import {
  deleteAccount,
  deleteKey,
  saveAccount,
  saveKey,
} from '../../src/Redux/thunks/credentials';
import { deleteService, saveService } from '../../src/Redux/thunks/services';
import { unlockApp } from '../../src/Redux/thunks/session';
import { syncNow } from '../../src/Redux/thunks/sync';
import { UserError } from '../../src/Utils/errors';
import { buildCard } from './builders';
import { startDevice } from './startDevice';
import { SYNC_BACKENDS } from './syncBackends';

export const DEVICE_COUNT = 3;
/** Every secret value starts with this, those of `buildCard` included. */
export const SECRET_PREFIX = 'example-';

const TIME_STEP = 500;
const NO_FAULTS = {
  delay: 0,
  offline: false,
  refuse: false,
  full: false,
  dropResponses: false,
};

// Each takes `{ service, key, account, text, value }` and returns a thunk. A record
// can be a tombstone, as when a form is saved after its record was deleted.
export const EDITS = {
  addService: ({ text }) => saveService(createService({ name: text }), {}),
  renameService: ({ service, text }) => saveService(service, { name: text }),
  deleteService: ({ service }) => isLive(service) && deleteService(service.id),
  addKey: ({ service, text, value }) =>
    saveKey(
      createSecretRef({ serviceId: service.id }),
      { label: text },
      { value },
    ),
  renameKey: ({ key, text }) => saveKey(key, { label: text }, {}),
  rotateKey: ({ key, value }) => saveKey(key, {}, { value }),
  deleteKey: ({ key }) => isLive(key) && deleteKey(key.id),
  addAccount: ({ service, text, value }) =>
    saveAccount(
      createAccount({ serviceId: service.id }),
      { username: text },
      { password: value },
    ),
  changePassword: ({ account, value }) =>
    saveAccount(account, {}, { password: value }),
  deleteAccount: ({ account }) => isLive(account) && deleteAccount(account.id),
};

async function advanceTime(stepCount, stepDuration = TIME_STEP) {
  for (let step = 0; step < stepCount; step += 1) {
    jest.advanceTimersByTime(stepDuration);
    await setImmediate();
  }
}

async function applyEdit(simulation, { deviceIndex, editName, recordIndex }) {
  const device = simulation.devices[deviceIndex];
  const previousData = device.getData();
  const [service, key, account] = COLLECTION_NAMES.map(name => {
    const records = Object.values(previousData[name]);
    return records[recordIndex % records.length];
  });
  simulation.editCount += 1;
  const text = `edit ${simulation.editCount}`;
  const value = `${SECRET_PREFIX}${simulation.editCount}`;
  const trueTime = Date.now();
  jest.setSystemTime(trueTime + simulation.clockOffsets[deviceIndex]);
  const thunk = EDITS[editName]({ service, key, account, text, value });
  try {
    await (thunk && device.store.dispatch(thunk));
  } catch (error) {
    if (!(error instanceof UserError)) {
      throw error;
    }
  }
  jest.setSystemTime(trueTime);
  for (const name of COLLECTION_NAMES) {
    simulation.versions[name].push(
      ...Object.values(device.getData()[name]).filter(
        record => record !== previousData[name][record.id],
      ),
    );
  }
}

const STEPS = {
  edit: applyEdit,
  wait: (_simulation, { stepCount, stepDuration }) =>
    advanceTime(stepCount, stepDuration),
  sync({ devices }, { deviceIndex }) {
    devices[deviceIndex].store.dispatch(syncNow());
  },
  async restart({ devices }, { deviceIndex, isLocked }) {
    devices[deviceIndex] = await devices[deviceIndex].restart({ isLocked });
  },
  skewClock({ clockOffsets }, { deviceIndex, offset }) {
    clockOffsets[deviceIndex] = offset;
  },
  setFault({ devices }, { deviceIndex, fault }) {
    const { isStorageFull = false, ...cloudFaults } = fault;
    Object.assign(
      devices[deviceIndex].syncStore.faults,
      NO_FAULTS,
      cloudFaults,
    );
    devices[deviceIndex].storage.faults.write = isStorageFull;
  },
  loseZone: ({ backend }) => backend.server.deleteData({ isByUser: false }),
};

async function startSimulation(backendName) {
  const backend = SYNC_BACKENDS[backendName]();
  backend.server.pageSize = 3;
  const keychainItems = new Map();
  const { seed } = buildCard();
  const devices = [];
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    const adapters = {
      ...createFakeAdapters({ maps: { keychain: keychainItems } }),
      syncStore: backend.connectDevice(),
    };
    devices.push(
      await startDevice({ adapters, seed: index === 0 ? seed : undefined }),
    );
  }
  return {
    backend,
    devices,
    keychainItems,
    clockOffsets: devices.map(() => 0),
    editCount: 0,
    // Every version that a device saved, by collection name.
    versions: seed.records,
  };
}

/** Ends every fault, lets requests in progress finish, and syncs each device three times. */
async function settleDevices(simulation) {
  const { devices } = simulation;
  devices.forEach((_device, deviceIndex) =>
    STEPS.setFault(simulation, { deviceIndex, fault: {} }),
  );
  await advanceTime(1, 2 * TIME_STEP);
  for (const device of [...devices, ...devices, ...devices]) {
    await device.store.dispatch(syncNow());
  }
  for (const device of devices) {
    device.appLifecycle.setState('background');
    device.appLifecycle.setState('active');
    await device.store.dispatch(unlockApp());
  }
  await setImmediate();
}

/** Runs `steps` on devices that share one cloud and one keychain. It needs `installFakeClock`. */
export async function runSimulation(backendName, steps) {
  const simulation = await startSimulation(backendName);
  try {
    for (const step of steps) {
      await STEPS[step.type](simulation, step);
      await advanceTime(1, 1);
    }
    await settleDevices(simulation);
    return simulation;
  } finally {
    simulation.devices.forEach(device => device.stop());
    jest.clearAllTimers();
  }
}
