import { AppState } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';

const authenticator = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

// Prompt errors are localized text without a stable code. With device
// credentials allowed, `available` is true whenever a passcode is set.
async function getFailureResult() {
  try {
    const { available } = await authenticator.isSensorAvailable();
    return available ? 'failed' : 'noPasscode';
  } catch {
    return 'failed';
  }
}

/**
 * Biometric authentication with the device passcode as fallback.
 *
 * - `authenticate(promptMessage)` resolves with 'success', 'cancelled', 'failed'
 *   or 'noPasscode', and never rejects. In the background it resolves with
 *   'cancelled' and shows no prompt. The prompt itself makes the app 'inactive'
 *   on iOS and can make it 'background' on Android.
 */
export const biometrics = {
  async authenticate(promptMessage) {
    // Android never invokes the callback of a prompt from a stopped activity.
    if (AppState.currentState === 'background') {
      return 'cancelled';
    }
    try {
      const { success } = await authenticator.simplePrompt({ promptMessage });
      return success ? 'success' : 'cancelled';
    } catch {
      return getFailureResult();
    }
  },
};
