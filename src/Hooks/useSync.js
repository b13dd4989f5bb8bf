import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../context/AdapterContext';
import {
  selectDirtyIds,
  selectLastSyncedAt,
  selectSyncErrorCode,
  selectSyncStatus,
} from '../Redux/selectors/sync';
import { confirmUpload, syncNow } from '../Redux/thunks/sync';
import { getUserMessage } from '../Utils/errors';

export function useIsSyncSupported() {
  return useAdapters().syncStore.isSupported;
}

export function useSyncStatus() {
  return useSelector(selectSyncStatus);
}

export function useSyncDetails() {
  return {
    isSupported: useIsSyncSupported(),
    status: useSyncStatus(),
    errorCode: useSelector(selectSyncErrorCode),
    lastSyncedAt: useSelector(selectLastSyncedAt),
    dirtyCount: useSelector(state => selectDirtyIds(state).length),
  };
}

// The error is returned, because a toast would appear under the sheet.
function usePendingAction(createThunk) {
  const dispatch = useDispatch();
  const [state, setState] = useState({ isPending: false, errorMessage: null });

  async function start() {
    setState({ isPending: true, errorMessage: null });
    const errorMessage = await dispatch(createThunk()).then(
      () => null,
      getUserMessage,
    );
    setState({ isPending: false, errorMessage });
  }

  return { ...state, start };
}

/** Returns `{ isPending, start }`. */
export function useSyncNow() {
  return usePendingAction(syncNow);
}

/** Returns `{ isPending, errorMessage, start }`. */
export function useConfirmUpload() {
  return usePendingAction(confirmUpload);
}
