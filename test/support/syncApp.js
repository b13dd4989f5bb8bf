import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { createFakeSyncStore } from '../../dev/fakes/fakeSyncStore';
import { POLL_INTERVAL } from '../../src/Redux/sync/syncScheduler';
import { buildCard } from './builders';
import { advanceTime, createAdapters, renderApp } from './renderApp';

/** Renders the app signed in, on either platform, and returns its `cloud`, `adapters` and the parts of `buildCard`. */
export async function renderSyncedApp() {
  const cloud = createFakeCloud();
  const card = buildCard();
  const adapters = {
    ...(await createAdapters({ seed: card.seed })),
    syncStore: createFakeSyncStore({ cloud }),
  };
  await renderApp({ adapters });
  return { ...card, cloud, adapters };
}

export function waitForNextSync() {
  return advanceTime(POLL_INTERVAL);
}
