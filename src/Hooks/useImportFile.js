import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { parseImportFile } from '../Domain/import/parseImportFile';
import { selectIsLocked } from '../Redux/selectors/session';
import { pickImportFile, reviewImport } from '../Redux/thunks/importFiles';
import { getUserMessage } from '../Utils/errors';
import { useIsLocked } from './useLock';

function parseFile(file, answers) {
  try {
    return { parsedFile: file && parseImportFile({ ...file, answers }) };
  } catch (error) {
    return { parseMessage: getUserMessage(error) };
  }
}

/**
 * Takes a file from the picker to its review items. The file stays in this component's
 * state, which survives a lock and is dropped by `reset` and on unmount.
 */
export function useImportFile() {
  const { dispatch, getState } = useStore();
  const isLocked = useIsLocked();
  const [state, setState] = useState({});
  const { file, answers, targetCard, items, message, isPicking } = state;
  const update = changes => setState(current => ({ ...current, ...changes }));
  const { parsedFile, parseMessage } = useMemo(
    () => parseFile(file, answers),
    [file, answers],
  );
  const question = parsedFile?.questions[0];
  const needsCard =
    parsedFile?.source === 'dotenv' &&
    parsedFile.services.length > 0 &&
    !targetCard;
  const needsItems =
    Boolean(parsedFile) && !question && !needsCard && !items && !message;

  // The comparison reads the keychain, so it starts again after a lock.
  useEffect(() => {
    if (!needsItems || isLocked) {
      return;
    }
    let isCurrent = true;
    const finish = changes =>
      isCurrent && setState(current => ({ ...current, ...changes }));
    dispatch(reviewImport(parsedFile, targetCard)).then(
      result => finish({ items: result }),
      error =>
        !selectIsLocked(getState()) &&
        finish({ message: getUserMessage(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, getState, needsItems, isLocked, parsedFile, targetCard]);

  async function pickFile() {
    update({ isPicking: true });
    try {
      const pickedFile = await dispatch(pickImportFile());
      setState(current =>
        pickedFile ? { file: pickedFile } : { ...current, isPicking: false },
      );
    } catch (error) {
      setState({ message: getUserMessage(error) });
    }
  }

  return {
    file,
    parsedFile,
    question,
    needsCard,
    targetCard,
    items,
    isPicking: Boolean(isPicking),
    errorMessage: message ?? parseMessage,
    pickFile,
    readPastedText: text =>
      setState({ file: { fileName: '', text, isPasted: true } }),
    answerQuestion: value =>
      update({ answers: { ...answers, [question.id]: value } }),
    chooseCard: card => update({ targetCard: card }),
    askAgain: answers || targetCard ? () => setState({ file }) : null,
    reset: () => setState({}),
  };
}
