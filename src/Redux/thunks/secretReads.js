// A secret value travels only as a thunk's argument or result, never in an action.
import { isLive } from '../../Domain/records';
import { parseSecretItem } from '../../Domain/secretItem';
import { UserError } from '../../Utils/errors';
import { selectSecretRefsById } from '../selectors/records';
import { selectSecretProblems } from '../selectors/session';
import { keychainScanned, secretChecked } from '../slices/secretProblemsSlice';
import { assertUnlocked } from './guards';

/** Resolves with `{ text, item, problem }`; `item` is usable only when `problem` is null. */
export async function readKeychainItem(
  keychain,
  { keychainKey, secretUpdatedAt },
) {
  let text;
  try {
    text = await keychain.getItem(keychainKey);
  } catch {
    return { text: null, item: null, problem: 'unreadable' };
  }
  if (text === null) {
    return { text, item: null, problem: 'missing' };
  }
  const item = parseSecretItem(text);
  if (item === null) {
    return { text, item, problem: 'unreadable' };
  }
  return {
    text,
    item,
    problem: item.secretUpdatedAt < secretUpdatedAt ? 'stale' : null,
  };
}

/** Resolves with `{ value, accessKeyId }`, or with null after recording the secret's problem. */
export function readSecret(secretRef) {
  return async (dispatch, getState, { keychain }) => {
    assertUnlocked(getState());
    const { item, problem } = await readKeychainItem(keychain, secretRef);
    dispatch(secretChecked({ id: secretRef.id, problem }));
    // The app can lock during the read.
    assertUnlocked(getState());
    return problem ? null : item;
  };
}

/** `fieldName` is 'value' or 'accessKeyId'. Resolves with the secret's problem, or null once copied. */
export function copySecret(secretRef, fieldName = 'value') {
  return async (dispatch, getState, { secretClipboard }) => {
    const text = (await dispatch(readSecret(secretRef)))?.[fieldName];
    if (!text) {
      return selectSecretProblems(getState())[secretRef.id] ?? 'missing';
    }
    try {
      await secretClipboard.copySecret(text);
    } catch {
      throw new UserError('Couldn’t copy. Try again.');
    }
    return null;
  };
}

/** Finds every missing secret with one keychain call that reads no value. */
export function scanKeychain() {
  return async (dispatch, getState, { keychain }) => {
    const secretRefs = Object.values(selectSecretRefsById(getState()));
    const presentKeys = new Set(await keychain.listKeys());
    const missingIds = secretRefs
      .filter(
        secretRef =>
          isLive(secretRef) && !presentKeys.has(secretRef.keychainKey),
      )
      .map(secretRef => secretRef.id);
    dispatch(keychainScanned(missingIds));
  };
}
