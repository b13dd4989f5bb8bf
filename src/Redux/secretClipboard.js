import { SECRET_TIMEOUT_SECONDS } from '../Constants/limits';

/** Copies a secret, and clears it after the timeout if the clipboard still holds it. */
export function createSecretClipboard({ clipboard, appLifecycle }) {
  let cancelClearing = () => {};

  async function clearIfUnchanged(value) {
    if ((await clipboard.getText()) === value) {
      await clipboard.clear();
    }
  }

  async function copySecret(value) {
    await clipboard.copySecret(value, SECRET_TIMEOUT_SECONDS);
    cancelClearing();
    const timer = setTimeout(() => {
      cancelClearing();
      // The native expiry clears the value if this fails.
      clearIfUnchanged(value).catch(() => {});
    }, SECRET_TIMEOUT_SECONDS * 1000);
    // After an app switch only the native expiry applies: on iOS, reading
    // another app's text would show a paste prompt.
    const unsubscribe = appLifecycle.subscribe(appState => {
      if (appState === 'background') {
        cancelClearing();
      }
    });
    cancelClearing = () => {
      clearTimeout(timer);
      unsubscribe();
      cancelClearing = () => {};
    };
  }

  return { copySecret };
}
