import { getCycleLength } from './cycle';
import {
  addDays,
  getDateFromDayNumber,
  getDateInMonth,
  getDayNumber,
  getDayOfMonth,
  getMonthIndex,
} from './dates';

/** Nothing is charged before a trial ends. */
function getStoredRenewalDate({ nextRenewal, trialEndDate }) {
  const isTrialLater =
    trialEndDate && (!nextRenewal || trialEndDate > nextRenewal);
  return isTrialLater ? trialEndDate : (nextRenewal ?? null);
}

// A schedule numbers the renewals from `originDate`, which has index 0.
// `getIndex(date)` is the index of the first renewal on or after `date`.
function createDaySchedule(originDate, dayCount) {
  const origin = getDayNumber(originDate);
  return {
    getDate: index => getDateFromDayNumber(origin + index * dayCount),
    getIndex: date => Math.ceil((getDayNumber(date) - origin) / dayCount),
  };
}

function createMonthSchedule(originDate, monthCount, anchorDay) {
  const origin = getMonthIndex(originDate);
  // A date reached on a cycle of days has no relation to the anchor day.
  const isAnchored = getDateInMonth(origin, anchorDay) === originDate;
  const dayOfMonth = isAnchored ? anchorDay : getDayOfMonth(originDate);
  const getDate = index =>
    getDateInMonth(origin + index * monthCount, dayOfMonth);
  return {
    getDate,
    getIndex: date => {
      const index = Math.ceil((getMonthIndex(date) - origin) / monthCount);
      return getDate(index) < date ? index + 1 : index;
    },
  };
}

function createSchedule(service, originDate) {
  const { days, months } = getCycleLength(service);
  return days
    ? createDaySchedule(originDate, days)
    : createMonthSchedule(originDate, months, service.renewalAnchorDay);
}

/** Only an active auto plan rolls forward. A renewal on `today` has not passed. */
export function getNextRenewalDate(service, today) {
  const storedDate = getStoredRenewalDate(service);
  if (
    storedDate === null ||
    storedDate >= today ||
    service.renewalMode === 'manual' ||
    service.status === 'cancelled'
  ) {
    return storedDate;
  }
  const schedule = createSchedule(service, storedDate);
  return schedule.getDate(schedule.getIndex(today));
}

/** The date one cycle after the stored renewal date. */
export function getFollowingRenewalDate(service) {
  return createSchedule(service, getStoredRenewalDate(service)).getDate(1);
}

/** The earliest charge that the service's current schedule is known to have. */
export function getFirstChargeDate(service) {
  return service.firstChargeDate ?? getStoredRenewalDate(service);
}

/** The dates from `startDate` to `endDate`, inclusive, on which `service` is charged. */
export function getChargeDates(
  service,
  startDate,
  endDate,
  maxCount = Infinity,
) {
  const storedDate = getStoredRenewalDate(service);
  if (storedDate === null || service.status === 'cancelled') {
    return [];
  }
  const schedule = createSchedule(service, storedDate);
  const firstChargeDate = getFirstChargeDate(service);
  const dates = [];
  let index = schedule.getIndex(
    firstChargeDate > startDate ? firstChargeDate : startDate,
  );
  let date = schedule.getDate(index);
  while (date <= endDate && dates.length < maxCount) {
    dates.push(date);
    index += 1;
    date = schedule.getDate(index);
  }
  return dates;
}

export function isTrialEnd(service, renewalDate) {
  return renewalDate !== null && service.trialEndDate === renewalDate;
}

/** The last day to cancel before `renewalDate`, or null with no notice period. */
export function getCancelByDate(service, renewalDate) {
  return service.cancellationNoticeDays && renewalDate
    ? addDays(renewalDate, -service.cancellationNoticeDays)
    : null;
}
