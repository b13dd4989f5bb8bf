import { getNextTimestamp } from '../../Domain/records';
import { serializeSecretItem } from '../../Domain/secretItem';
import { UserError } from '../../Utils/errors';
import { keychainDeletionsQueued } from '../slices/keychainDeletionsSlice';
import { recordsSaved } from '../slices/recordsSlice';
import { assertUnlocked } from './guards';
import { readKeychainItem } from './secretReads';

/** `write` is `{ secretRef, value, accessKeyId }`. */
export function writeKeychainItem(keychain, write) {
  const { keychainKey, secretUpdatedAt } = write.secretRef;
  return keychain.setItem(
    keychainKey,
    serializeSecretItem({ ...write, secretUpdatedAt }),
  );
}

async function revertWrites({ commit, keychain }, writes) {
  const failedRemovals = {};
  for (const { secretRef, previousText = null, wasUnreadable } of writes) {
    const { keychainKey, secretUpdatedAt } = secretRef;
    if (previousText !== null) {
      await keychain.setItem(keychainKey, previousText).catch(() => {});
    } else if (!wasUnreadable) {
      await keychain.removeItem(keychainKey).catch(() => {
        failedRemovals[keychainKey] = secretUpdatedAt;
      });
    }
  }
  if (Object.keys(failedRemovals).length > 0) {
    // The caller reports the error that caused the revert.
    await commit(keychainDeletionsQueued(failedRemovals)).catch(() => {});
  }
}

/**
 * Writes each of `writes` to the keychain, then commits `records`. On failure it
 * reverts the keychain. Each write is a result of `prepareSecretWrite`.
 */
export async function commitWithSecrets(transaction, records, writes) {
  const attemptedWrites = [];
  try {
    for (const write of writes) {
      attemptedWrites.push(write);
      await writeKeychainItem(transaction.keychain, write).catch(() => {
        throw new UserError('Couldn’t write to the keychain. Try again.');
      });
    }
    await transaction.commit(recordsSaved(records));
  } catch (error) {
    await revertWrites(transaction, attemptedWrites);
    throw error;
  }
}

/**
 * Builds the write that changes the item of `secretRef`. An empty `value` and an
 * undefined `accessKeyId` keep what the item holds. The write's own `secretRef`
 * has the new timestamps and is the one to commit.
 */
export async function prepareSecretWrite(
  { getState, keychain },
  secretRef,
  { value, accessKeyId },
) {
  assertUnlocked(getState());
  const stored = getState().data.secretRefs[secretRef.id];
  const { text, item, problem } = stored
    ? await readKeychainItem(keychain, secretRef)
    : {};
  if (!value && problem !== null) {
    throw new UserError(
      'The saved value is no longer on this device. Enter it to save.',
      'secretValue',
    );
  }
  const timestamp = getNextTimestamp(
    stored?.updatedAt,
    stored?.secretUpdatedAt,
    item?.secretUpdatedAt,
  );
  return {
    secretRef: {
      ...secretRef,
      secretUpdatedAt: timestamp,
      updatedAt: timestamp,
    },
    value: value || item.value,
    accessKeyId:
      accessKeyId === undefined && problem === null
        ? item.accessKeyId
        : accessKeyId,
    previousText: text,
    // An item that cannot be read may be the only copy, so a revert leaves it.
    wasUnreadable: problem === 'unreadable',
  };
}
