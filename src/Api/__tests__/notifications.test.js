import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  notificationId: 'renewal.1',
  serviceId: 'service-1',
  fireAt: '2099-01-10T09:00:00.000Z',
  body: 'Pen & <Pixel> expires today',
};

let notifications;

async function scheduleReminder(reminder = REMINDER) {
  await notifications.schedule(reminder);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function emitEvent(register, type, notification) {
  return register.mock.lastCall[0]({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.openNotificationSettings = jest.fn();
  notifications = createNotifications();
});

describe('scheduling', () => {
  it('uses an inexact alarm at the fire time', async () => {
    expect((await scheduleReminder()).trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(REMINDER.fireAt),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('gives Android a channel, an icon and a press action', async () => {
    const { notification } = await scheduleReminder();

    expect(notification.android).toMatchObject({
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it('keeps markup in a name as text', async () => {
    expect((await scheduleReminder()).notification.body).toBe(
      Platform.OS === 'android'
        ? 'Pen &amp; &lt;Pixel&gt; expires today'
        : REMINDER.body,
    );
  });

  it.each([REMINDER, { ...REMINDER, serviceId: null }])(
    'lists the reminder of service $serviceId as planned',
    async reminder => {
      notifee.getTriggerNotifications.mockResolvedValue([
        await scheduleReminder(reminder),
      ]);

      expect(await notifications.listPending()).toEqual([reminder]);
    },
  );

  it('cancels the trigger and not a delivered notification', async () => {
    await notifications.cancel('renewal.1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('renewal.1');
    expect(notifee.cancelNotification).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps %s to %s', async (statusName, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[statusName],
    });

    expect(await notifications.isPermitted()).toBe(expected);
  });

  it('counts a blocked channel as denied', async () => {
    notifee.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.requestPermission()).toBe(false);
  });

  it('opens the settings of the platform', async () => {
    await notifications.openSettings();

    expect(
      Platform.OS === 'android'
        ? notifee.openNotificationSettings
        : Linking.openSettings,
    ).toHaveBeenCalled();
  });
});

describe('presses', () => {
  it('delivers a press that came before the subscription', async () => {
    const listener = jest.fn();
    await emitEvent(
      notifee.onBackgroundEvent,
      EventType.PRESS,
      (await scheduleReminder()).notification,
    );

    notifications.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledWith('service-1');
  });

  it('delivers once a press that arrives through every route', async () => {
    const listener = jest.fn();
    const { notification } = await scheduleReminder();
    notifee.getInitialNotification.mockResolvedValue({ notification });

    notifications.subscribeToPresses(listener);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS, notification);
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS, notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a delivery', async () => {
    const listener = jest.fn();
    notifications.subscribeToPresses(listener);

    await emitEvent(
      notifee.onForegroundEvent,
      EventType.DELIVERED,
      (await scheduleReminder()).notification,
    );

    expect(listener).not.toHaveBeenCalled();
  });
});
