// Gives each key and account of a file a `status`:
// 'new'       it is added
// 'stored'    the card already has it
// 'repeat'    an earlier row has it
// 'differs'   it would overwrite the secret of the record `storedId`
// 'absent'    the record `storedId` has no value on this device, and would get this one
import { getHost } from './catalogMatch';
import { appendToGroup } from './cardMatch';

const NUMBER_SUFFIX = / #\d+$/;

const getKeySlot = (serviceId, { label }) =>
  `${serviceId} key ${label.replace(NUMBER_SUFFIX, '')}`;
const getAccountSlot = (serviceId, { username }) =>
  `${serviceId} account ${username.toLowerCase()}`;

/**
 * The stored keys and accounts that share a card and a name with one in `matches`, as a Map
 * of `[{ record, secretRefId }]`. Only their secrets are read for the comparison.
 */
export function findSameNameRecords(matches, credentialsByServiceId) {
  const fileSlots = new Set(
    matches.flatMap(({ card, entry }) => [
      ...entry.keys.map(key => getKeySlot(card.id, key)),
      ...entry.accounts.map(account => getAccountSlot(card.id, account)),
    ]),
  );
  const sameNameRecords = new Map();
  const addCandidate = (slot, record, secretRefId) =>
    fileSlots.has(slot) &&
    appendToGroup(sameNameRecords, slot, { record, secretRefId });
  for (const [serviceId, { keys, accounts }] of Object.entries(
    credentialsByServiceId,
  )) {
    keys.forEach(key => addCandidate(getKeySlot(serviceId, key), key, key.id));
    accounts.forEach(account =>
      addCandidate(
        getAccountSlot(serviceId, account),
        account,
        account.passwordRefId,
      ),
    );
  }
  return sameNameRecords;
}

/**
 * `valuesById` holds the readable secrets of `sameNameRecords`. With `isLabelUnique`, as in a
 * .env file, a key with a stored label is that key; otherwise it is added under a numbered label.
 */
export function createCredentialMatcher(
  sameNameRecords,
  valuesById,
  { isLabelUnique },
) {
  const slots = new Map();

  function getSlot(slotName) {
    if (!slots.has(slotName)) {
      const stored = (sameNameRecords.get(slotName) ?? []).map(candidate => ({
        ...candidate,
        value: valuesById.get(candidate.secretRefId),
      }));
      slots.set(slotName, {
        unclaimed: stored,
        storedCount: stored.length,
        addedCount: 0,
        statusByValue: new Map(stored.map(({ value }) => [value, 'stored'])),
      });
    }
    return slots.get(slotName);
  }

  function matchValue(slot, value, isSameRecord) {
    if (slot.statusByValue.has(value)) {
      return { status: slot.statusByValue.get(value) };
    }
    slot.statusByValue.set(value, 'repeat');
    const index = slot.unclaimed.findIndex(isSameRecord);
    if (index < 0) {
      slot.addedCount += 1;
      return { status: 'new' };
    }
    const [candidate] = slot.unclaimed.splice(index, 1);
    return {
      status: candidate.value === undefined ? 'absent' : 'differs',
      storedId: candidate.record.id,
    };
  }

  function matchKey(card, key) {
    const slot = getSlot(getKeySlot(card.id, key));
    const match = matchValue(
      slot,
      key.value,
      ({ value }) => isLabelUnique || value === undefined,
    );
    const number = slot.storedCount + slot.addedCount;
    const isNumbered = match.status === 'new' && number > 1;
    const label = isNumbered
      ? `${key.label.replace(NUMBER_SUFFIX, '')} #${number}`
      : key.label;
    return { ...key, ...match, label };
  }

  function matchAccount(card, account) {
    const slot = getSlot(getAccountSlot(card.id, account));
    if (!account.password && slot.storedCount > 0) {
      return { ...account, status: 'stored' };
    }
    const host = getHost(account.shortcutUrl);
    const isSameSite = ({ record }) =>
      !host || [host, null].includes(getHost(record.shortcutUrl));
    return { ...account, ...matchValue(slot, account.password, isSameSite) };
  }

  return ({ card, entry }) => ({
    keys: entry.keys.map(key => matchKey(card, key)),
    accounts: entry.accounts.map(account => matchAccount(card, account)),
  });
}
