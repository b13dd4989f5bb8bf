import { MAX_IMPORT_BYTES } from '../../Constants/limits';
import { createBackup } from '../../Domain/export/backup';
import { createServicesCsv } from '../../Domain/export/servicesCsv';
import { UserError } from '../../Utils/errors';
import { exceedsByteCount } from '../../Utils/text';
import {
  selectAccountsById,
  selectSecretRefsById,
  selectServices,
  selectServicesByName,
} from '../selectors/records';
import { selectToday } from '../selectors/session';
import { assertUnlocked } from './guards';
import { runSystemPrompt } from './session';

/** Resolves with false when the user cancels. */
function exportFile(createFile) {
  return async (dispatch, getState, { files }) => {
    const state = getState();
    assertUnlocked(state);
    const file = createFile(state, selectToday(state));
    return dispatch(runSystemPrompt(() => files.saveFile(file))).catch(() => {
      throw new UserError(
        'Couldn’t save the file. Check the free space, or choose another folder.',
      );
    });
  };
}

export function exportServicesCsv() {
  return exportFile((state, today) => ({
    name: `renewkey-services-${today}.csv`,
    mimeType: 'text/csv',
    text: createServicesCsv(selectServicesByName(state), today),
  }));
}

function createBackupFile(state, today) {
  const text = createBackup({
    services: selectServices(state),
    secretRefs: Object.values(selectSecretRefsById(state)),
    accounts: Object.values(selectAccountsById(state)),
  });
  if (exceedsByteCount(text, MAX_IMPORT_BYTES)) {
    throw new UserError(
      `This backup would be over ${MAX_IMPORT_BYTES / 1024 / 1024} MB, too large to restore. Shorten your longest notes, or export the spreadsheet.`,
    );
  }
  return {
    name: `renewkey-backup-${today}.json`,
    mimeType: 'application/json',
    text,
  };
}

export function exportBackup() {
  return exportFile(createBackupFile);
}
