import * as labels from '../Constants/labels';
import * as limits from '../Constants/limits';
import { isCurrencyCode } from './currencies';
import { isValidDate } from './dates';
import { getKeychainKey } from './records';
import { getShortcutHost } from './shortcutUrl';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// Timestamps are compared as strings, which needs one fixed format.
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const isId = value => typeof value === 'string' && UUID_PATTERN.test(value);
const isTimestamp = value =>
  typeof value === 'string' &&
  TIMESTAMP_PATTERN.test(value) &&
  !Number.isNaN(Date.parse(value));
const allowNull = isValid => value => value === null || isValid(value);
const requireText = maxLength => value =>
  typeof value === 'string' && value.length <= maxLength && value.trim() !== '';
const requireInteger = (minimum, maximum) => value =>
  Number.isInteger(value) && value >= minimum && value <= maximum;
const requireKeyOf = table => {
  const keys = Object.keys(table);
  return value => keys.includes(value);
};

const isShortText = requireText(limits.MAX_TEXT_LENGTH);
const isPrice = requireInteger(0, limits.MAX_PRICE);

const COMMON_RULES = {
  id: isId,
  updatedAt: isTimestamp,
  deletedAt: allowNull(isTimestamp),
};

const TERM_RULES = {
  currency: isCurrencyCode,
  cycle: (value, { customMonths, customDays }) =>
    value === 'custom'
      ? (customMonths === null) !== (customDays === null)
      : Object.keys(labels.CYCLE_LABELS).includes(value),
  customMonths: allowNull(requireInteger(1, limits.MAX_CUSTOM_MONTHS)),
  customDays: allowNull(requireInteger(1, limits.MAX_CUSTOM_DAYS)),
};

const PRICE_ENTRY_RULES = {
  ...TERM_RULES,
  price: isPrice,
  endDate: isValidDate,
};

const RULES = {
  services: {
    ...COMMON_RULES,
    ...TERM_RULES,
    name: requireText(limits.MAX_NAME_LENGTH),
    catalogId: allowNull(isShortText),
    category: requireKeyOf(labels.CATEGORY_LABELS),
    plan: allowNull(isShortText),
    price: allowNull(isPrice),
    nextRenewal: allowNull(isValidDate),
    renewalAnchorDay: allowNull(requireInteger(1, 31)),
    firstChargeDate: allowNull(isValidDate),
    trialEndDate: allowNull(isValidDate),
    cancellationNoticeDays: allowNull(
      requireInteger(0, limits.MAX_NOTICE_DAYS),
    ),
    renewalMode: requireKeyOf(labels.RENEWAL_MODE_LABELS),
    paymentMethod: allowNull(isShortText),
    notes: allowNull(requireText(limits.MAX_NOTES_LENGTH)),
    reminderDays: allowNull(requireInteger(0, limits.MAX_REMINDER_DAYS)),
    status: requireKeyOf(labels.STATUS_LABELS),
    priceHistory: value =>
      Array.isArray(value) &&
      value.every(entry => findBrokenRule(PRICE_ENTRY_RULES, entry) === null),
    createdAt: isTimestamp,
  },
  secretRefs: {
    ...COMMON_RULES,
    serviceId: isId,
    kind: requireKeyOf(labels.SECRET_KIND_LABELS),
    label: isShortText,
    keychainKey: (value, record) => value === getKeychainKey(record),
    secretUpdatedAt: isTimestamp,
    expiryDate: allowNull(isValidDate),
  },
  accounts: {
    ...COMMON_RULES,
    serviceId: isId,
    role: requireKeyOf(labels.ROLE_LABELS),
    username: isShortText,
    accountId: allowNull(isShortText),
    passwordRefId: allowNull(isId),
    signInMethod: requireKeyOf(labels.SIGN_IN_METHOD_LABELS),
    passkeyLocation: (value, { signInMethod }) =>
      signInMethod === 'passkey'
        ? Object.keys(labels.PASSKEY_LOCATION_LABELS).includes(value)
        : value === null,
    shortcutUrl: allowNull(
      value => typeof value === 'string' && getShortcutHost(value) !== null,
    ),
  },
};

function findBrokenRule(rules, record) {
  return (
    Object.keys(rules).find(
      fieldName => !rules[fieldName](record?.[fieldName], record ?? {}),
    ) ?? null
  );
}

/**
 * The name of the first invalid field of `record`, or null. An optional field
 * is present with the value null. Unknown fields are ignored.
 */
export function findInvalidField(collectionName, record) {
  return findBrokenRule(RULES[collectionName], record);
}
