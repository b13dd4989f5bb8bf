const PENDING_LIMITS = { ios: 64, android: 50 };

/** `items` holds the permission, which outlives the app's process. */
export function createFakeNotifications({
  platform = 'ios',
  items = new Map(),
} = {}) {
  const pending = new Map();
  let pressListener = null;
  let unhandledPress = null;

  const notifications = {
    losesAlarmsOnForceStop: platform === 'android',
    faults: { deny: false },
    delivered: [],
    settingsOpenCount: 0,
    getPending: () =>
      [...pending.values()].sort((first, second) =>
        first.fireAt.localeCompare(second.fireAt),
      ),
    isPermitted: async () =>
      items.get('isGranted') === true && !notifications.faults.deny,
    async requestPermission() {
      await items.set('isGranted', true);
      return notifications.isPermitted();
    },
    async openSettings() {
      notifications.settingsOpenCount += 1;
    },
    listPending: async () => notifications.getPending(),
    async schedule(reminder) {
      if (Date.parse(reminder.fireAt) <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      if (
        !pending.has(reminder.notificationId) &&
        pending.size >= PENDING_LIMITS[platform]
      ) {
        throw new Error(
          `More than ${PENDING_LIMITS[platform]} pending notifications.`,
        );
      }
      pending.set(reminder.notificationId, { ...reminder });
    },
    async cancel(notificationId) {
      pending.delete(notificationId);
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (unhandledPress) {
        listener(unhandledPress.serviceId);
        unhandledPress = null;
      }
      return () => {
        pressListener = null;
      };
    },
    deliver(reminder) {
      pending.delete(reminder.notificationId);
      notifications.delivered.push(reminder);
    },
    deliverDue() {
      notifications
        .getPending()
        .filter(reminder => Date.parse(reminder.fireAt) <= Date.now())
        .forEach(notifications.deliver);
    },
    press(reminder) {
      if (pressListener) {
        pressListener(reminder.serviceId);
      } else {
        unhandledPress = reminder;
      }
    },
  };
  return notifications;
}
