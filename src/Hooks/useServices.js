import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { filterByQuery } from '../Domain/search';
import {
  DEFAULT_LIST_OPTIONS,
  filterEntries,
  sortEntries,
} from '../Domain/serviceList';
import * as records from '../Redux/selectors/records';
import { useToday } from './useToday';

export function useHasServices() {
  return useSelector(state => records.selectServices(state).length > 0);
}

export function useServicesByName() {
  return useSelector(records.selectServicesByName);
}

export function useMonthlyTotals() {
  return useSelector(records.selectMonthlyTotals);
}

export function useCurrencies() {
  return useSelector(records.selectCurrencies, shallowEqual);
}

export function useUpcomingRenewals() {
  return useSelector(records.selectUpcomingRenewals);
}

export function usePaymentMethods() {
  return useSelector(records.selectPaymentMethods);
}

/** The service entries that match `query` and the filters of `listOptions`, in its order. */
export function useServiceEntries(
  query,
  { sortOrder, category, status } = DEFAULT_LIST_OPTIONS,
) {
  const entries = useSelector(records.selectServiceEntries);
  const currencies = useCurrencies();
  const today = useToday();
  const orderedEntries = useMemo(
    () =>
      sortEntries(filterEntries(entries, { category, status }), sortOrder, {
        today,
        currencies,
      }),
    [entries, category, status, sortOrder, today, currencies],
  );
  return useMemo(
    () => filterByQuery(orderedEntries, query),
    [orderedEntries, query],
  );
}

export function useCredentialCounts(serviceId) {
  return useSelector(state => {
    const { keys, accounts } = records.selectCredentials(state, serviceId);
    return { keyCount: keys.length, accountCount: accounts.length };
  }, shallowEqual);
}
