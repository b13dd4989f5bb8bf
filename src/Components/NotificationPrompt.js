import React from 'react';
import { useIsLocked } from '../Hooks/useLock';
import { useQueuedModal } from '../Hooks/useModal';
import { useNotificationPermission } from '../Hooks/useReminders';
import ConfirmDialog from './ConfirmDialog';

/** Says why the permission is needed, once, when the first reminder is planned. */
function NotificationPrompt() {
  const { shouldAsk, enable, postpone } = useNotificationPermission();
  const isLocked = useIsLocked();
  const isOpen = useQueuedModal(shouldAsk && !isLocked);
  if (!isOpen) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Get renewal reminders?"
      message="Renewkey needs to send notifications to warn you before a plan renews or a key expires."
      confirmTitle="Continue"
      cancelTitle="Not now"
      onConfirm={enable}
      onCancel={postpone}
    />
  );
}

export default NotificationPrompt;
