import { useState } from 'react';
import { useShowToast } from '../context/ToastContext';
import { exportBackup, exportServicesCsv } from '../Redux/thunks/exportFiles';
import { useRunAction } from './useRunAction';

export function useExport() {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  async function runExport(thunk, title) {
    setIsExporting(true);
    await runAction(
      thunk,
      isSaved =>
        isSaved &&
        showToast({ title, detail: 'It holds no keys or passwords.' }),
    );
    setIsExporting(false);
  }

  return {
    isExporting,
    saveSpreadsheet: () => runExport(exportServicesCsv(), 'Spreadsheet saved.'),
    saveBackup: () => runExport(exportBackup(), 'Backup saved.'),
  };
}
