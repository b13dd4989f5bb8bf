import { UserError } from '../../Utils/errors';
import { createResetAction, getAccountId } from '../sync/runSync';
import { runTransaction } from '../transaction';

export function getSyncScheduler() {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler;
}

/** Resolves when the sync has ended; its outcome is in the store. */
export function syncNow() {
  return dispatch => dispatch(getSyncScheduler()).requestSync();
}

async function prepareCloud(syncStore) {
  try {
    const accountId = await getAccountId(syncStore);
    await syncStore.createZone();
    return accountId;
  } catch {
    throw new UserError('Couldn’t reach iCloud. Try again.');
  }
}

/** Ends a pause by uploading every record to the current account. It does not wait for the upload. */
export function confirmUpload() {
  return async (dispatch, _getState, { syncScheduler, syncStore }) => {
    await syncScheduler.enqueueTask(async () => {
      const accountId = await prepareCloud(syncStore);
      await dispatch(
        runTransaction(({ commit, getState }) =>
          commit(createResetAction(getState().data, accountId)),
        ),
      );
    });
    syncScheduler.requestSync();
  };
}
