import { MAX_SERVICE_COUNT } from '../../src/Constants/limits';
import { getToday } from '../../src/Domain/dates';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeCloud } from '../fakes/fakeCloud';
import FakeDatePicker from '../fakes/FakeDatePicker';
import { createSampleData } from '../sampleData';
import { seedDevice } from '../seedDevice';
import { createBrowserFiles } from './browserFiles';
import { openBrowserMaps } from './browserMaps';

/** Reads `serviceCount` and removes it from the address, so that a reload keeps later edits. */
function takeServiceCount(url) {
  const text = url.searchParams.get('serviceCount');
  url.searchParams.delete('serviceCount');
  window.history.replaceState(null, '', url);
  return /^\d+$/.test(text) ? Math.min(Number(text), MAX_SERVICE_COUNT) : null;
}

/** `?serviceCount=N` replaces all data with N samples; `?platform=android` selects Android's fakes. */
export async function createPreviewAdapters() {
  const url = new URL(window.location.href);
  const serviceCount = takeServiceCount(url);
  const maps = await openBrowserMaps();
  if (serviceCount !== null) {
    await Promise.all(Object.values(maps).map(map => map.clear()));
  }
  const platform =
    url.searchParams.get('platform') === 'android' ? 'android' : 'ios';
  const cloud = createFakeCloud({ items: maps.cloud });
  const adapters = {
    ...createFakeAdapters({ platform, maps, cloud }),
    files: createBrowserFiles(),
    DatePicker: FakeDatePicker,
  };
  if (serviceCount > 0) {
    await seedDevice(adapters, {
      ...createSampleData(serviceCount, getToday()),
      isSynced: platform === 'ios',
    });
    await adapters.notifications.requestPermission();
  }
  return adapters;
}
