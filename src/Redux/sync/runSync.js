import isEmpty from 'lodash-es/isEmpty';
import { getCollectionNamesById } from '../../Domain/cloudEntries';
import { createSyncError } from '../../Domain/syncErrors';
import { UserError } from '../../Utils/errors';
import { selectSyncState } from '../selectors/sync';
import { cloudDataDeleted, syncReset } from '../slices/syncDataSlices';
import { syncCompleted, syncFailed, syncStarted } from '../slices/syncSlice';
import { runTransaction } from '../transaction';
import { exchangeChanges } from './exchangeChanges';

export async function getAccountId(syncStore) {
  const { status, accountId } = await syncStore.getStatus();
  if (status !== 'available') {
    throw createSyncError(status === 'offline' ? 'E_OFFLINE' : 'E_NO_ACCOUNT');
  }
  return accountId;
}

/** Every record becomes dirty; the full pull that follows clears those that the cloud has. */
export function createResetAction(data, cloudAccountId) {
  return syncReset({
    cloudAccountId,
    dirtyRecords: getCollectionNamesById(data),
  });
}

function assertMayUpload({ cloudAccountId, isCloudDataDeleted }, accountId) {
  if (cloudAccountId !== null && cloudAccountId !== accountId) {
    throw createSyncError('E_ACCOUNT_CHANGED');
  }
  if (isCloudDataDeleted) {
    throw createSyncError('E_CLOUD_DATA_DELETED');
  }
}

function createContext({ store, syncStore, accountId, isStopped }) {
  function assertRunning() {
    if (isStopped()) {
      throw createSyncError('E_STOPPED');
    }
  }

  // The account can change while the app is suspended in the middle of a sync.
  async function verifyAccount() {
    if ((await getAccountId(syncStore)) !== accountId) {
      throw createSyncError('E_ACCOUNT_CHANGED');
    }
    assertRunning();
  }

  async function commitChanges(createAction) {
    await verifyAccount();
    await store.dispatch(
      runTransaction(({ commit, getState }) => {
        assertRunning();
        return commit(createAction(getState().data));
      }),
    );
  }

  const { getState } = store;
  return { getState, syncStore, accountId, verifyAccount, commitChanges };
}

async function exchangeWithRecovery(context) {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (error.code === 'E_CURSOR_EXPIRED') {
      await context.commitChanges(data =>
        createResetAction(data, context.accountId),
      );
      return exchangeChanges(context);
    }
    // Persisted, because another device can create the zone again meanwhile.
    if (error.code === 'E_CLOUD_DATA_DELETED') {
      await context.commitChanges(() => cloudDataDeleted());
    }
    throw error;
  }
}

function getErrorCode(error) {
  return error instanceof UserError
    ? 'E_SAVE_FAILED'
    : (error.code ?? 'E_UNKNOWN');
}

/** Runs one sync and records its outcome in the store. Resolves with its error, or null. */
export async function runSync(store, syncStore, isStopped) {
  try {
    const accountId = await getAccountId(syncStore);
    assertMayUpload(selectSyncState(store.getState()), accountId);
    store.dispatch(syncStarted());
    await exchangeWithRecovery(
      createContext({ store, syncStore, accountId, isStopped }),
    );
    store.dispatch(
      syncCompleted({
        timestamp: new Date().toISOString(),
        hasInvalidEntries: !isEmpty(store.getState().data.invalidEntries),
      }),
    );
    return null;
  } catch (error) {
    store.dispatch(syncFailed(getErrorCode(error)));
    return error;
  }
}
