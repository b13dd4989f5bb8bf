import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getAttentionReasons } from '../Domain/credentialList';
import { filterByQuery } from '../Domain/search';
import {
  selectAttentionEntries,
  selectCredentialEntries,
} from '../Redux/selectors/credentials';
import { selectSecretRefsById } from '../Redux/selectors/records';
import { selectSecretProblems } from '../Redux/selectors/session';
import { scanKeychain } from '../Redux/thunks/secretReads';
import { useIsContentVisible } from './useLock';
import { useToday } from './useToday';

// Lets the list draw first, and makes one scan of a burst of changes.
const SCAN_DELAY = 250;

/** `filter` is 'all', 'keys', 'accounts' or 'attention'. Scans the keychain while `isFocused`. */
export function useCredentialList({ query, filter, isFocused }) {
  const dispatch = useDispatch();
  const allEntries = useSelector(selectCredentialEntries);
  const attentionEntries = useSelector(selectAttentionEntries);
  const secretRefs = useSelector(selectSecretRefsById);
  const isVisible = useIsContentVisible() && isFocused;

  useEffect(() => {
    if (isVisible) {
      // Without the scan, Copy still reports each missing secret.
      const timer = setTimeout(
        () => dispatch(scanKeychain()).catch(() => {}),
        SCAN_DELAY,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, isVisible, secretRefs]);

  const sourceEntries = filter === 'attention' ? attentionEntries : allEntries;
  const filteredEntries = useMemo(
    () =>
      filter === 'keys' || filter === 'accounts'
        ? sourceEntries.filter(
            entry => Boolean(entry.account) === (filter === 'accounts'),
          )
        : sourceEntries,
    [sourceEntries, filter],
  );
  const entries = useMemo(
    () => filterByQuery(filteredEntries, query),
    [filteredEntries, query],
  );
  return { entries, attentionEntries, hasCredentials: allEntries.length > 0 };
}

export function useAttentionReasons(entry) {
  return getAttentionReasons(
    entry,
    useSelector(selectSecretProblems),
    useToday(),
  );
}
