import { CaptureProtection } from 'react-native-capture-protection';
import { runOperation } from './adapterError';

const CAPTURE_TYPES = { screenshot: true, record: true, appSwitcher: true };

/**
 * Hides the app in screenshots, screen recordings and the app switcher.
 *
 * - `setBlocked(isBlocked)` sets one global state, so the caller counts the
 *   screens that need it. It rejects on Android when no activity exists.
 *
 * On iOS the block covers the whole window, modals included. On Android a modal
 * inherits it only when created after the promise has resolved.
 */
export const screenCapture = {
  setBlocked: isBlocked =>
    runOperation('screenCapture.setBlocked', async () => {
      if (isBlocked) {
        await CaptureProtection.prevent(CAPTURE_TYPES);
      } else {
        await CaptureProtection.allow(CAPTURE_TYPES);
      }
    }),
};
