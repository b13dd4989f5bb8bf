import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useShowToast } from '../context/ToastContext';
import { getUserMessage } from '../Utils/errors';

/** Returns `runAction(thunk, onSuccess)`, which shows a failure as a toast and never rejects. */
export function useRunAction() {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  return useCallback(
    (thunk, onSuccess) =>
      dispatch(thunk).then(onSuccess, error =>
        showToast({ title: getUserMessage(error), isError: true }),
      ),
    [dispatch, showToast],
  );
}
