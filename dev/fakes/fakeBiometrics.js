/** Like the real prompt, it moves the app to `promptAppState` and back. */
export function createFakeBiometrics(
  appLifecycle,
  promptAppState = 'inactive',
) {
  const biometrics = {
    faults: { fail: false, cancel: false, noPasscode: false },
    promptCount: 0,
    async authenticate() {
      const { fail, cancel, noPasscode } = biometrics.faults;
      if (noPasscode) {
        return 'noPasscode';
      }
      if (appLifecycle.getState() === 'background') {
        return 'cancelled';
      }
      biometrics.promptCount += 1;
      appLifecycle.setState(promptAppState);
      await Promise.resolve();
      appLifecycle.setState('active');
      if (cancel) {
        return 'cancelled';
      }
      return fail ? 'failed' : 'success';
    },
  };
  return biometrics;
}
