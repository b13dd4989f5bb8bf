import sortBy from 'lodash-es/sortBy';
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

/**
 * One entry per key and account, in the order of `serviceEntries`. A key's `account`
 * is null, and so is the `secretRef` of an account with no password.
 */
export function getCredentialEntries(
  serviceEntries,
  credentialsByServiceId,
  secretRefsById,
) {
  return serviceEntries.flatMap(serviceEntry => {
    const { keys = [], accounts = [] } =
      credentialsByServiceId[serviceEntry.service.id] ?? {};
    const keyEntries = keys.map(key =>
      createEntry(serviceEntry, key.label, key, null),
    );
    const accountEntries = accounts.map(account => {
      const passwordRef = secretRefsById[account.passwordRefId];
      return createEntry(
        serviceEntry,
        account.username,
        isLive(passwordRef) ? passwordRef : null,
        account,
      );
    });
    return [
      ...sortBy(keyEntries, 'sortKey'),
      ...sortBy(accountEntries, 'sortKey'),
    ];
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
