import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { seedDevice } from '../../dev/seedDevice';
import { startListeners } from '../../src/Redux/listeners/startListeners';
import { openDatabase } from '../../src/Redux/persistence/database';
import { createAppStore } from '../../src/Redux/store';
import { unlockApp } from '../../src/Redux/thunks/session';

/** 08:00 on 2027-01-10 in the current time zone. */
export function installFakeClock(now = new Date(2027, 0, 10, 8)) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
}

/** Lets pending promises and zero-delay timers finish. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

/**
 * Runs the real store and listeners over the fakes, with no UI. It needs `installFakeClock`.
 * `seed` is the argument of `seedDevice`.
 */
export async function startDevice({
  seed,
  platform,
  adapters = createFakeAdapters({ platform }),
  isLocked = false,
} = {}) {
  if (seed) {
    await seedDevice(adapters, seed);
  }
  const store = createAppStore(adapters, await openDatabase(adapters.storage));
  const stop = startListeners(store, adapters);
  if (!isLocked) {
    await store.dispatch(unlockApp());
  }
  await flushTasks();
  return {
    ...adapters,
    adapters,
    store,
    stop,
    getData: () => store.getState().data,
    /** Dispatches `thunk` and waits for the listeners that react to it. */
    async run(thunk) {
      try {
        return await store.dispatch(thunk);
      } finally {
        await flushTasks();
      }
    },
    async setAppState(...states) {
      states.forEach(adapters.appLifecycle.setState);
      await flushTasks();
    },
    restart(options) {
      stop();
      return startDevice({ adapters, ...options });
    },
  };
}
