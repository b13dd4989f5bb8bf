// An entry holds the terms that applied until its `endDate`, oldest entry first.
import pick from 'lodash-es/pick';
import { hasSameCycle } from './cycle';
import { getLocalDate } from './dates';
import { getYearlyEquivalent } from './money';

const TERM_FIELDS = [
  'price',
  'currency',
  'cycle',
  'customMonths',
  'customDays',
];

function hasSameTerms(first, second) {
  return (
    first.price === second.price &&
    first.currency === second.currency &&
    hasSameCycle(first, second)
  );
}

/** The history that `editedService` has after replacing `service` on `today`. */
export function updatePriceHistory(service, editedService, today) {
  const history = service.priceHistory ?? [];
  const lastEntry = history[history.length - 1];
  if (lastEntry?.endDate === today) {
    return hasSameTerms(lastEntry, editedService)
      ? history.slice(0, -1)
      : history;
  }
  const isCorrection =
    service.price === null || getLocalDate(service.createdAt) === today;
  return isCorrection || hasSameTerms(service, editedService)
    ? history
    : [...history, { ...pick(service, TERM_FIELDS), endDate: today }];
}

/** The amount, in `service.currency`, of the charge on `date`. */
export function getPriceOnDate(service, date) {
  const entry = service.priceHistory?.find(({ endDate }) => date < endDate);
  const isComparable =
    entry &&
    entry.currency === service.currency &&
    hasSameCycle(entry, service);
  return isComparable ? entry.price : service.price;
}

/** Newest first. `yearlyDifference` is null where the terms cannot be compared. */
export function getPriceChanges(service) {
  const history = service.priceHistory ?? [];
  return history
    .map((oldTerms, index) => {
      const newTerms = history[index + 1] ?? service;
      const isComparable =
        newTerms.price !== null && newTerms.currency === oldTerms.currency;
      return {
        date: oldTerms.endDate,
        oldTerms,
        newTerms,
        yearlyDifference: isComparable
          ? getYearlyEquivalent(newTerms) - getYearlyEquivalent(oldTerms)
          : null,
      };
    })
    .reverse();
}
