import { memoizeByReference } from '../Utils/memoize';
import { describeExpiry, isExpiryNear } from './keyExpiry';
import { isLive } from './records';
import { normalizeText } from './search';

function createEntry(serviceEntry, title, secretRef, account) {
  const sortKey = normalizeText(title);
  return {
    id: (account ?? secretRef).id,
    service: serviceEntry.service,
    title,
    secretRef,
    account,
    sortKey,
    searchText: `${sortKey} ${serviceEntry.searchText}`,
  };
}

// Keys come before accounts. lodash's sortBy costs more to set up than these short lists take to sort.
function compareEntries(first, second) {
  if (Boolean(first.account) !== Boolean(second.account)) {
    return first.account ? 1 : -1;
  }
  return (
    Number(first.sortKey > second.sortKey) -
    Number(first.sortKey < second.sortKey)
  );
}

function getEntriesOfService(serviceEntry, { keys, accounts }, secretRefsById) {
  const entries = keys.map(key =>
    createEntry(serviceEntry, key.label, key, null),
  );
  for (const account of accounts) {
    const passwordRef = secretRefsById[account.passwordRefId];
    entries.push(
      createEntry(
        serviceEntry,
        account.username,
        isLive(passwordRef) ? passwordRef : null,
        account,
      ),
    );
  }
  return entries.sort(compareEntries);
}

/**
 * Returns a function from a service entry to one entry per key and account. It caches,
 * so editing one service rebuilds only that service's entries. A key's `account` is
 * null, and so is the `secretRef` of an account with no password.
 */
export function createCredentialIndex(credentialsByServiceId, secretRefsById) {
  return memoizeByReference(serviceEntry => {
    const credentials = credentialsByServiceId[serviceEntry.service.id];
    return credentials
      ? getEntriesOfService(serviceEntry, credentials, secretRefsById)
      : [];
  });
}

/** Why an entry needs attention, as `[{ text, tone }]`. `secretProblems` maps ids to problems. */
export function getAttentionReasons(
  { service, secretRef, account },
  secretProblems,
  today,
) {
  const reasons = [];
  const problem = secretRef && secretProblems[secretRef.id];
  if (problem) {
    const isUnreadable = problem === 'unreadable';
    reasons.push(
      isUnreadable
        ? { text: 'Can’t be read', tone: 'error' }
        : { text: 'Not on this device', tone: 'warning' },
    );
  }
  if (secretRef && isExpiryNear(secretRef, today)) {
    reasons.push(describeExpiry(secretRef, today));
  }
  if (!account && service.status === 'cancelled') {
    reasons.push({ text: 'Service cancelled', tone: 'error' });
  }
  return reasons;
}
