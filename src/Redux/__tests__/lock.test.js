import { buildCard } from '../../../test/support/builders';
import {
  flushTasks,
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import { selectIsLocked, selectToday } from '../selectors/session';
import { copySecret, readSecret } from '../thunks/secretReads';
import { runSystemPrompt, unlockApp } from '../thunks/session';

const MINUTE = 60 * 1000;

const isLocked = device => selectIsLocked(device.store.getState());
const startWithTimeout = lockAfterMin =>
  startDevice({ seed: { settings: { lockAfterMin } } });

beforeEach(() => installFakeClock());

describe('unlocking', () => {
  it.each(['ios', 'android'])(
    'prompts once on %s, although the prompt changes the app state',
    async platform => {
      const device = await startDevice({ platform });

      expect(device.biometrics.promptCount).toBe(1);
      expect(isLocked(device)).toBe(false);
    },
  );

  it('ignores a second tap while the prompt is open', async () => {
    const device = await startDevice({ isLocked: true });

    await Promise.all([device.run(unlockApp()), device.run(unlockApp())]);

    expect(device.biometrics.promptCount).toBe(1);
  });

  it.each(['fail', 'cancel', 'noPasscode'])(
    'stays locked after the outcome "%s"',
    async faultName => {
      const device = await startDevice({ isLocked: true });
      device.biometrics.faults[faultName] = true;

      await device.run(unlockApp());

      expect(isLocked(device)).toBe(true);
    },
  );

  it('stays unlocked when a slow passcode entry succeeds before the app is active', async () => {
    const device = await startDevice({ isLocked: true });
    device.biometrics.authenticate = async () => {
      device.appLifecycle.setState('background');
      jest.advanceTimersByTime(2 * MINUTE);
      return 'success';
    };

    await device.run(unlockApp());
    await device.setAppState('active');

    expect(isLocked(device)).toBe(false);
  });
});

describe('lock on return', () => {
  it('locks on entering the background by default', async () => {
    const device = await startDevice();

    await device.setAppState('inactive', 'background');

    expect(isLocked(device)).toBe(true);
  });

  it('does not lock when the app is only inactive', async () => {
    const device = await startDevice();

    await device.setAppState('inactive', 'active');

    expect(isLocked(device)).toBe(false);
  });

  it.each([
    [1, 59000, false],
    [1, MINUTE, true],
    [5, 4 * MINUTE, false],
    [5, 5 * MINUTE, true],
  ])(
    'with a timeout of %d min, after %d ms, is locked: %s',
    async (lockAfterMin, duration, expected) => {
      const device = await startWithTimeout(lockAfterMin);

      await device.setAppState('background');
      jest.advanceTimersByTime(duration);
      await device.setAppState('active');

      expect(isLocked(device)).toBe(expected);
    },
  );

  it.each([
    [
      'the device slept for 2 min, which stops the monotonic clock',
      0,
      2 * MINUTE,
    ],
    ['the wall clock was set back', 0, -1000],
    [
      'the wall clock was set back to hide 2 min',
      2 * MINUTE,
      -2 * MINUTE + 1000,
    ],
  ])('locks when %s', async (_name, duration, wallClockShift) => {
    const device = await startWithTimeout(1);

    await device.setAppState('background');
    jest.advanceTimersByTime(duration);
    jest.setSystemTime(Date.now() + wallClockShift);
    await device.setAppState('active');

    expect(isLocked(device)).toBe(true);
  });

  it.each([
    [10000, false],
    [2 * MINUTE, true],
  ])(
    'after a system prompt of %d ms, is locked: %s',
    async (duration, expected) => {
      const device = await startDevice();

      await device.run(
        runSystemPrompt(async () => {
          device.appLifecycle.setState('background');
          jest.advanceTimersByTime(duration);
        }),
      );
      await device.setAppState('active');

      expect(isLocked(device)).toBe(expected);
    },
  );
});

describe('while locked', () => {
  const { seed, key } = buildCard();

  it.each([
    ['reveal', readSecret],
    ['copy', copySecret],
  ])(
    'refuses to %s without calling the keychain',
    async (_name, createThunk) => {
      const device = await startDevice({ seed, isLocked: true });
      const getItem = jest.spyOn(device.keychain, 'getItem');

      await expect(device.run(createThunk(key))).rejects.toThrow(
        'Unlock Renewkey first.',
      );
      expect(getItem).not.toHaveBeenCalled();
    },
  );

  it('refuses a copy whose read was still in progress', async () => {
    const device = await startDevice({ seed });

    const copying = device.store.dispatch(copySecret(key));
    device.appLifecycle.setState('background');

    await expect(copying).rejects.toThrow('Unlock Renewkey first.');
  });
});

describe('today', () => {
  it('changes at midnight', async () => {
    const device = await startDevice();

    await jest.advanceTimersByTimeAsync(16 * 60 * MINUTE);

    expect(selectToday(device.store.getState())).toBe('2027-01-11');
  });

  it('is refreshed on foreground', async () => {
    const device = await startDevice();
    await device.setAppState('background');
    jest.setSystemTime(new Date(2027, 1, 3));

    await device.setAppState('active');
    await flushTasks();

    expect(selectToday(device.store.getState())).toBe('2027-02-03');
  });
});
