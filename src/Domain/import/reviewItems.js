// A review item is one checkbox: `{ id, card, title, subtitle, badges, isSelectable,
// isPreselected, overwriteCount }` and what to save: `keys` and `accounts`, or `restore`.
import sortBy from 'lodash-es/sortBy';
import { memoizeByValue } from '../../Utils/memoize';
import { formatCount, joinParts } from '../../Utils/text';
import { describeCycle } from '../cycle';
import { formatDate } from '../dates';
import { formatPriceInput } from '../money';
import { isLive } from '../records';
import { hasContract, matchContracts, matchLogins } from './cardMatch';

const CONTRACT_SOURCES = ['spreadsheet', 'wallos', 'renewkeyCsv'];

// One moment per row is too slow on Hermes.
const formatRenewalDate = memoizeByValue(formatDate);

export const BADGES = {
  stored: { text: 'Already in Renewkey', icon: 'check' },
  repeat: { text: 'Repeats an earlier row', icon: 'content-duplicate' },
  differs: { text: 'Replaces a different saved value', tone: 'warning' },
  absent: {
    text: 'On the card, with no value on this device',
    tone: 'warning',
  },
  sameName: { text: 'Adds a second card with this name', tone: 'warning' },
  completes: { text: 'Fills in your card', tone: 'primary' },
  nameOnly: { text: 'Only a name. It may be a heading.' },
  archived: { text: 'Archived' },
};

/** `targetCard` is the stored or new card that the keys of a .env file go to. */
export function matchEntries(
  { source, services: entries },
  { services, accounts, targetCard },
) {
  if (source === 'dotenv') {
    const status = services.some(({ id }) => id === targetCard.id)
      ? 'existing'
      : 'new';
    return entries.flatMap(({ keys }) =>
      keys.map(key => ({
        entry: { name: key.label, keys: [key], accounts: [] },
        card: targetCard,
        status,
      })),
    );
  }
  return CONTRACT_SOURCES.includes(source)
    ? matchContracts(entries, services, {
        areRepeatsKept: source === 'renewkeyCsv',
      })
    : matchLogins(entries, services, accounts.filter(isLive));
}

export function describeCredentialCounts(keyCount, accountCount) {
  return joinParts([
    keyCount > 0 && formatCount(keyCount, 'key'),
    accountCount > 0 && formatCount(accountCount, 'account'),
  ]);
}

/** Shows the currency's code, since a symbol is what can be misread. */
function describeContract(entry) {
  const { price, currency, nextRenewal } = entry;
  const charge = price
    ? `${formatPriceInput(price, currency)} ${currency} ${describeCycle(entry)}`
    : null;
  return joinParts([
    entry.status === 'cancelled' && 'Cancelled',
    charge ?? (price === 0 ? 'Free' : 'No price'),
    nextRenewal && formatRenewalDate(nextRenewal),
    describeCredentialCounts(entry.keys.length, entry.accounts.length),
  ]);
}

function describeLogin({ name, keys, accounts }) {
  const keyText =
    accounts.length === 0 && keys.length === 1 && keys[0].label !== name
      ? keys[0].label
      : describeCredentialCounts(keys.length, 0);
  return joinParts([accounts[0]?.username, keyText]);
}

function getCardBadge({ entry, card, status }, source) {
  if (status !== 'existing' && status !== 'new') {
    return BADGES[status];
  }
  if (source === 'dotenv' || (status === 'new' && card.name === entry.name)) {
    return null;
  }
  return {
    text:
      status === 'new' ? `On a new card, ${card.name}` : `Adds to ${card.name}`,
    tone: 'primary',
  };
}

function createReviewItem(match, credentials, source) {
  const { entry, card, status } = match;
  const isContract = CONTRACT_SOURCES.includes(source);
  const isUnsaved = credential =>
    !['stored', 'repeat'].includes(credential.status);
  const statuses = [...credentials.keys, ...credentials.accounts].map(
    credential => credential.status,
  );
  const keys = credentials.keys.filter(isUnsaved);
  const accounts = credentials.accounts.filter(isUnsaved);
  const changesCard = isContract && !['existing', 'repeat'].includes(status);
  const isSelectable = changesCard || keys.length + accounts.length > 0;
  const conflicts = ['differs', 'absent'].filter(name =>
    statuses.includes(name),
  );
  const warning = entry.keys[0]?.warning;
  const isRecognised =
    source !== 'passwordManager' ||
    status === 'existing' ||
    Boolean(card.catalogId);
  const isNameOnly =
    source === 'spreadsheet' &&
    !hasContract(entry) &&
    !entry.catalogId &&
    statuses.length === 0;
  const badges = isSelectable
    ? [
        getCardBadge(match, source),
        ...conflicts.map(name => BADGES[name]),
        warning && { text: warning, tone: 'warning' },
        entry.isArchived && BADGES.archived,
        isNameOnly && BADGES.nameOnly,
      ]
    : [
        status === 'repeat' || statuses.includes('repeat')
          ? BADGES.repeat
          : BADGES.stored,
      ];
  return {
    card,
    contract: status === 'completes' ? entry : null,
    keys,
    accounts,
    title: entry.name,
    subtitle: isContract
      ? describeContract(entry)
      : source === 'dotenv'
        ? ''
        : describeLogin(entry),
    hasSecret:
      !isContract &&
      (entry.keys.length > 0 || Boolean(entry.accounts[0]?.password)),
    badges: badges.filter(Boolean),
    isSelectable,
    isPreselected:
      isSelectable &&
      isRecognised &&
      !entry.isArchived &&
      !isNameOnly &&
      conflicts.length === 0 &&
      status !== 'sameName',
    overwriteCount: statuses.filter(name => name === 'differs').length,
  };
}

/** Numbers `items` and orders them: those with a warning, preselected, others, duplicates. */
export function orderReviewItems(items) {
  const getRank = ({ badges, isSelectable, isPreselected }) =>
    [
      badges.some(badge => badge.tone === 'warning'),
      isPreselected,
      isSelectable,
      true,
    ].indexOf(true);
  return sortBy(
    items.map((item, id) => ({ ...item, id })),
    getRank,
  );
}

export function createReviewItems(matches, matchCredentials, source) {
  return orderReviewItems(
    matches.map(match =>
      createReviewItem(match, matchCredentials(match), source),
    ),
  );
}
