import { parseSecretItem } from '../../Domain/secretItem';
import { selectIsContentVisible } from '../selectors/session';
import { keychainDeletionsCompleted } from '../slices/keychainDeletionsSlice';
import { runTransaction } from '../transaction';
import { watchState } from './watchState';

const selectDeletions = state => state.data.keychainDeletions;

async function removeItem(keychain, keychainKey, deletedAt) {
  // Another device may have written a new value after the deletion.
  if (keychain.isSynchronized) {
    const text = await keychain.getItem(keychainKey);
    if (text === null || parseSecretItem(text)?.secretUpdatedAt > deletedAt) {
      return;
    }
  }
  await keychain.removeItem(keychainKey);
}

async function removeDeletedItems({ commit, getState, keychain }) {
  const completedKeys = [];
  for (const [keychainKey, deletedAt] of Object.entries(
    selectDeletions(getState()),
  )) {
    if (!selectIsContentVisible(getState())) {
      break;
    }
    await removeItem(keychain, keychainKey, deletedAt).then(
      () => completedKeys.push(keychainKey),
      () => {},
    );
  }
  await commit(keychainDeletionsCompleted(completedKeys));
}

/** Removes the items of deleted keys. A failure stays queued for the next unlock or foreground. */
export function startKeychainDeletionListener(store) {
  const processDeletions = () =>
    store.dispatch(runTransaction(removeDeletedItems)).catch(() => {});
  return [
    watchState(store, selectDeletions, processDeletions),
    watchState(store, selectIsContentVisible, processDeletions),
  ];
}
