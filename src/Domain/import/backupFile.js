import pick from 'lodash-es/pick';
import {
  MAX_CREDENTIAL_COUNT,
  MAX_SERVICE_COUNT,
} from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { BACKUP_VERSION } from '../export/backup';
import { findInvalidField } from '../recordValidation';
import {
  COLLECTION_NAMES,
  createAccount,
  createSecretRef,
  createService,
} from '../records';
import { assertRowCount } from './entries';

const RECORD_NOUNS = {
  services: 'card',
  secretRefs: 'key',
  accounts: 'account',
};
const FIELD_NAMES = {
  services: Object.keys(createService({ id: '', name: '' })),
  secretRefs: Object.keys(
    createSecretRef({ id: '', serviceId: '', label: '' }),
  ),
  accounts: Object.keys(createAccount({ id: '', serviceId: '', username: '' })),
};
// A record dated further ahead would win against every later edit from another device.
const MAX_CLOCK_SKEW = 366 * 24 * 60 * 60 * 1000;

function findRecordError(collectionName, record, recordsById, entriesById) {
  const invalidField = findInvalidField(collectionName, record);
  if (invalidField) {
    return `has an invalid “${invalidField}”`;
  }
  const isTooLate = timestamp =>
    Date.parse(timestamp) > Date.now() + MAX_CLOCK_SKEW;
  if ([record.updatedAt, record.secretUpdatedAt].some(isTooLate)) {
    return 'is dated in the future';
  }
  if (recordsById.has(record.id)) {
    return 'is in the file twice';
  }
  const passwordRef = recordsById.get(record.passwordRefId);
  if (passwordRef && passwordRef.serviceId !== record.serviceId) {
    return 'uses the password of another card';
  }
  return collectionName !== 'services' && !entriesById.has(record.serviceId)
    ? 'belongs to a card that can’t be read'
    : null;
}

/** Each entry is a Service record whose `keys` and `accounts` are SecretRef and account records. */
export function readBackup(backup) {
  if (backup.version > BACKUP_VERSION) {
    throw new UserError(
      'This backup is from a newer version of Renewkey. Update the app, then try again.',
    );
  }
  if (
    backup.version !== BACKUP_VERSION ||
    !COLLECTION_NAMES.every(name => Array.isArray(backup[name]))
  ) {
    throw new UserError('This backup is damaged. Try another copy of it.');
  }
  assertRowCount(backup.services.length, MAX_SERVICE_COUNT, 'services');
  assertRowCount(
    Math.max(backup.secretRefs.length, backup.accounts.length),
    MAX_CREDENTIAL_COUNT,
    'keys or accounts',
  );
  const entriesById = new Map();
  const recordsById = new Map();
  const rowErrors = [];
  let rowNumber = 0;
  for (const collectionName of COLLECTION_NAMES) {
    for (const value of backup[collectionName]) {
      rowNumber += 1;
      const recordError = findRecordError(
        collectionName,
        value,
        recordsById,
        entriesById,
      );
      if (recordError) {
        rowErrors.push({
          rowNumber,
          message: `This ${RECORD_NOUNS[collectionName]} ${recordError}.`,
        });
      } else if (!value.deletedAt) {
        const record = pick(value, FIELD_NAMES[collectionName]);
        recordsById.set(record.id, record);
        if (collectionName === 'services') {
          entriesById.set(record.id, { ...record, keys: [], accounts: [] });
        } else {
          const entry = entriesById.get(record.serviceId);
          (collectionName === 'accounts' ? entry.accounts : entry.keys).push(
            record,
          );
        }
      }
    }
  }
  return { source: 'backup', services: [...entriesById.values()], rowErrors };
}
