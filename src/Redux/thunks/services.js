import { getBaseRecord, getChangedFields } from '../../Domain/formEdits';
import { createTombstone, isLive, updateRecord } from '../../Domain/records';
import { getNextRenewalDate } from '../../Domain/renewal';
import {
  advanceOneCycle,
  editService,
  SERVICE_FIELD_GROUPS,
} from '../../Domain/serviceEdits';
import { UserError } from '../../Utils/errors';
import { selectService } from '../selectors/records';
import { selectToday } from '../selectors/session';
import { recordsSaved } from '../slices/recordsSlice';
import { runTransaction } from '../transaction';
import { assertCapacity } from './guards';

/**
 * `original` is the service as the form opened with it, or a new one from
 * `createService`, with its `nextRenewal` as shown. `fields` are the form's values.
 */
export function saveService(original, fields) {
  return runTransaction(({ commit, getState }) => {
    const state = getState();
    const stored = state.data.services[original.id];
    assertCapacity(state, {
      serviceCount: selectService(state, original.id) ? 0 : 1,
    });
    const base = getBaseRecord(stored, original);
    const changes = getChangedFields(original, fields, SERVICE_FIELD_GROUPS);
    const service = editService(base, changes, selectToday(state));
    const isCurrencyChosen = !stored || service.currency !== original.currency;
    return commit(
      recordsSaved({
        services: [service],
        lastCurrency: isCurrencyChosen ? service.currency : null,
      }),
    );
  });
}

/** Resolves with `{ previous, current }`, the service before and after `getUpdate`. */
function updateService(serviceId, getUpdate) {
  return runTransaction(async ({ commit, getState }) => {
    const previous = selectService(getState(), serviceId);
    if (!previous) {
      throw new UserError('This card was deleted.');
    }
    const current = getUpdate(previous, selectToday(getState()));
    await commit(recordsSaved({ services: [current] }));
    return { previous, current };
  });
}

export function setServiceStatus(serviceId, status) {
  return updateService(serviceId, (service, today) => {
    // A reactivated auto plan was not charged on the dates that it skipped.
    const nextRenewal = getNextRenewalDate(
      { ...service, status: 'active' },
      today,
    );
    return { ...editService(service, { status }, today), nextRenewal };
  });
}

export function markRenewed(serviceId) {
  return updateService(serviceId, advanceOneCycle);
}

export function undoMarkRenewed({ id, nextRenewal, firstChargeDate }) {
  return updateService(id, service =>
    updateRecord(service, { nextRenewal, firstChargeDate }),
  );
}

export function deleteService(serviceId) {
  return runTransaction(({ commit, getState }) => {
    const { data } = getState();
    const createChildTombstones = collectionName =>
      Object.values(data[collectionName])
        .filter(record => record.serviceId === serviceId && isLive(record))
        .map(record => createTombstone(collectionName, record));
    return commit(
      recordsSaved({
        services: [createTombstone('services', data.services[serviceId])],
        secretRefs: createChildTombstones('secretRefs'),
        accounts: createChildTombstones('accounts'),
      }),
    );
  });
}
