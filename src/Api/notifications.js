import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash-es/escape';
import isEqual from 'lodash-es/isEqual';
import { Linking, Platform } from 'react-native';

const CHANNEL = {
  id: 'reminders',
  name: 'Renewal reminders',
  importance: AndroidImportance.DEFAULT,
};

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

// Android renders a body as HTML, and a service name is the user's text.
function formatBody(body) {
  return Platform.OS === 'android' ? escape(body) : body;
}

// The data holds the reminder exactly as it was planned.
function getReminder({ id, data }) {
  return {
    notificationId: id,
    serviceId: data.serviceId || null,
    fireAt: data.fireAt,
    body: data.body,
  };
}

/**
 * Local notifications. A reminder is `{ notificationId, serviceId, fireAt, body }`.
 *
 * - `isPermitted()` and `requestPermission()` resolve with a boolean.
 * - `openSettings()` opens this app's notification settings.
 * - `listPending()` resolves with the reminders not yet delivered.
 * - `losesAlarmsOnForceStop` is true where a force stop cancels the alarms of
 *   reminders that `listPending` still lists.
 * - `schedule(reminder)` replaces one with the same id, and rejects when `fireAt` is not in the future.
 * - `cancel(notificationId)` leaves a delivered notification in place.
 * - `subscribeToPresses(listener)` calls `listener(serviceId)`, also for a press that
 *   came before it, and returns the unsubscribe function.
 *
 * Call this once, at start-up: Notifee needs its background handler before any event.
 */
export function createNotifications() {
  let pressListener = null;
  let unhandledPress = null;
  let lastPress = null;

  function handlePress(notification) {
    // One press can arrive through several of the three routes below.
    const reminder = notification && getReminder(notification);
    if (!reminder || isEqual(reminder, lastPress)) {
      return;
    }
    lastPress = reminder;
    if (pressListener) {
      pressListener(reminder.serviceId);
    } else {
      unhandledPress = reminder;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    losesAlarmsOnForceStop: Platform.OS === 'android',
    isPermitted: async () =>
      isAuthorized(await notifee.getNotificationSettings()) &&
      !(await notifee.isChannelBlocked(CHANNEL.id)),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()) &&
      !(await notifee.isChannelBlocked(CHANNEL.id)),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    listPending: async () =>
      (await notifee.getTriggerNotifications()).map(({ notification }) =>
        getReminder(notification),
      ),
    cancel: notificationId => notifee.cancelTriggerNotification(notificationId),

    async schedule({ notificationId, serviceId, fireAt, body }) {
      await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(
        {
          id: notificationId,
          title: 'Renewkey',
          body: formatBody(body),
          data: { serviceId: serviceId ?? '', fireAt, body },
          android: {
            channelId: CHANNEL.id,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
            style: { type: AndroidStyle.BIGTEXT, text: formatBody(body) },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(fireAt),
          // An exact alarm needs a permission that Android 14 denies by default.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      if (unhandledPress) {
        listener(unhandledPress.serviceId);
        unhandledPress = null;
      }
      // Android needs an activity for this. Without an answer, the app opens on Home.
      notifee.getInitialNotification().then(
        initial => handlePress(initial?.notification),
        () => {},
      );
      return () => {
        pressListener = null;
      };
    },
  };
}
