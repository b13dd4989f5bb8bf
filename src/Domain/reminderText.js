import { formatDaysAhead, formatShortDate } from './dates';
import { describePrice } from './money';
import { getCancelByDate, isTrialEnd } from './renewal';

export const REFILL_BODY =
  'More renewals are coming up — open Renewkey to keep your reminders going.';

export function getRenewalBody(service, renewalDate, dayCount) {
  const when = formatDaysAhead(dayCount);
  const cancelByDate = getCancelByDate(service, renewalDate);
  const cancelBy = cancelByDate && `cancel by ${formatShortDate(cancelByDate)}`;
  const advice =
    service.renewalMode === 'auto'
      ? `${cancelBy ?? 'cancel before then'} if unwanted`
      : `renew it yourself${cancelBy ? `, or ${cancelBy}` : ''}`;
  if (isTrialEnd(service, renewalDate)) {
    const cost = service.price
      ? ` and will then cost ${describePrice(service)}`
      : '';
    return `${service.name} ends its trial ${when}${cost} — ${advice}.`;
  }
  const event =
    service.renewalMode === 'auto' ? 'renews automatically' : 'expires';
  return `${service.name} ${event} ${when} — ${advice}.`;
}

export function getKeyExpiryBody(service, secretRef, dayCount) {
  return `The ${service.name} key “${secretRef.label}” expires ${formatDaysAhead(dayCount)} — replace it before then.`;
}
