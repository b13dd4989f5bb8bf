import fc from 'fast-check';
import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import pick from 'lodash-es/pick';
import { installFakeClock } from '../../../test/support/startDevice';
import { SYNC_BACKENDS } from '../../../test/support/syncBackends';
import { getSyncStatus } from '../../../test/support/syncDevices';
import {
  DEVICE_COUNT,
  EDITS,
  runSimulation,
  SECRET_PREFIX,
} from '../../../test/support/syncSimulation';
import { COLLECTION_NAMES, isLive } from '../../Domain/records';
import { parseSecretItem } from '../../Domain/secretItem';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT = 60000 + SCHEDULE_COUNT * 500;
const DAY = 24 * 60 * 60 * 1000;

const createStep = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    ...fields,
  }),
});

const stepArbitrary = fc.oneof(
  createStep(10, 'edit', {
    editName: fc.constantFrom(...Object.keys(EDITS)),
    recordIndex: fc.nat(5),
  }),
  // Edits of one key, so that most schedules have a conflict on it.
  createStep(10, 'edit', {
    editName: fc.constantFrom('renameKey', 'rotateKey', 'deleteKey'),
    recordIndex: fc.constant(0),
  }),
  createStep(6, 'sync'),
  createStep(6, 'wait', {
    stepCount: fc.integer({ min: 1, max: 5 }),
    stepDuration: fc.constantFrom(500, 30000),
  }),
  createStep(6, 'setFault', {
    fault: fc.constantFrom(
      {},
      { delay: 700 },
      { offline: true },
      { refuse: true },
      { full: true },
      { dropResponses: true },
      { isStorageFull: true },
    ),
  }),
  createStep(3, 'skewClock', { offset: fc.constantFrom(-DAY, -3, 0, 3, DAY) }),
  createStep(2, 'restart', { isLocked: fc.boolean() }),
  createStep(1, 'loseZone'),
);

const getRecords = device => pick(device.getData(), COLLECTION_NAMES);
const getSecretTime = record => record.deletedAt ?? record.secretUpdatedAt;

function expectConvergence({ devices }) {
  for (const device of devices) {
    expect(getSyncStatus(device)).toBe('synced');
    expect(getRecords(device)).toEqual(getRecords(devices[0]));
  }
}

function expectLatestVersions({ devices, versions }) {
  for (const name of COLLECTION_NAMES) {
    const getTime =
      name === 'secretRefs' ? getSecretTime : record => record.updatedAt;
    for (const [id, records] of Object.entries(groupBy(versions[name], 'id'))) {
      expect(getTime(devices[0].getData()[name][id])).toBe(
        getTime(maxBy(records, getTime)),
      );
    }
  }
}

function expectSecretsOfLiveKeysOnly({ devices, keychainItems }) {
  for (const key of Object.values(devices[0].getData().secretRefs)) {
    const item = parseSecretItem(keychainItems.get(key.keychainKey));
    expect(item?.secretUpdatedAt).toBe(
      isLive(key) ? key.secretUpdatedAt : undefined,
    );
  }
}

afterEach(() => jest.restoreAllMocks());

it(
  'converges on the latest versions, keeps every live secret and pushes none',
  async () => {
    installFakeClock();
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(SYNC_BACKENDS)),
        fc.array(stepArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
        async (backendName, steps) => {
          const simulation = await runSimulation(backendName, steps);

          expectConvergence(simulation);
          expectLatestVersions(simulation);
          expectSecretsOfLiveKeysOnly(simulation);
          expect(simulation.backend.getWrittenText()).not.toContain(
            SECRET_PREFIX,
          );
        },
      ),
      { numRuns: SCHEDULE_COUNT, seed: SEED },
    );
  },
  TIMEOUT,
);
