// Records are grouped as `{ services, secretRefs, accounts }`; those keys are the collection names.
import { v4 as createUuid } from 'uuid';

export const COLLECTION_NAMES = ['services', 'secretRefs', 'accounts'];

export function createId() {
  return createUuid();
}

/** The greater of now and each of `previousTimestamps` + 1 ms, so an edit wins under clock skew. */
export function getNextTimestamp(...previousTimestamps) {
  const minimumTimes = previousTimestamps
    .filter(Boolean)
    .map(timestamp => Date.parse(timestamp) + 1);
  return new Date(Math.max(Date.now(), ...minimumTimes)).toISOString();
}

export function isLive(record) {
  return Boolean(record) && !record.deletedAt;
}

const OPTIONAL_FIELDS = {
  services: {
    catalogId: null,
    plan: null,
    price: null,
    nextRenewal: null,
    renewalAnchorDay: null,
    firstChargeDate: null,
    trialEndDate: null,
    cancellationNoticeDays: null,
    paymentMethod: null,
    notes: null,
    reminderDays: null,
    priceHistory: [],
  },
  secretRefs: { expiryDate: null },
  accounts: { accountId: null, passwordRefId: null, shortcutUrl: null },
};

export function createService(fields) {
  const timestamp = getNextTimestamp();
  return {
    id: fields.id ?? createId(),
    category: 'other',
    currency: 'USD',
    cycle: 'monthly',
    customMonths: null,
    customDays: null,
    renewalMode: 'auto',
    status: 'active',
    ...OPTIONAL_FIELDS.services,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    ...fields,
  };
}

export function getKeychainKey({ serviceId, id }) {
  return `svc.${serviceId}.${id}`;
}

export function createSecretRef(fields) {
  const id = fields.id ?? createId();
  const timestamp = getNextTimestamp();
  return {
    id,
    kind: 'apiKey',
    keychainKey: getKeychainKey({ serviceId: fields.serviceId, id }),
    ...OPTIONAL_FIELDS.secretRefs,
    secretUpdatedAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    ...fields,
  };
}

export function createAccount(fields) {
  return {
    id: fields.id ?? createId(),
    role: 'admin',
    signInMethod: 'password',
    passkeyLocation: null,
    ...OPTIONAL_FIELDS.accounts,
    updatedAt: getNextTimestamp(),
    deletedAt: null,
    ...fields,
  };
}

/** A live copy of `record` with `changes` and a later `updatedAt`. */
export function updateRecord(record, changes) {
  return {
    ...record,
    ...changes,
    updatedAt: getNextTimestamp(record.updatedAt),
    deletedAt: null,
  };
}

/** A tombstone keeps the required fields, so it is still a valid record. */
export function createTombstone(collectionName, record) {
  const timestamp = getNextTimestamp(record.updatedAt, record.secretUpdatedAt);
  return {
    ...record,
    ...OPTIONAL_FIELDS[collectionName],
    updatedAt: timestamp,
    deletedAt: timestamp,
  };
}
