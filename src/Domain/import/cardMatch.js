// A match is `{ entry, card, status }`. `card` is a stored service or a new one, and `status` is:
// 'new'       a new card
// 'existing'  the entry's keys and accounts go to a stored card
// 'completes' a stored card without a contract gets the entry's
// 'sameName'  a new card, though one with that name and other terms is stored
// 'repeat'    an earlier row has the same contract
import { MAX_NAME_LENGTH } from '../../Constants/limits';
import { getCatalogEntry } from '../catalog';
import { describeCycle } from '../cycle';
import { createService } from '../records';
import { normalizeText } from '../search';
import { findEntryByNameWithPlan, getHost } from './catalogMatch';
import { compactName } from './columns';
import { pickServiceFields, truncateText } from './entries';

const SECOND_LEVEL_SUFFIX = /\.(co|com|org|net|ac|gov)\.[a-z]{2}$|\.[^.]+$/;

const createCard = entry => createService(pickServiceFields(entry));

export function createNamedCard(name) {
  const catalogEntry = findEntryByNameWithPlan(name);
  return createService({
    name: truncateText(name, MAX_NAME_LENGTH),
    catalogId: catalogEntry?.id ?? null,
    category: catalogEntry?.category ?? 'other',
  });
}

export function hasContract({
  price,
  nextRenewal,
  plan,
  notes,
  paymentMethod,
}) {
  return [price, nextRenewal, plan, notes, paymentMethod].some(
    value => value !== null,
  );
}

function getTermsKey(service) {
  const { name, plan, price, currency } = service;
  const charge = price ? `${currency} ${describeCycle(service)}` : '';
  return [normalizeText(name), normalizeText(plan ?? ''), price, charge].join(
    '\n',
  );
}

export function appendToGroup(groups, key, value) {
  if (!groups.has(key)) {
    groups.set(key, []);
  }
  groups.get(key).push(value);
}

/** Each stored card matches one row at most, since a person can hold two equal plans. */
export function matchContracts(entries, services, { areRepeatsKept }) {
  const cardsByTerms = new Map();
  const blankCardsByName = new Map();
  const storedNames = new Set(services.map(({ name }) => normalizeText(name)));
  const usedCards = new Set();
  const cardsByRow = new Map();
  for (const service of [...services].reverse()) {
    appendToGroup(cardsByTerms, getTermsKey(service), service);
    if (!hasContract(service)) {
      appendToGroup(blankCardsByName, normalizeText(service.name), service);
    }
  }

  function takeCard(cards = []) {
    let card = cards.pop();
    while (usedCards.has(card)) {
      card = cards.pop();
    }
    if (card) {
      usedCards.add(card);
    }
    return card;
  }

  function matchEntry(entry, termsKey) {
    const name = normalizeText(entry.name);
    const equalCard = takeCard(cardsByTerms.get(termsKey));
    const card = equalCard ?? takeCard(blankCardsByName.get(name));
    if (card) {
      const isCompleted = !hasContract(card) && hasContract(entry);
      return { card, status: isCompleted ? 'completes' : 'existing' };
    }
    return {
      card: createCard(entry),
      status: storedNames.has(name) ? 'sameName' : 'new',
    };
  }

  return entries.map(entry => {
    const termsKey = getTermsKey(entry);
    const rowKey = [
      termsKey,
      entry.nextRenewal,
      entry.status,
      entry.paymentMethod,
      entry.notes,
    ].join('\n');
    if (cardsByRow.has(rowKey) && !areRepeatsKept) {
      return { entry, card: cardsByRow.get(rowKey), status: 'repeat' };
    }
    const match = matchEntry(entry, termsKey);
    cardsByRow.set(rowKey, match.card);
    return { entry, ...match };
  });
}

const getNameKey = name => `name ${compactName(name) || name}`;
const getAccountKey = (username, host) => `account ${host} ${username}`;

/** "nimbus" for console.nimbus.example and for nimbus.co.uk. */
function getSiteName(host) {
  return host.replace(SECOND_LEVEL_SUFFIX, '').split('.').pop();
}

/** Logins for one service share a card, found by name, catalogue entry or address. */
export function matchLogins(entries, services, accounts) {
  const cards = new Map();
  const servicesById = new Map(services.map(service => [service.id, service]));

  function registerCard(card, cardAccounts) {
    const keys = [
      getNameKey(card.name),
      card.catalogId && `catalog ${card.catalogId}`,
      ...cardAccounts.flatMap(({ username, shortcutUrl }) => {
        const host = getHost(shortcutUrl);
        return host ? [`host ${host}`, getAccountKey(username, host)] : [];
      }),
    ];
    keys
      .filter(key => key && !cards.has(key))
      .forEach(key => cards.set(key, card));
  }

  services.forEach(service => registerCard(service, []));
  accounts
    .filter(account => servicesById.has(account.serviceId))
    .forEach(account =>
      registerCard(servicesById.get(account.serviceId), [account]),
    );

  function matchEntry(entry) {
    const { name, catalogId, host } = entry;
    const cardName = getCatalogEntry(catalogId)?.name ?? name;
    const keys = [
      // First, so that a login stays with its card once another card has its name.
      ...entry.accounts.map(({ username }) => getAccountKey(username, host)),
      getNameKey(name),
      getNameKey(cardName),
      catalogId && `catalog ${catalogId}`,
      host && `host ${host}`,
      host && !catalogId && getNameKey(getSiteName(host)),
    ];
    const card =
      keys.map(key => cards.get(key)).find(Boolean) ??
      createCard({ ...entry, name: cardName });
    registerCard(card, entry.accounts);
    return {
      entry,
      card,
      status: servicesById.has(card.id) ? 'existing' : 'new',
    };
  }

  // The second pass sees every new card, as a later import of the same file does.
  entries.forEach(matchEntry);
  return entries.map(matchEntry);
}
