import { UPCOMING_WINDOW_DAYS } from '../Constants/limits';
import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDaysAhead,
} from './dates';

/** True once the key has expired or expires within 30 days. */
export function isExpiryNear({ expiryDate }, today) {
  return (
    Boolean(expiryDate) && expiryDate <= addDays(today, UPCOMING_WINDOW_DAYS)
  );
}

/** Returns `{ text, tone }` for a key that has an expiry date. */
export function describeExpiry(secretRef, today) {
  const dayCount = countDaysBetween(today, secretRef.expiryDate);
  if (dayCount < 0) {
    return { text: 'Expired', tone: 'error' };
  }
  return isExpiryNear(secretRef, today)
    ? { text: `Expires ${formatDaysAhead(dayCount)}`, tone: 'warning' }
    : { text: `Expires ${formatDate(secretRef.expiryDate)}`, tone: 'neutral' };
}
