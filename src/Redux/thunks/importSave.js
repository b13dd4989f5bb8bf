import chunk from 'lodash-es/chunk';
import {
  countAdditions,
  getImportChanges,
} from '../../Domain/import/importChanges';
import { getUserMessage } from '../../Utils/errors';
import { selectIsLocked } from '../selectors/session';
import {
  keychainDeletionsCompleted,
  keychainDeletionsQueued,
} from '../slices/keychainDeletionsSlice';
import { runTransaction } from '../transaction';
import { assertCapacity } from './guards';
import { scanKeychain } from './secretReads';
import {
  commitWithSecrets,
  prepareSecretWrite,
  writeKeychainItem,
} from './secretWrites';

// Each commit rewrites the whole store, so a fixed number of them keeps an import linear.
const MAX_BATCH_COUNT = 4;
const MIN_BATCH_SIZE = 100;

const flatten = (changesList, name) =>
  changesList.flatMap(changes => changes[name]);

/** A recorded reference leaves the queue again, so only an item without one is ever removed. */
function queueRemovals(commit, writes) {
  const removals = writes.map(({ secretRef }) => [
    secretRef.keychainKey,
    secretRef.secretUpdatedAt,
  ]);
  return writes.length > 0
    ? commit(keychainDeletionsQueued(Object.fromEntries(removals)))
    : null;
}

/** Writes the new secrets of one review item after another. Returns `{ writtenCount, stop }`. */
async function writeSecrets(
  { getState, keychain },
  changesList,
  { isCancelled, onItemWritten },
) {
  for (const [writtenCount, { writes }] of changesList.entries()) {
    if (isCancelled() || selectIsLocked(getState())) {
      return {
        writtenCount,
        stop: { reason: isCancelled() ? 'cancelled' : 'locked' },
      };
    }
    try {
      for (const write of writes) {
        await writeKeychainItem(keychain, write);
      }
    } catch {
      return {
        writtenCount,
        stop: { reason: 'failed', message: 'Couldn’t write to the keychain.' },
      };
    }
    onItemWritten();
  }
  return { writtenCount: changesList.length, stop: null };
}

async function commitChanges(transaction, changesList) {
  const overwrites = [];
  for (const { secretRef, ...secret } of flatten(changesList, 'overwrites')) {
    overwrites.push(await prepareSecretWrite(transaction, secretRef, secret));
  }
  const records = {
    services: flatten(changesList, 'services'),
    secretRefs: [
      ...flatten(changesList, 'secretRefs'),
      ...overwrites.map(write => write.secretRef),
    ],
    accounts: flatten(changesList, 'accounts'),
  };
  await commitWithSecrets(transaction, records, overwrites);
}

function assertImportCapacity(state, changesList) {
  const { serviceCount, keyCount, accountCount } = countAdditions(
    changesList,
    state.data,
  );
  assertCapacity(state, {
    serviceCount,
    credentialCount: keyCount + accountCount,
  });
}

/** Saves the items up to the first one that stops the import. Returns their changes and the `stop`. */
async function saveBatch(transaction, items, callbacks) {
  const { commit, getState } = transaction;
  const changesList = items.map(item =>
    getImportChanges(item, getState().data),
  );
  // If the app ends before the commit, the next launch removes the items written so far.
  await queueRemovals(commit, flatten(changesList, 'writes'));
  const { writtenCount, stop } = await writeSecrets(
    transaction,
    changesList,
    callbacks,
  );
  const savedChanges = changesList.slice(0, writtenCount);
  if (writtenCount > 0) {
    await commitChanges(transaction, savedChanges);
  }
  const unattemptedKeys = flatten(
    changesList.slice(writtenCount + 1),
    'writes',
  ).map(write => write.secretRef.keychainKey);
  // Left in the queue, these only cost one needless keychain call each.
  await commit(keychainDeletionsCompleted(unattemptedKeys)).catch(() => {});
  return { savedChanges, stop };
}

/**
 * Saves review `items` in order, each one whole or not at all. It rejects only when they exceed
 * a limit, before any change. Otherwise it resolves with `{ savedCount, serviceCount, keyCount,
 * accountCount, stop }`; `stop` is null or `{ reason: 'cancelled' | 'locked' | 'failed', message }`.
 */
export function saveImport(
  items,
  { isCancelled = () => false, onProgress } = {},
) {
  return async (dispatch, getState) => {
    const initialState = getState();
    assertImportCapacity(
      initialState,
      items.map(item => getImportChanges(item, initialState.data)),
    );
    const batchSize = Math.max(
      MIN_BATCH_SIZE,
      Math.ceil(items.length / MAX_BATCH_COUNT),
    );
    let writtenCount = 0;
    const onItemWritten = () => {
      writtenCount += 1;
      onProgress?.(writtenCount);
    };
    let savedChanges = [];
    let stop = null;
    for (const batch of chunk(items, batchSize)) {
      try {
        const result = await dispatch(
          runTransaction(transaction =>
            saveBatch(transaction, batch, { isCancelled, onItemWritten }),
          ),
        );
        savedChanges = savedChanges.concat(result.savedChanges);
        stop = result.stop;
      } catch (error) {
        stop = selectIsLocked(getState())
          ? { reason: 'locked' }
          : { reason: 'failed', message: getUserMessage(error) };
      }
      if (stop) {
        break;
      }
    }
    // Marks the restored keys whose secret is absent. The Keys tab repeats a scan that fails.
    await dispatch(scanKeychain()).catch(() => {});
    return {
      savedCount: savedChanges.length,
      ...countAdditions(savedChanges, initialState.data),
      stop,
    };
  };
}
