import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { isLive } from '../../src/Domain/records';
import {
  deleteAccount,
  deleteKey,
  saveAccount,
  saveKey,
} from '../../src/Redux/thunks/credentials';
import { readSecret } from '../../src/Redux/thunks/secretReads';
import {
  deleteService,
  markRenewed,
  saveService,
  setServiceStatus,
} from '../../src/Redux/thunks/services';
import { saveSettings } from '../../src/Redux/thunks/session';
import {
  buildAccount,
  buildCard,
  buildKey,
  buildService,
} from '../support/builders';
import { installFakeClock, startDevice } from '../support/startDevice';

const { seed, service, key, account } = buildCard({
  service: { nextRenewal: '2027-01-20', renewalMode: 'manual' },
});

const OPERATIONS = {
  'adding a service': saveService(buildService(), { name: 'Sakura' }),
  'editing a service': saveService(service, { price: 2000 }),
  'marking renewed': markRenewed(service.id),
  cancelling: setServiceStatus(service.id, 'cancelled'),
  'changing a setting': saveSettings({ reminderHour: 18 }),
  'adding a key': saveKey(
    buildKey(service),
    { label: 'staging' },
    { value: 'added' },
  ),
  'renaming a key': saveKey(key, { label: 'live' }, { value: '' }),
  'rotating a key': saveKey(key, {}, { value: 'rotated' }),
  'adding an account': saveAccount(
    buildAccount(service),
    { username: 'dev' },
    { password: 'added' },
  ),
  'changing a password': saveAccount(account, {}, { password: 'changed' }),
  'removing a password': saveAccount(
    account,
    {},
    { password: '', isPasswordRemoved: true },
  ),
  'deleting a key': deleteKey(key.id),
  'deleting an account': deleteAccount(account.id),
  'deleting a card': deleteService(service.id),
};

const METHOD_NAMES = {
  storage: ['getItem', 'setItem', 'removeItem', 'getAllKeys'],
  keychain: ['getItem', 'setItem', 'removeItem'],
};

/** Calls `onFault` in place of the calls that `isFaulty(callIndex)` selects. Returns the call count. */
function injectFaults(adapters, isFaulty, onFault) {
  const counter = { callCount: 0 };
  for (const [adapterName, methodNames] of Object.entries(METHOD_NAMES)) {
    for (const methodName of methodNames) {
      const callThrough = adapters[adapterName][methodName];
      jest
        .spyOn(adapters[adapterName], methodName)
        .mockImplementation(async (...parameters) => {
          counter.callCount += 1;
          return isFaulty(counter.callCount - 1)
            ? onFault(`${adapterName}.${methodName}`, parameters)
            : callThrough(...parameters);
        });
    }
  }
  return counter;
}

/** What the user has: the live records without ids and times, their secrets, and the settings. */
async function describeDevice(device) {
  const { services, secretRefs, accounts, settings } = device.getData();
  const getLiveRecords = collection => Object.values(collection).filter(isLive);
  const secrets = [];
  for (const secretRef of getLiveRecords(secretRefs)) {
    secrets.push([
      secretRef.label,
      (await device.run(readSecret(secretRef)))?.value,
    ]);
  }
  return {
    services: getLiveRecords(services).map(
      ({ name, price, nextRenewal, status }) => ({
        name,
        price,
        nextRenewal,
        status,
      }),
    ),
    usernames: getLiveRecords(accounts).map(({ username }) => username),
    secrets,
    settings,
  };
}

async function runWithFaults(thunk, isFaulty, createFaultHandler) {
  installFakeClock();
  const adapters = createFakeAdapters();
  const device = await startDevice({ adapters, seed });
  const before = await describeDevice(device);
  const counter = injectFaults(
    adapters,
    isFaulty,
    createFaultHandler?.(adapters),
  );
  let isConfirmed = false;
  device.store.dispatch(thunk).then(
    () => {
      isConfirmed = true;
    },
    () => {},
  );
  await jest.advanceTimersByTimeAsync(0);
  const { callCount } = counter;
  jest.restoreAllMocks();
  const restarted = await device.restart();
  const after = await describeDevice(restarted);
  restarted.stop();
  return {
    before,
    after,
    isConfirmed,
    callCount,
    itemCount: adapters.keychain.items.size,
  };
}

// As on iOS, a keychain write that fails has already deleted the previous item.
const createFailure =
  adapters =>
  (callName, [itemKey]) => {
    if (callName === 'keychain.setItem') {
      adapters.keychain.items.delete(itemKey);
    }
    throw new Error(`${callName} failed.`);
  };

const createTermination = () => () => new Promise(() => {});

describe.each(Object.entries(OPERATIONS))('%s', (_name, thunk) => {
  async function runWithEachFault(createPredicate, createFaultHandler) {
    const cleanRun = await runWithFaults(thunk, () => false);
    expect(cleanRun.after).not.toEqual(cleanRun.before);
    const runs = [];
    for (let faultIndex = 0; faultIndex < cleanRun.callCount; faultIndex += 1) {
      runs.push(
        await runWithFaults(
          thunk,
          createPredicate(faultIndex),
          createFaultHandler,
        ),
      );
    }
    return { cleanRun, runs };
  }

  const failEachCall = () =>
    runWithEachFault(
      faultIndex => index => index === faultIndex,
      createFailure,
    );
  const terminateAtEachCall = () =>
    runWithEachFault(
      faultIndex => index => index >= faultIndex,
      createTermination,
    );

  it('applies whole if confirmed, and otherwise not at all, whichever call fails', async () => {
    const { cleanRun, runs } = await failEachCall();

    expect(runs.map(run => run.after)).toEqual(
      runs.map(run => (run.isConfirmed ? cleanRun.after : run.before)),
    );
  });

  it('leaves no keychain item without a reference, whichever call fails', async () => {
    const { runs } = await failEachCall();

    expect(runs.map(run => run.itemCount)).toEqual(
      runs.map(run => run.after.secrets.length),
    );
  });

  it('leaves every live key its secret, at whichever call the process ends', async () => {
    const { runs } = await terminateAtEachCall();

    expect(
      runs.flatMap(run => run.after.secrets).filter(([, value]) => !value),
    ).toEqual([]);
  });
});
