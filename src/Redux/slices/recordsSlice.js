import { createAction, isAnyOf } from '@reduxjs/toolkit';

// Both payloads hold any of `services`, `secretRefs` and `accounts`, as arrays.
/** Records written on this device. `lastCurrency` optionally sets the form's default. */
export const recordsSaved = createAction('records/saved');
/** Records that came from the cloud. */
export const recordsReceived = createAction('records/received');

export const isRecordsAction = isAnyOf(recordsSaved, recordsReceived);

/** The state maps ids to records. It skips Immer, whose drafts are slow on large maps. */
export function createCollectionReducer(collectionName) {
  return (state = {}, action) => {
    const records = isRecordsAction(action)
      ? action.payload[collectionName]
      : undefined;
    if (!records?.length) {
      return state;
    }
    const nextState = { ...state };
    for (const record of records) {
      nextState[record.id] = record;
    }
    return nextState;
  };
}
