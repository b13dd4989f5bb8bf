import upperFirst from 'lodash-es/upperFirst';
import { formatCount, joinParts } from '../Utils/text';
import { countDaysBetween, formatDaysAhead, formatShortDate } from './dates';
import { isTrialEnd } from './renewal';

export function describeRenewalMode({ renewalMode }) {
  return renewalMode === 'auto' ? 'Automatic' : 'Renew by hand';
}

/** "Overdue by 2 days", "In 3 days · Jan 13" or "Trial ends in 3 days". */
export function describeRenewalDate(service, date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) {
    return `Overdue by ${formatCount(-dayCount, 'day')}`;
  }
  return isTrialEnd(service, date)
    ? `Trial ends ${formatDaysAhead(dayCount)}`
    : joinParts([upperFirst(formatDaysAhead(dayCount)), formatShortDate(date)]);
}
