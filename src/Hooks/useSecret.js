import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SECRET_TIMEOUT_SECONDS } from '../Constants/limits';
import { useAdapters } from '../context/AdapterContext';
import { useShowToast } from '../context/ToastContext';
import { selectSecretProblems } from '../Redux/selectors/session';
import { copySecret, readSecret } from '../Redux/thunks/secretReads';
import { useIsContentVisible } from './useLock';
import { useRunAction } from './useRunAction';

/** Returns a function from a secret's problem to the sentence that explains it. */
export function useDescribeSecretProblem() {
  const { isSynchronized } = useAdapters().keychain;
  return problem => {
    if (problem === 'unreadable') {
      return 'Couldn’t read this from the keychain. Retry, or use Edit to enter it again.';
    }
    return isSynchronized
      ? 'Not on this device yet — waiting for keychain sync'
      : 'Not on this device yet — use Edit to add it';
  };
}

/** Returns `copy(secretRef, fieldName)`, which reports the outcome in a toast. */
export function useCopySecret() {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const describeProblem = useDescribeSecretProblem();
  return (secretRef, fieldName = 'value') => {
    const valueName = secretRef.kind === 'consolePassword' ? 'Password' : 'Key';
    const title = `${fieldName === 'value' ? valueName : 'Access key ID'} copied.`;
    return runAction(copySecret(secretRef, fieldName), problem =>
      showToast(
        problem
          ? { title: describeProblem(problem), isError: true }
          : { title, detail: `Clears in ${SECRET_TIMEOUT_SECONDS} seconds.` },
      ),
    );
  };
}

/** Reads the item on mount, on foreground and after a rotation, and keeps no value. */
export function useSecretCheck({ id, keychainKey, secretUpdatedAt }) {
  const dispatch = useDispatch();
  const isContentVisible = useIsContentVisible();
  const problem = useSelector(state => selectSecretProblems(state)[id] ?? null);
  const [hasAccessKeyId, setHasAccessKeyId] = useState(false);

  const checkSecret = useCallback(async () => {
    // It rejects only when the app locks, and unlocking checks again.
    const item = await dispatch(
      readSecret({ id, keychainKey, secretUpdatedAt }),
    ).catch(() => null);
    setHasAccessKeyId(Boolean(item?.accessKeyId));
    return item !== null;
  }, [dispatch, id, keychainKey, secretUpdatedAt]);

  useEffect(() => {
    if (isContentVisible) {
      checkSecret();
    }
  }, [isContentVisible, checkSecret]);

  return { problem, hasAccessKeyId, checkSecret };
}

/** Holds a revealed item until the timeout, a rotation, or the app or screen being left. */
export function useRevealedSecret(secretRef, isScreenFocused) {
  const runAction = useRunAction();
  const mayReveal = useIsContentVisible() && isScreenFocused;
  const [item, setItem] = useState(null);
  const [secondsLeft, setSecondsLeft] = useState(0);
  const hideTime = useRef(0);
  const isRevealed =
    item !== null &&
    mayReveal &&
    item.secretUpdatedAt >= secretRef.secretUpdatedAt;

  useEffect(() => {
    if (!isRevealed) {
      setItem(null);
      return;
    }
    const timer = setInterval(() => {
      const remainingSeconds = Math.round(
        (hideTime.current - performance.now()) / 1000,
      );
      setSecondsLeft(remainingSeconds);
      if (remainingSeconds <= 0) {
        setItem(null);
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [isRevealed, item]);

  function showItem(nextItem) {
    hideTime.current = performance.now() + SECRET_TIMEOUT_SECONDS * 1000;
    setSecondsLeft(SECRET_TIMEOUT_SECONDS);
    setItem(nextItem);
  }

  return {
    item: isRevealed ? item : null,
    secondsLeft,
    toggleReveal: () =>
      isRevealed ? setItem(null) : runAction(readSecret(secretRef), showItem),
  };
}
