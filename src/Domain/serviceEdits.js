import { hasSameCycle } from './cycle';
import { getDayOfMonth } from './dates';
import { updatePriceHistory } from './priceHistory';
import { updateRecord } from './records';
import {
  getFirstChargeDate,
  getFollowingRenewalDate,
  getNextRenewalDate,
} from './renewal';

export const SERVICE_FIELD_GROUPS = [
  ['price', 'currency', 'cycle', 'customMonths', 'customDays'],
  ['nextRenewal', 'trialEndDate'],
];

/** Applies a user's `changes`, storing the renewal date that the user saw on `today`. */
export function editService(service, changes, today) {
  const shownDate = getNextRenewalDate(service, today);
  const edited = updateRecord(service, { nextRenewal: shownDate, ...changes });
  const isNewDate = edited.nextRenewal !== shownDate;
  const isNewTrial =
    edited.trialEndDate !== null &&
    edited.trialEndDate !== service.trialEndDate;
  const isSameSchedule =
    !isNewDate &&
    !isNewTrial &&
    hasSameCycle(service, edited) &&
    service.currency === edited.currency &&
    service.status === edited.status;
  return {
    ...edited,
    renewalAnchorDay: isNewDate
      ? edited.nextRenewal && getDayOfMonth(edited.nextRenewal)
      : service.renewalAnchorDay,
    // Keeps the charges that have passed in the calendar.
    firstChargeDate: isSameSchedule ? getFirstChargeDate(service) : null,
    priceHistory: updatePriceHistory(service, edited, today),
  };
}

export function advanceOneCycle(service) {
  const firstChargeDate = getFirstChargeDate(service);
  return updateRecord(service, {
    nextRenewal: getFollowingRenewalDate(service),
    renewalAnchorDay:
      service.renewalAnchorDay ?? getDayOfMonth(firstChargeDate),
    firstChargeDate,
  });
}
