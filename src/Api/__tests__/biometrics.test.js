import { AppState, NativeModules } from 'react-native';

// The library reads its native module at import time.
const nativeModule = { simplePrompt: jest.fn(), isSensorAvailable: jest.fn() };
NativeModules.ReactNativeBiometrics = nativeModule;
const { biometrics } = require('../biometrics');

beforeEach(() => {
  AppState.currentState = 'active';
  nativeModule.simplePrompt.mockReset().mockResolvedValue({ success: true });
  nativeModule.isSensorAvailable.mockReset();
});

describe('biometrics.authenticate', () => {
  it('prompts once with the message and the passcode fallback', async () => {
    await biometrics.authenticate('Unlock Renewkey');

    expect(nativeModule.simplePrompt.mock.calls).toEqual([
      [
        {
          promptMessage: 'Unlock Renewkey',
          allowDeviceCredentials: true,
          cancelButtonText: 'Cancel',
          fallbackPromptMessage: 'Use Passcode',
        },
      ],
    ]);
  });

  it('resolves with success when the user authenticates', async () => {
    await expect(biometrics.authenticate('Unlock')).resolves.toBe('success');
  });

  it('resolves with cancelled when the user cancels', async () => {
    nativeModule.simplePrompt.mockResolvedValue({ success: false });

    await expect(biometrics.authenticate('Unlock')).resolves.toBe('cancelled');
  });

  it('resolves with cancelled and no prompt in the background', async () => {
    AppState.currentState = 'background';

    await expect(biometrics.authenticate('Unlock')).resolves.toBe('cancelled');
    expect(nativeModule.simplePrompt).not.toHaveBeenCalled();
  });

  describe('when the prompt rejects', () => {
    beforeEach(() => {
      nativeModule.simplePrompt.mockRejectedValue(new Error('localized text'));
    });

    it.each([
      ['failed', true],
      ['noPasscode', false],
    ])('resolves with %s if available is %s', async (expected, available) => {
      nativeModule.isSensorAvailable.mockResolvedValue({ available });

      await expect(biometrics.authenticate('Unlock')).resolves.toBe(expected);
    });

    it('includes the passcode in the availability check', async () => {
      await biometrics.authenticate('Unlock');

      expect(nativeModule.isSensorAvailable).toHaveBeenCalledWith({
        allowDeviceCredentials: true,
      });
    });

    it('resolves with failed if the availability check rejects', async () => {
      nativeModule.isSensorAvailable.mockRejectedValue(new Error('failure'));

      await expect(biometrics.authenticate('Unlock')).resolves.toBe('failed');
    });
  });
});
