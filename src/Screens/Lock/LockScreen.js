import React from 'react';
import { Platform } from 'react-native';
import BrandPage from '../../Components/BrandPage';
import Button from '../../Components/Button';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useUnlock } from '../../Hooks/useLock';

const PASSCODE_PATH =
  Platform.OS === 'android' ? 'Security › Screen lock' : 'Face ID & Passcode';

const PROBLEM_MESSAGES = {
  cancelled: 'Still locked. Try again when you’re ready.',
  failed: 'Couldn’t confirm it’s you. Try again.',
  noPasscode: `Your keys need a device passcode. Set one in Settings › ${PASSCODE_PATH}, then try again.`,
};

function LockScreen() {
  const { status, unlock } = useUnlock();
  const problemMessage = PROBLEM_MESSAGES[status];
  useAnnouncement(problemMessage);
  return (
    <BrandPage
      message={problemMessage ?? 'Your subscriptions and keys are locked.'}
    >
      <Button
        variant="onHeader"
        icon="fingerprint"
        title={problemMessage ? 'Try again' : 'Unlock'}
        isBusy={status === 'pending'}
        onPress={unlock}
      />
    </BrandPage>
  );
}

export default LockScreen;
