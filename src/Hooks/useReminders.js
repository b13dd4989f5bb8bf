import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatDate, formatHour } from '../Domain/dates';
import { getNextReminderDate } from '../Domain/reminders';
import { getNextRenewalDate } from '../Domain/renewal';
import { selectService } from '../Redux/selectors/records';
import { reminderPressHandled } from '../Redux/slices/remindersSlice';
import { enableNotifications } from '../Redux/thunks/reminders';
import { useIsLocked } from './useLock';
import { useRunAction } from './useRunAction';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

export function useNotificationPermission() {
  const runAction = useRunAction();
  const { settings, changeSettings } = useSettings();
  const { isPermitted, isNeeded, hasFailed } = useSelector(
    state => state.reminders,
  );
  const isUnseen = settings.notificationPrompt === 'unseen';
  return {
    shouldAsk: isPermitted === false && isNeeded && isUnseen,
    isOff: isPermitted === false && (isNeeded || !isUnseen),
    hasFailed,
    enable: () => runAction(enableNotifications()),
    postpone: () => changeSettings({ notificationPrompt: 'postponed' }),
  };
}

/** When the next renewal reminder of `service` fires, or why there is none. */
export function useReminderDescription(service) {
  const { settings } = useSettings();
  const { isOff } = useNotificationPermission();
  const today = useToday();
  const renewalDate = getNextRenewalDate(service, today);
  if (service.status === 'cancelled') {
    return 'None, because this plan is cancelled';
  }
  if (renewalDate === null) {
    return 'None until you set a renewal date';
  }
  const fireDate = getNextReminderDate(service, settings, new Date());
  if (fireDate === null) {
    return renewalDate < today
      ? 'None until you mark it renewed'
      : 'None, because its time has passed';
  }
  return isOff
    ? 'None, because notifications are off'
    : `${formatDate(fireDate)} at ${formatHour(settings.reminderHour)}`;
}

/** After the unlock, calls `onPress(serviceId)` for a tapped reminder; null if its card is gone. */
export function useReminderPress(isReady, onPress) {
  const dispatch = useDispatch();
  const isLocked = useIsLocked();
  const press = useSelector(state => state.reminders.press);
  const serviceId = useSelector(
    state => (press && selectService(state, press.serviceId)?.id) ?? null,
  );
  useEffect(() => {
    if (press && isReady && !isLocked) {
      dispatch(reminderPressHandled());
      onPress(serviceId);
    }
  }, [dispatch, press, serviceId, isReady, isLocked, onPress]);
}
