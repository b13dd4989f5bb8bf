import { useRef, useState } from 'react';
import { saveImport } from '../Redux/thunks/importSave';
import { useRunAction } from './useRunAction';

const PROGRESS_STEP_COUNT = 100;
const COUNT_NAMES = ['savedCount', 'serviceCount', 'keyCount', 'accountCount'];

function addResults(previous, next) {
  const counts = COUNT_NAMES.map(name => [
    name,
    (previous?.[name] ?? 0) + next[name],
  ]);
  return { ...next, ...Object.fromEntries(counts) };
}

/** `progress` is `{ doneCount, totalCount }` during a save; `result` adds up the attempts so far. */
export function useImportSave() {
  const runAction = useRunAction();
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);
  const isCancelled = useRef(false);
  const isSaving = useRef(false);

  async function saveItems(items, previousResult) {
    if (isSaving.current) {
      return;
    }
    const offset = previousResult?.savedCount ?? 0;
    const totalCount = offset + items.length;
    const stepSize = Math.ceil(totalCount / PROGRESS_STEP_COUNT);
    isSaving.current = true;
    isCancelled.current = false;
    setProgress({ doneCount: offset, totalCount });
    const callbacks = {
      isCancelled: () => isCancelled.current,
      onProgress: count =>
        count % stepSize === 0 &&
        setProgress({ doneCount: offset + count, totalCount }),
    };
    await runAction(saveImport(items, callbacks), attempt =>
      setResult({
        ...addResults(previousResult, attempt),
        totalCount,
        remainingItems: items.slice(attempt.savedCount),
      }),
    );
    isSaving.current = false;
    setProgress(null);
  }

  return {
    progress,
    result,
    start: items => saveItems(items, null),
    resume: () => saveItems(result.remainingItems, result),
    cancel: () => {
      isCancelled.current = true;
    },
    reset: () => setResult(null),
  };
}
