import isEqual from 'lodash-es/isEqual';
import { MAX_REMINDER_COUNT, planReminders } from './reminders';

// A due reminder older than this lost its alarm and will never be delivered.
const MAX_DELIVERY_DELAY = 24 * 60 * 60 * 1000;

function containsReminder(reminders, reminder) {
  return reminders.some(
    other =>
      other.notificationId === reminder.notificationId &&
      isEqual(other, reminder),
  );
}

/** True if today's records would have planned the `due` reminder just before its time. */
function isStillValid(due, { services, secretRefs, settings }) {
  const plan = planReminders({
    services: services.filter(service => service.id === due.serviceId),
    secretRefs,
    settings,
    now: new Date(Date.parse(due.fireAt) - 1),
  });
  return containsReminder(plan, due);
}

/**
 * Returns the `plan` for `input`, and the `idsToCancel` and `remindersToSchedule` that turn
 * `pending` into it. Android delivers up to an hour late, so a due reminder that is still valid stays.
 */
export function getReminderChanges(pending, input) {
  const isAwaitingDelivery = ({ fireAt }) => {
    const delay = input.now.getTime() - Date.parse(fireAt);
    return delay >= 0 && delay < MAX_DELIVERY_DELAY;
  };
  const keptDue = pending.filter(
    reminder => isAwaitingDelivery(reminder) && isStillValid(reminder, input),
  );
  const plan = planReminders({
    ...input,
    maxCount: MAX_REMINDER_COUNT - keptDue.length,
  });
  return {
    plan,
    idsToCancel: pending
      .filter(
        reminder =>
          !keptDue.includes(reminder) && !containsReminder(plan, reminder),
      )
      .map(reminder => reminder.notificationId),
    remindersToSchedule: plan.filter(
      reminder => !containsReminder(pending, reminder),
    ),
  };
}
