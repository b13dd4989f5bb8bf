// An entry is a record as it travels: `{ id, collectionName, record, changeTag }`.
import isEqual from 'lodash-es/isEqual';
import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import { pickWinner } from './merge';
import {
  COLLECTION_NAMES,
  createAccount,
  createSecretRef,
  createService,
} from './records';
import { findInvalidField } from './recordValidation';

// An optional field is one that a new record leaves empty.
const EMPTY_FIELDS = mapValues(
  {
    services: createService,
    secretRefs: createSecretRef,
    accounts: createAccount,
  },
  createRecord =>
    pickBy(
      createRecord({ id: '' }),
      value => value === null || Array.isArray(value),
    ),
);

/** The record of `entry` with omitted optional fields filled in, or null if it is invalid. */
export function parseEntry({ id, collectionName, record }) {
  if (!COLLECTION_NAMES.includes(collectionName) || record?.id !== id) {
    return null;
  }
  const completeRecord = { ...EMPTY_FIELDS[collectionName], ...record };
  return findInvalidField(collectionName, completeRecord) === null
    ? completeRecord
    : null;
}

/** The record that replaces `cloudEntry`, or null if that entry wins or is invalid. */
export function resolveConflict(pushedEntry, cloudEntry) {
  const { collectionName, record } = pushedEntry;
  const cloudRecord =
    cloudEntry.collectionName === collectionName && parseEntry(cloudEntry);
  if (!cloudRecord) {
    return null;
  }
  const winner = pickWinner(collectionName, record, cloudRecord);
  return winner === cloudRecord ? null : winner;
}

/**
 * Merges `changes`, each `{ entry, cloudRecord }` with the result of `parseEntry`,
 * into `data`. Returns the changed records and a patch for each sync map.
 */
export function mergeCloudChanges(data, changes) {
  const result = {
    services: [],
    secretRefs: [],
    accounts: [],
    dirtyRecords: {},
    changeTags: {},
    invalidEntries: {},
  };
  for (const { entry, cloudRecord } of changes) {
    const { id, collectionName, changeTag } = entry;
    if (cloudRecord === null) {
      result.invalidEntries[id] = entry;
      continue;
    }
    const localRecord = data[collectionName][id];
    const winner = localRecord
      ? pickWinner(collectionName, localRecord, cloudRecord)
      : cloudRecord;
    if (!isEqual(winner, localRecord)) {
      result[collectionName].push(winner);
    }
    // An edit made during a push beats the pushed record, so it stays dirty.
    const isDirty = winner !== cloudRecord;
    if (isDirty !== id in data.dirtyRecords) {
      result.dirtyRecords[id] = isDirty ? collectionName : null;
    }
    if (id in data.invalidEntries) {
      result.invalidEntries[id] = null;
    }
    result.changeTags[id] = changeTag;
  }
  return result;
}

/** Maps the id of every record in `data`, tombstones included, to its collection name. */
export function getCollectionNamesById(data) {
  const collectionNamesById = {};
  for (const collectionName of COLLECTION_NAMES) {
    for (const id of Object.keys(data[collectionName])) {
      collectionNamesById[id] = collectionName;
    }
  }
  return collectionNamesById;
}
