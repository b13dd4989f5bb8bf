import { getBaseRecord, getChangedFields } from '../../Domain/formEdits';
import {
  createSecretRef,
  createTombstone,
  isLive,
  updateRecord,
} from '../../Domain/records';
import { selectLiveSecretRef } from '../selectors/records';
import { recordsSaved } from '../slices/recordsSlice';
import { runTransaction } from '../transaction';
import { assertCapacity } from './guards';
import { commitWithSecrets, prepareSecretWrite } from './secretWrites';

const ACCOUNT_FIELD_GROUPS = [['signInMethod', 'passkeyLocation']];

function applyFormFields(stored, original, fields, fieldGroups) {
  return updateRecord(
    getBaseRecord(stored, original),
    getChangedFields(original, fields, fieldGroups),
  );
}

/**
 * `original` is the key as the form opened with it, or a new one from `createSecretRef`.
 * `secret` is `{ value, accessKeyId }`, as `prepareSecretWrite` takes it.
 */
export function saveKey(original, fields, secret) {
  return runTransaction(async transaction => {
    const state = transaction.getState();
    const stored = state.data.secretRefs[original.id];
    assertCapacity(state, { credentialCount: isLive(stored) ? 0 : 1 });
    const secretRef = applyFormFields(stored, original, fields);
    if (isLive(stored) && !secret.value && secret.accessKeyId === undefined) {
      return transaction.commit(recordsSaved({ secretRefs: [secretRef] }));
    }
    const write = await prepareSecretWrite(transaction, secretRef, secret);
    return commitWithSecrets(transaction, { secretRefs: [write.secretRef] }, [
      write,
    ]);
  });
}

function createPasswordTombstones(state, account) {
  const passwordRef = selectLiveSecretRef(state, account.passwordRefId);
  return passwordRef ? [createTombstone('secretRefs', passwordRef)] : [];
}

/** An empty `password` keeps the stored one, unless `isPasswordRemoved`. */
export function saveAccount(original, fields, { password, isPasswordRemoved }) {
  return runTransaction(async transaction => {
    const state = transaction.getState();
    const stored = state.data.accounts[original.id];
    assertCapacity(state, { credentialCount: isLive(stored) ? 0 : 1 });
    const account = applyFormFields(
      stored,
      original,
      fields,
      ACCOUNT_FIELD_GROUPS,
    );
    if (password) {
      const passwordRef =
        selectLiveSecretRef(state, account.passwordRefId) ??
        createSecretRef({
          serviceId: account.serviceId,
          kind: 'consolePassword',
        });
      const write = await prepareSecretWrite(
        transaction,
        { ...passwordRef, label: account.username },
        { value: password },
      );
      const records = {
        accounts: [{ ...account, passwordRefId: passwordRef.id }],
        secretRefs: [write.secretRef],
      };
      return commitWithSecrets(transaction, records, [write]);
    }
    const records = isPasswordRemoved
      ? {
          accounts: [{ ...account, passwordRefId: null }],
          secretRefs: createPasswordTombstones(state, account),
        }
      : { accounts: [account] };
    return transaction.commit(recordsSaved(records));
  });
}

export function deleteKey(id) {
  return runTransaction(({ commit, getState }) => {
    const tombstone = createTombstone(
      'secretRefs',
      getState().data.secretRefs[id],
    );
    return commit(recordsSaved({ secretRefs: [tombstone] }));
  });
}

export function deleteAccount(id) {
  return runTransaction(({ commit, getState }) => {
    const account = getState().data.accounts[id];
    return commit(
      recordsSaved({
        accounts: [createTombstone('accounts', account)],
        secretRefs: createPasswordTombstones(getState(), account),
      }),
    );
  });
}
