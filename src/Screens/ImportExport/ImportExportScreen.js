import { usePreventRemove } from '@react-navigation/native';
import React, { useCallback, useState } from 'react';
import ConfirmDialog from '../../Components/ConfirmDialog';
import { useCaptureBlock } from '../../Hooks/useCaptureBlock';
import { useImportFile } from '../../Hooks/useImportFile';
import { useImportSave } from '../../Hooks/useImportSave';
import { useBlockQueuedModals } from '../../Hooks/useModal';
import CardStep from './CardStep';
import ErrorStep from './ErrorStep';
import PasteStep from './PasteStep';
import ProgressStep from './ProgressStep';
import QuestionStep from './QuestionStep';
import ResultStep from './ResultStep';
import ReviewStep from './ReviewStep';
import StartStep from './StartStep';

// The steps share one route, because a route parameter must not carry a secret.
function ImportExportScreen({ navigation }) {
  const importFile = useImportFile();
  const importSave = useImportSave();
  const { file, parsedFile, question, items, errorMessage } = importFile;
  const { progress, result } = importSave;
  // null, or whether the paste step's field is 'empty' or 'filled'
  const [pasteStatus, setPasteStatus] = useState(null);
  const [isDiscardPending, setIsDiscardPending] = useState(false);
  const cancelDiscard = useCallback(() => setIsDiscardPending(false), []);
  // The notification prompt would cover the advice to delete the original file.
  useBlockQueuedModals();
  useCaptureBlock(Boolean(file || pasteStatus));

  function returnToStart() {
    setIsDiscardPending(false);
    setPasteStatus(null);
    importFile.reset();
    importSave.reset();
  }

  function handleBack() {
    const hasUnsavedInput =
      pasteStatus === 'filled' ||
      file?.isPasted ||
      items?.some(item => item.isSelectable);
    if (progress) {
      importSave.cancel();
    } else if (hasUnsavedInput) {
      setIsDiscardPending(true);
    } else {
      returnToStart();
    }
  }

  const isPastStart = Boolean(file || pasteStatus || errorMessage);
  usePreventRemove(Boolean(progress) || (isPastStart && !result), handleBack);

  function readPastedText(text) {
    setPasteStatus(null);
    importFile.readPastedText(text);
  }

  function renderStep() {
    if (result && !progress) {
      return (
        <ResultStep
          result={result}
          file={file}
          parsedFile={parsedFile}
          onResume={importSave.resume}
          onImportMore={returnToStart}
          onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      );
    }
    if (errorMessage) {
      return (
        <ErrorStep
          message={errorMessage}
          isPicking={importFile.isPicking}
          onPickFile={importFile.pickFile}
        />
      );
    }
    if (items) {
      return (
        <ReviewStep
          importFile={importFile}
          importSave={importSave}
          onClose={returnToStart}
        />
      );
    }
    if (question) {
      return (
        <QuestionStep
          key={question.id}
          question={question}
          onAnswer={importFile.answerQuestion}
        />
      );
    }
    if (importFile.needsCard) {
      return (
        <CardStep
          keyCount={parsedFile.services[0].keys.length}
          onChoose={importFile.chooseCard}
        />
      );
    }
    if (file) {
      return (
        <ProgressStep
          title="Comparing with your cards"
          onCancel={returnToStart}
        />
      );
    }
    if (pasteStatus) {
      return (
        <PasteStep onStatusChange={setPasteStatus} onSubmit={readPastedText} />
      );
    }
    return (
      <StartStep
        isPicking={importFile.isPicking}
        onPickFile={importFile.pickFile}
        onPaste={() => setPasteStatus('empty')}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {isDiscardPending && (
        <ConfirmDialog
          isDestructive
          title="Discard this import?"
          message="Nothing has been saved yet."
          confirmTitle="Discard"
          cancelTitle="Keep going"
          onConfirm={returnToStart}
          onCancel={cancelDiscard}
        />
      )}
    </>
  );
}

export default ImportExportScreen;
