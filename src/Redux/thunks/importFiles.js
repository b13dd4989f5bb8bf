// A file's text and its review items hold secrets, so they travel only as thunk arguments and results.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { MAX_IMPORT_BYTES } from '../../Constants/limits';
import {
  createCredentialMatcher,
  findSameNameRecords,
} from '../../Domain/import/credentialMatch';
import { FILE_MESSAGES } from '../../Domain/import/parseImportFile';
import { createBackupReviewItems } from '../../Domain/import/restore';
import {
  createReviewItems,
  matchEntries,
} from '../../Domain/import/reviewItems';
import { UserError } from '../../Utils/errors';
import {
  selectAccountsById,
  selectCredentialsByServiceId,
  selectLiveSecretRef,
  selectServices,
} from '../selectors/records';
import { assertUnlocked } from './guards';
import { readKeychainItem } from './secretReads';
import { runSystemPrompt } from './session';

function decodeFile({ name, base64 }) {
  try {
    return { fileName: name, text: utf8toString(fromBase64(base64)) };
  } catch {
    throw new UserError(FILE_MESSAGES.notText);
  }
}

/** Resolves with `{ fileName, text }`, or with null when the user cancels. */
export function pickImportFile() {
  return async (dispatch, getState, { files }) => {
    assertUnlocked(getState());
    const file = await dispatch(
      runSystemPrompt(() => files.pickFile(MAX_IMPORT_BYTES)),
    ).catch(error => {
      throw new UserError(
        error.code === 'E_TOO_LARGE'
          ? FILE_MESSAGES.tooLarge
          : 'Couldn’t open this file. If it’s in a cloud drive, download it to this device first.',
      );
    });
    return file && decodeFile(file);
  };
}

async function readSecretValues(sameNameRecords, getState, keychain) {
  const valuesById = new Map();
  for (const { secretRefId } of [...sameNameRecords.values()].flat()) {
    const secretRef = selectLiveSecretRef(getState(), secretRefId);
    if (secretRef) {
      assertUnlocked(getState());
      const { item, problem } = await readKeychainItem(keychain, secretRef);
      if (problem === 'unreadable' || problem === null) {
        // An unreadable item may be the only copy, so it counts as a different value.
        valuesById.set(secretRefId, item?.value ?? '');
      }
    }
  }
  return valuesById;
}

/** Resolves with the review items of a `parseImportFile` result. It changes nothing. */
export function reviewImport(parsedFile, targetCard) {
  return async (_dispatch, getState, { keychain }) => {
    const state = getState();
    const { source } = parsedFile;
    if (source === 'backup') {
      return createBackupReviewItems(parsedFile.services, state.data);
    }
    const matches = matchEntries(parsedFile, {
      services: selectServices(state),
      accounts: Object.values(selectAccountsById(state)),
      targetCard,
    });
    const sameNameRecords = findSameNameRecords(
      matches,
      selectCredentialsByServiceId(state),
    );
    const valuesById = await readSecretValues(
      sameNameRecords,
      getState,
      keychain,
    );
    const matchCredentials = createCredentialMatcher(
      sameNameRecords,
      valuesById,
      {
        isLabelUnique: source === 'dotenv',
      },
    );
    return createReviewItems(matches, matchCredentials, source);
  };
}
