import { createSelector } from '@reduxjs/toolkit';
import {
  getAttentionReasons,
  getCredentialEntries,
} from '../../Domain/credentialList';
import {
  selectCredentialsByServiceId,
  selectSecretRefsById,
  selectServiceEntries,
} from './records';
import { selectSecretProblems, selectToday } from './session';

export const selectCredentialEntries = createSelector(
  [selectServiceEntries, selectCredentialsByServiceId, selectSecretRefsById],
  getCredentialEntries,
);

export const selectAttentionEntries = createSelector(
  [selectCredentialEntries, selectSecretProblems, selectToday],
  (entries, secretProblems, today) =>
    entries.filter(
      entry => getAttentionReasons(entry, secretProblems, today).length > 0,
    ),
);
