import pick from 'lodash-es/pick';
import {
  createAccount,
  createSecretRef,
  getNextTimestamp,
  isLive,
  updateRecord,
} from '../records';
import { hasContract } from './cardMatch';
import { pickServiceFields } from './entries';
import { getRestoredRecords } from './restore';

const ACCOUNT_FIELD_NAMES = [
  'role',
  'username',
  'accountId',
  'signInMethod',
  'passkeyLocation',
  'shortcutUrl',
];

function getCardRecords({ card, contract }, data) {
  const stored = data.services[card.id];
  if (!stored) {
    const timestamp = getNextTimestamp();
    return [{ ...card, createdAt: timestamp, updatedAt: timestamp }];
  }
  if (!contract || hasContract(stored)) {
    return [];
  }
  return [
    updateRecord(stored, {
      ...pickServiceFields(contract),
      name: stored.name,
      catalogId: stored.catalogId ?? contract.catalogId,
      category:
        stored.category === 'other' ? contract.category : stored.category,
      reminderDays: stored.reminderDays ?? contract.reminderDays,
      cancellationNoticeDays:
        stored.cancellationNoticeDays ?? contract.cancellationNoticeDays,
      priceHistory:
        stored.priceHistory.length > 0
          ? stored.priceHistory
          : contract.priceHistory,
    }),
  ];
}

/**
 * What saving a review item does to `data`. `services`, `secretRefs` and `accounts` are records,
 * `writes` the new secrets, and `overwrites` the new values of stored references.
 */
export function getImportChanges(item, data) {
  if (item.restore) {
    return {
      ...getRestoredRecords(item.restore, data),
      writes: [],
      overwrites: [],
    };
  }
  const serviceId = item.card.id;
  const changes = {
    services: getCardRecords(item, data),
    secretRefs: [],
    accounts: [],
    writes: [],
    overwrites: [],
  };

  function addSecret(storedRef, fields, secret) {
    if (isLive(storedRef)) {
      changes.overwrites.push({ secretRef: storedRef, ...secret });
      return storedRef.id;
    }
    const secretRef = createSecretRef({ serviceId, ...fields });
    changes.secretRefs.push(secretRef);
    changes.writes.push({ secretRef, ...secret });
    return secretRef.id;
  }

  for (const { storedId, label, kind, value, accessKeyId } of item.keys) {
    addSecret(
      data.secretRefs[storedId],
      { label, kind },
      { value, accessKeyId: accessKeyId ?? undefined },
    );
  }
  for (const account of item.accounts) {
    const stored = isLive(data.accounts[account.storedId])
      ? data.accounts[account.storedId]
      : null;
    const passwordRefId =
      account.password &&
      addSecret(
        data.secretRefs[stored?.passwordRefId],
        { label: account.username, kind: 'consolePassword' },
        { value: account.password },
      );
    if (!stored) {
      changes.accounts.push(
        createAccount({
          ...pick(account, ACCOUNT_FIELD_NAMES),
          serviceId,
          passwordRefId,
        }),
      );
    } else if (stored.passwordRefId !== passwordRefId) {
      changes.accounts.push(updateRecord(stored, { passwordRefId }));
    }
  }
  return changes;
}

/** Counts what `changesList` adds to `data`. A password counts with its account. */
export function countAdditions(changesList, data) {
  const countNew = (name, isCounted = () => true) =>
    new Set(
      changesList
        .flatMap(changes => changes[name])
        .filter(record => !isLive(data[name][record.id]) && isCounted(record))
        .map(record => record.id),
    ).size;
  return {
    serviceCount: countNew('services'),
    keyCount: countNew('secretRefs', ({ kind }) => kind !== 'consolePassword'),
    accountCount: countNew('accounts'),
  };
}
