import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import { UPCOMING_WINDOW_DAYS } from '../Constants/limits';
import { memoizeByReference } from '../Utils/memoize';
import { getCatalogSearchText } from './catalog';
import { addDays } from './dates';
import { getMonthlyEquivalent } from './money';
import { isLive } from './records';
import { getNextRenewalDate } from './renewal';
import { normalizeText } from './search';

export const DEFAULT_LIST_OPTIONS = {
  sortOrder: 'name',
  category: null,
  status: null,
};

const AFTER_EVERY_DATE = '9999';

const showAsCancelled = memoizeByReference(tombstone => ({
  ...tombstone,
  status: 'cancelled',
}));

/** A deleted service with a live key or account shows as cancelled, so its secrets stay reachable. */
export function getVisibleService(service, credentialsByServiceId) {
  if (isLive(service)) {
    return service;
  }
  return service && credentialsByServiceId[service.id]
    ? showAsCancelled(service)
    : null;
}

/**
 * Returns `{ [serviceId]: { keys, accounts } }` for the live records. A password
 * whose account is gone is listed as a key, so it stays reachable.
 */
export function groupCredentials(secretRefs, accounts) {
  const groups = {};
  const getGroup = ({ serviceId }) =>
    (groups[serviceId] ??= { keys: [], accounts: [] });
  const passwordRefIds = new Set();
  for (const account of accounts.filter(isLive)) {
    getGroup(account).accounts.push(account);
    passwordRefIds.add(account.passwordRefId);
  }
  for (const secretRef of secretRefs.filter(isLive)) {
    if (!passwordRefIds.has(secretRef.id)) {
      getGroup(secretRef).keys.push(secretRef);
    }
  }
  return groups;
}

/** Returns `{ service, sortKey, searchText }`, the same object for the same `service`. */
const getServiceEntry = memoizeByReference(service => {
  const sortKey = normalizeText(service.name);
  return {
    service,
    sortKey,
    searchText: `${sortKey} ${getCatalogSearchText(service.catalogId)}`,
  };
});

export function getEntriesByName(services) {
  return sortBy(services.map(getServiceEntry), 'sortKey');
}

/** Reorders A–Z `entries`. Prices are compared within each of `currencies` only. */
export function sortEntries(entries, sortOrder, { today, currencies }) {
  switch (sortOrder) {
    case 'price':
      return sortBy(entries, [
        ({ service }) => service.price === null,
        ({ service }) =>
          currencies.includes(service.currency)
            ? currencies.indexOf(service.currency)
            : currencies.length,
        ({ service }) => service.currency,
        ({ service }) => -getMonthlyEquivalent(service),
      ]);
    case 'renewal':
      return sortBy(
        entries,
        ({ service }) =>
          (service.status === 'active' && getNextRenewalDate(service, today)) ||
          AFTER_EVERY_DATE,
      );
    default:
      return entries;
  }
}

/** A null `category` or `status` matches all. */
export function filterEntries(entries, { category, status }) {
  return entries.filter(
    ({ service }) =>
      (category === null || service.category === category) &&
      (status === null || service.status === status),
  );
}

/** Returns `[{ service, date }]` by date: overdue plans, then the next 30 days. */
export function getUpcomingRenewals(services, today) {
  const lastDate = addDays(today, UPCOMING_WINDOW_DAYS);
  const renewals = services
    .filter(service => service.status === 'active')
    .map(service => ({ service, date: getNextRenewalDate(service, today) }))
    .filter(({ date }) => date !== null && date <= lastDate);
  const renewalsByDate = groupBy(renewals, 'date');
  return Object.keys(renewalsByDate)
    .sort()
    .flatMap(date => renewalsByDate[date]);
}

/** The payment methods in use, the most used first. */
export function getPaymentMethods(services) {
  const groups = groupBy(
    services.filter(service => service.paymentMethod),
    'paymentMethod',
  );
  return sortBy(Object.keys(groups), name => -groups[name].length);
}
