import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeNativeTheme } from './fakeNativeTheme';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeScreenCapture } from './fakeScreenCapture';
import { createFakeStorage } from './fakeStorage';
import { createFakeSyncStore } from './fakeSyncStore';

/**
 * Every adapter but DatePicker, which needs a renderer. `maps` optionally gives
 * the persistent `storage`, `keychain` and `notifications` maps. With a `cloud`
 * from `createFakeCloud`, an iOS device is signed in to it.
 */
export function createFakeAdapters({
  platform = 'ios',
  maps = {},
  cloud,
} = {}) {
  const appLifecycle = createFakeAppLifecycle();
  const isIos = platform === 'ios';
  return {
    appLifecycle,
    storage: createFakeStorage(maps.storage),
    keychain: createFakeKeychain({
      items: maps.keychain,
      isSynchronized: isIos,
    }),
    biometrics: createFakeBiometrics(
      appLifecycle,
      isIos ? 'inactive' : 'background',
    ),
    clipboard: createFakeClipboard(appLifecycle, platform),
    syncStore: createFakeSyncStore({ cloud, isSupported: isIos }),
    files: createFakeFiles(),
    nativeTheme: createFakeNativeTheme(),
    screenCapture: createFakeScreenCapture(),
    notifications: createFakeNotifications({
      platform,
      items: maps.notifications,
    }),
  };
}
