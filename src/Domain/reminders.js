import { addDays, getLocalTimestamp, getToday } from './dates';
import { isLive } from './records';
import { getKeyExpiryBody, getRenewalBody, REFILL_BODY } from './reminderText';
import { getChargeDates, getNextRenewalDate } from './renewal';

// Android's limit on pending notifications; iOS allows 64.
export const MAX_REMINDER_COUNT = 50;
const REFILL_NOTIFICATION_ID = 'refill';

const LAST_DATE = '2999-12-31';

// A candidate is `{ fireDate, eventDate, leadDays, service, secretRef }`; only an expiry has a secretRef.
function createCandidate(service, secretRef, eventDate, leadDays) {
  return {
    fireDate: addDays(eventDate, -leadDays),
    eventDate,
    leadDays,
    service,
    secretRef,
  };
}

/** The earliest renewal reminder of `service` that fires on `firstFireDate` or later, or null. */
function findRenewalCandidate(service, firstFireDate, { settings, today }) {
  const nextRenewal = getNextRenewalDate(service, today);
  if (nextRenewal === null) {
    return null;
  }
  const leadDays =
    (service.reminderDays ?? settings.defaultReminderDays) +
    (service.cancellationNoticeDays ?? 0);
  const earliestDate = addDays(firstFireDate, leadDays);
  if (nextRenewal >= earliestDate) {
    return createCandidate(service, null, nextRenewal, leadDays);
  }
  const [laterDate] =
    service.renewalMode === 'auto'
      ? getChargeDates(service, earliestDate, LAST_DATE, 1)
      : [];
  return laterDate ? createCandidate(service, null, laterDate, leadDays) : null;
}

function getSourceId({ service, secretRef }) {
  return (secretRef ?? service).id;
}

// Ties go by id, so that the plan does not depend on the order of the records.
function isBefore(first, second) {
  return first.fireDate === second.fireDate
    ? getSourceId(first) < getSourceId(second)
    : first.fireDate < second.fireDate;
}

/** Inserts `candidate` into the sorted `queue`, which keeps the earliest `maxLength`. */
function enqueueCandidate(queue, candidate, maxLength) {
  if (candidate === null) {
    return;
  }
  let index = queue.length;
  while (index > 0 && isBefore(candidate, queue[index - 1])) {
    index -= 1;
  }
  if (index < maxLength) {
    queue.splice(index, 0, candidate);
    queue.length = Math.min(queue.length, maxLength);
  }
}

function getEarliestCandidates({ services, secretRefs, settings, now }, count) {
  const today = getToday(now);
  const hasHourPassed =
    getLocalTimestamp(today, settings.reminderHour) <= now.toISOString();
  const firstFireDate = hasHourPassed ? addDays(today, 1) : today;
  const context = { settings, today };
  const activeServices = new Map();
  const queue = [];
  for (const service of services) {
    if (isLive(service) && service.status === 'active') {
      activeServices.set(service.id, service);
      enqueueCandidate(
        queue,
        findRenewalCandidate(service, firstFireDate, context),
        count,
      );
    }
  }
  const firstExpiryDate = addDays(firstFireDate, settings.defaultReminderDays);
  for (const secretRef of secretRefs) {
    const { expiryDate, serviceId } = secretRef;
    if (
      expiryDate &&
      expiryDate >= firstExpiryDate &&
      isLive(secretRef) &&
      activeServices.has(serviceId)
    ) {
      const service = activeServices.get(serviceId);
      enqueueCandidate(
        queue,
        createCandidate(
          service,
          secretRef,
          expiryDate,
          settings.defaultReminderDays,
        ),
        count,
      );
    }
  }
  // A plan's next cycle always sorts after the current one, so this loop reaches it.
  for (let index = 0; index < queue.length; index += 1) {
    const { service, secretRef, fireDate } = queue[index];
    if (secretRef === null) {
      enqueueCandidate(
        queue,
        findRenewalCandidate(service, addDays(fireDate, 1), context),
        count,
      );
    }
  }
  return queue;
}

function createReminder(
  { fireDate, eventDate, leadDays, service, secretRef },
  reminderHour,
) {
  return {
    notificationId: secretRef
      ? `expiry.${secretRef.id}.${eventDate}`
      : `renewal.${service.id}.${eventDate}`,
    serviceId: service.id,
    fireAt: getLocalTimestamp(fireDate, reminderHour),
    body: secretRef
      ? getKeyExpiryBody(service, secretRef, leadDays)
      : getRenewalBody(service, eventDate, leadDays),
  };
}

/**
 * Returns the earliest `maxCount` reminders after `now`, as
 * `[{ notificationId, serviceId, fireAt, body }]`. If more remain, the last
 * one asks the user to open the app, and its `serviceId` is null.
 */
export function planReminders({
  services,
  secretRefs = [],
  settings,
  now,
  maxCount = MAX_REMINDER_COUNT,
}) {
  const candidates = getEarliestCandidates(
    { services, secretRefs, settings, now },
    maxCount + 1,
  );
  const reminders = candidates
    .slice(0, maxCount)
    .map(candidate => createReminder(candidate, settings.reminderHour));
  if (candidates.length > maxCount && maxCount > 0) {
    const { fireAt } = reminders.pop();
    reminders.push({
      notificationId: REFILL_NOTIFICATION_ID,
      serviceId: null,
      fireAt,
      body: REFILL_BODY,
    });
  }
  return reminders;
}

/** The date of the next renewal reminder of `service`, or null. */
export function getNextReminderDate(service, settings, now) {
  return (
    getEarliestCandidates(
      { services: [service], secretRefs: [], settings, now },
      1,
    )[0]?.fireDate ?? null
  );
}
