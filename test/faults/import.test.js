import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { readSecret } from '../../src/Redux/thunks/secretReads';
import { saveImport } from '../../src/Redux/thunks/importSave';
import { buildCard, KEY_VALUE, PASSWORD } from '../support/builders';
import {
  buildLoginsCsv,
  getLiveRecords,
  getSecretsByLabel,
  importText,
  reviewText,
} from '../support/importText';
import {
  flushTasks,
  installFakeClock,
  startDevice,
} from '../support/startDevice';

const { seed } = buildCard();
const METHOD_NAMES = {
  storage: ['getItem', 'setItem', 'removeItem', 'getAllKeys'],
  keychain: ['getItem', 'setItem', 'removeItem', 'listKeys'],
};
const FILES = {
  'new secrets and a replacement': `${buildLoginsCsv(3)}\nNimbus,admin@example.com,changed`,
  // Only the rows at the edges of the batches keep a password, which bounds the call count.
  'two batches': buildLoginsCsv(102).replace(
    /password-([1-9]|[1-8]\d|9[0-8])$/gm,
    '',
  ),
};

const rejectCall = () => Promise.reject(new Error('Injected fault.'));
const FAULTS = {
  'one call fails': { isPersistent: false, onFault: rejectCall },
  'every later call fails': { isPersistent: true, onFault: rejectCall },
  'the app ends': { isPersistent: true, onFault: () => new Promise(() => {}) },
};

/** Runs the import with a fault at call `faultIndex`, then starts a new app on what was stored. */
async function importWithFault(text, faultIndex, { isPersistent, onFault }) {
  const device = await startDevice({ seed, platform: 'android' });
  const items = await reviewText(device, text);
  let callCount = 0;
  for (const [adapterName, methodNames] of Object.entries(METHOD_NAMES)) {
    for (const methodName of methodNames) {
      const callThrough = device[adapterName][methodName];
      device[adapterName][methodName] = (...parameters) => {
        const callIndex = callCount++;
        const isFaulty = isPersistent
          ? callIndex >= faultIndex
          : callIndex === faultIndex;
        return isFaulty ? onFault() : callThrough(...parameters);
      };
    }
  }
  let result = null;
  device.store.dispatch(saveImport(items)).then(value => (result = value));
  for (let lastCount = -1; lastCount !== callCount;) {
    lastCount = callCount;
    await flushTasks();
  }
  device.stop();
  const maps = {
    storage: device.storage.items,
    keychain: device.keychain.items,
  };
  const restartedDevice = await startDevice({
    adapters: createFakeAdapters({ platform: 'android', maps }),
  });
  return { restartedDevice, result, items, hadFault: callCount > faultIndex };
}

async function checkEveryFault(text, fault, check) {
  for (let faultIndex = 0, hadFault = true; hadFault; faultIndex += 1) {
    const outcome = await importWithFault(text, faultIndex, fault);
    await check(outcome);
    outcome.restartedDevice.stop();
    hadFault = outcome.hadFault;
  }
}

beforeEach(() => installFakeClock());

describe.each(Object.entries(FILES))('an import of %s', (_fileName, text) => {
  describe.each(Object.entries(FAULTS))('after %s', (_faultName, fault) => {
    it('has a secret for every reference and a reference for every secret', () =>
      checkEveryFault(text, fault, async ({ restartedDevice: device }) => {
        const secretRefs = getLiveRecords(device, 'secretRefs');
        const items = await Promise.all(
          secretRefs.map(secretRef =>
            device.store.dispatch(readSecret(secretRef)),
          ),
        );

        expect(items).not.toContain(null);
        expect([...device.keychain.items.keys()].sort()).toEqual(
          secretRefs.map(({ keychainKey }) => keychainKey).sort(),
        );
      }));

    it('keeps the earlier secrets and every item reported as saved', () =>
      checkEveryFault(text, fault, ({ restartedDevice, result, items }) => {
        const savedAccounts = items
          .slice(0, result?.savedCount ?? 0)
          .flatMap(item => item.accounts)
          .filter(account => account.password);

        expect(getSecretsByLabel(restartedDevice)).toMatchObject({
          prod: KEY_VALUE,
          'admin@example.com': expect.stringMatching(`^(${PASSWORD}|changed)$`),
          ...Object.fromEntries(
            savedAccounts.map(({ username, password }) => [username, password]),
          ),
        });
      }));

    it('is completed without duplicates by importing the file again', () =>
      checkEveryFault(
        text,
        fault,
        async ({ restartedDevice: device, items }) => {
          await importText(device, text);

          const newItemCount = items.filter(
            item => item.overwriteCount === 0,
          ).length;
          expect(getLiveRecords(device, 'accounts')).toHaveLength(
            newItemCount + 1,
          );
        },
      ));
  });
});
