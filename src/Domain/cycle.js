import { formatCount } from '../Utils/text';

const CYCLE_LENGTHS = {
  weekly: { days: 7 },
  monthly: { months: 1 },
  quarterly: { months: 3 },
  yearly: { months: 12 },
};

/** Returns either `{ days }` or `{ months }`. */
export function getCycleLength({ cycle, customDays, customMonths }) {
  if (cycle !== 'custom') {
    return CYCLE_LENGTHS[cycle];
  }
  return customDays ? { days: customDays } : { months: customMonths };
}

export function hasSameCycle(first, second) {
  const firstLength = getCycleLength(first);
  const secondLength = getCycleLength(second);
  return (
    firstLength.days === secondLength.days &&
    firstLength.months === secondLength.months
  );
}

/** "yearly" or "every 30 days". */
export function describeCycle(service) {
  if (service.cycle !== 'custom') {
    return service.cycle;
  }
  const { days, months } = getCycleLength(service);
  return `every ${days ? formatCount(days, 'day') : formatCount(months, 'month')}`;
}
