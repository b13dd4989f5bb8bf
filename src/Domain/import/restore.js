import { pickWinner } from '../merge';
import {
  COLLECTION_NAMES,
  getNextTimestamp,
  isLive,
  updateRecord,
} from '../records';
import {
  BADGES,
  describeCredentialCounts,
  orderReviewItems,
} from './reviewItems';

const RESTORE_BADGES = {
  newer: { text: 'The backup has newer details', tone: 'primary' },
  deleted: {
    text: 'Deleted since the backup. Select to bring back.',
    tone: 'warning',
  },
};

const countRecords = records =>
  COLLECTION_NAMES.reduce((count, name) => count + records[name].length, 0);

/** 'added' or 'newer' when the backup's `record` wins; otherwise 'deleted' or 'kept'. */
function compareRecord(collectionName, record, data) {
  const stored = data[collectionName][record.id];
  if (!stored) {
    return 'added';
  }
  // Moving a reference to another card would separate it from its keychain item.
  if (stored.serviceId !== record.serviceId) {
    return 'kept';
  }
  // The stored copy takes the cloud's role, so it wins a tie.
  if (pickWinner(collectionName, record, stored) !== stored) {
    return isLive(stored) ? 'newer' : 'added';
  }
  return isLive(stored) ? 'kept' : 'deleted';
}

function filterRecords(records, data, outcomes) {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [
      name,
      records[name].filter(record =>
        outcomes.includes(compareRecord(name, record, data)),
      ),
    ]),
  );
}

/** A password is restored only with an account that uses it; alone it would show as a key. */
function dropUnusedPasswords(records, allAccounts) {
  const usedIds = new Set(
    records.accounts.map(account => account.passwordRefId),
  );
  const passwordIds = new Set(
    allAccounts.map(account => account.passwordRefId),
  );
  return {
    ...records,
    secretRefs: records.secretRefs.filter(
      ({ id }) => usedIds.has(id) || !passwordIds.has(id),
    ),
  };
}

function createRestoreItems({ keys, accounts, ...card }, data) {
  const records = { services: [card], secretRefs: keys, accounts };
  const passwordIds = new Set(accounts.map(account => account.passwordRefId));
  const createItem = (restore, fields) => ({
    card,
    restore,
    title: card.name,
    subtitle: describeCredentialCounts(
      restore.records.secretRefs.filter(({ id }) => !passwordIds.has(id))
        .length,
      restore.records.accounts.length,
    ),
    isSelectable: true,
    isPreselected: false,
    overwriteCount: 0,
    ...fields,
  });
  const createUndeleteItem = deletedRecords =>
    createItem(
      { records: deletedRecords, isUndelete: true },
      { badges: [RESTORE_BADGES.deleted] },
    );

  if (compareRecord('services', card, data) === 'deleted') {
    return [createUndeleteItem(records)];
  }
  const winners = filterRecords(records, data, ['added', 'newer']);
  const deleted = dropUnusedPasswords(
    filterRecords(records, data, ['deleted']),
    accounts,
  );
  const items = countRecords(deleted) > 0 ? [createUndeleteItem(deleted)] : [];
  if (countRecords(winners) > 0) {
    const badges = isLive(data.services[card.id]) ? [RESTORE_BADGES.newer] : [];
    items.push(
      createItem({ records: winners }, { badges, isPreselected: true }),
    );
  }
  return items.length > 0
    ? items
    : [
        createItem(
          { records },
          { badges: [BADGES.stored], isSelectable: false },
        ),
      ];
}

/** `data` maps each collection name to its stored records by id, tombstones included. */
export function createBackupReviewItems(entries, data) {
  return orderReviewItems(
    entries.flatMap(entry => createRestoreItems(entry, data)),
  );
}

function undeleteRecord(collectionName, record, tombstone) {
  const undeleted = updateRecord(
    { ...record, updatedAt: tombstone.updatedAt },
    {},
  );
  if (collectionName !== 'secretRefs') {
    return undeleted;
  }
  // A key's tombstone loses only to a later secretUpdatedAt.
  const timestamp = getNextTimestamp(
    tombstone.updatedAt,
    record.secretUpdatedAt,
  );
  return { ...undeleted, updatedAt: timestamp, secretUpdatedAt: timestamp };
}

/** The records to save. They are compared again, since sync can change `data` during the review. */
export function getRestoredRecords({ records, isUndelete }, data) {
  const restored = filterRecords(records, data, ['added', 'newer']);
  // The winning reference keeps the later of the two secretUpdatedAt values.
  restored.secretRefs = restored.secretRefs.map(record => {
    const stored = data.secretRefs[record.id];
    return stored ? pickWinner('secretRefs', record, stored) : record;
  });
  if (isUndelete) {
    const deleted = filterRecords(records, data, ['deleted']);
    for (const name of COLLECTION_NAMES) {
      restored[name].push(
        ...deleted[name].map(record =>
          undeleteRecord(name, record, data[name][record.id]),
        ),
      );
    }
  }
  return restored;
}
