import { createSelector } from '@reduxjs/toolkit';
import {
  getAttentionReasons,
  createCredentialIndex,
} from '../../Domain/credentialList';
import {
  selectCredentialsByServiceId,
  selectSecretRefsById,
  selectServiceEntries,
} from './records';
import { selectSecretProblems, selectToday } from './session';

const selectCredentialIndex = createSelector(
  [selectCredentialsByServiceId, selectSecretRefsById],
  createCredentialIndex,
);

/** Every key and account, A–Z by service. */
export const selectCredentialEntries = createSelector(
  [selectServiceEntries, selectCredentialIndex],
  (serviceEntries, getEntries) => serviceEntries.flatMap(getEntries),
);

export const selectAttentionEntries = createSelector(
  [selectCredentialEntries, selectSecretProblems, selectToday],
  (entries, secretProblems, today) =>
    entries.filter(
      entry => getAttentionReasons(entry, secretProblems, today).length > 0,
    ),
);
