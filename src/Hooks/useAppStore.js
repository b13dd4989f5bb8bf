import { useEffect, useState } from 'react';
import { startListeners } from '../Redux/listeners/startListeners';
import {
  hasPreviousCopy,
  NewerFormatError,
  openDatabase,
  restorePreviousCopy,
} from '../Redux/persistence/database';
import { createAppStore } from '../Redux/store';

async function loadStore(adapters, usesPreviousCopy) {
  try {
    if (usesPreviousCopy) {
      await restorePreviousCopy(adapters.storage);
    }
    return {
      status: 'ready',
      store: createAppStore(adapters, await openDatabase(adapters.storage)),
    };
  } catch (error) {
    return error instanceof NewerFormatError
      ? { status: 'newerFormat' }
      : {
          status: 'unreadable',
          canRestore: await hasPreviousCopy(adapters.storage),
        };
  }
}

/** `status` is 'loading', 'ready', 'unreadable' or 'newerFormat'. */
export function useAppStore(adapters) {
  const [attempt, setAttempt] = useState({ usesPreviousCopy: false });
  const [result, setResult] = useState({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    let stopListeners;
    setResult({ status: 'loading' });
    loadStore(adapters, attempt.usesPreviousCopy).then(nextResult => {
      if (isCurrent) {
        stopListeners =
          nextResult.store && startListeners(nextResult.store, adapters);
        setResult(nextResult);
      }
    });
    return () => {
      isCurrent = false;
      stopListeners?.();
    };
  }, [adapters, attempt]);

  return {
    ...result,
    retry: () => setAttempt({ usesPreviousCopy: false }),
    restore: () => setAttempt({ usesPreviousCopy: true }),
  };
}
