import { createBackup } from '../../Domain/export/backup';
import { createServicesCsv } from '../../Domain/export/servicesCsv';
import { UserError } from '../../Utils/errors';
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

export function exportBackup() {
  return exportFile((state, today) => ({
    name: `renewkey-backup-${today}.json`,
    mimeType: 'application/json',
    text: createBackup({
      services: selectServices(state),
      secretRefs: Object.values(selectSecretRefsById(state)),
      accounts: Object.values(selectAccountsById(state)),
    }),
  }));
}
