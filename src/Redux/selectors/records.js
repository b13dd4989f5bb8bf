import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getMonthlyTotals } from '../../Domain/money';
import { isLive } from '../../Domain/records';
import {
  getEntriesByName,
  getPaymentMethods,
  getUpcomingRenewals,
  getVisibleService,
  groupCredentials,
} from '../../Domain/serviceList';
import { selectToday } from './session';

const NO_CREDENTIALS = { keys: [], accounts: [] };

// These three maps include tombstones.
export const selectServicesById = state => state.data.services;
export const selectSecretRefsById = state => state.data.secretRefs;
export const selectAccountsById = state => state.data.accounts;

export const selectCredentialsByServiceId = createSelector(
  [selectSecretRefsById, selectAccountsById],
  (secretRefs, accounts) =>
    groupCredentials(Object.values(secretRefs), Object.values(accounts)),
);

/** Returns `{ keys, accounts }`. */
export const selectCredentials = (state, serviceId) =>
  selectCredentialsByServiceId(state)[serviceId] ?? NO_CREDENTIALS;

/** The service as the user sees it, or null. */
export const selectService = (state, serviceId) =>
  getVisibleService(
    selectServicesById(state)[serviceId],
    selectCredentialsByServiceId(state),
  );

const hasSameItems = (first, second) =>
  first.length === second.length &&
  first.every((item, index) => item === second[index]);

/** Every visible service, in no particular order. */
export const selectServices = createSelector(
  [selectServicesById, selectCredentialsByServiceId],
  (services, credentials) =>
    Object.values(services)
      .map(service => getVisibleService(service, credentials))
      .filter(Boolean),
  // Editing a key then leaves everything derived from the services cached.
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: hasSameItems },
  },
);

export const selectLiveSecretRef = (state, id) => {
  const secretRef = selectSecretRefsById(state)[id];
  return isLive(secretRef) ? secretRef : null;
};

/** `[{ service, sortKey, searchText }]`, A–Z. */
export const selectServiceEntries = createSelector(
  [selectServices],
  getEntriesByName,
);

export const selectServicesByName = createSelector(
  [selectServiceEntries],
  entries => entries.map(entry => entry.service),
);

export const selectMonthlyTotals = createSelector(
  [selectServices],
  getMonthlyTotals,
);

export const selectUpcomingRenewals = createSelector(
  [selectServicesByName, selectToday],
  getUpcomingRenewals,
);

export const selectPaymentMethods = createSelector(
  [selectServices],
  getPaymentMethods,
);

export const selectCredentialCount = createSelector(
  [selectCredentialsByServiceId],
  groups =>
    Object.values(groups).reduce(
      (count, { keys, accounts }) => count + keys.length + accounts.length,
      0,
    ),
);

/** The currencies of the active, priced services, the most used first. */
export const selectCurrencies = createSelector([selectMonthlyTotals], totals =>
  totals.map(total => total.currency),
);
