import { useLayoutEffect } from 'react';
import { useDispatch } from 'react-redux';
import {
  secretScreenHidden,
  secretScreenShown,
} from '../Redux/slices/sessionSlice';

/** Blocks screenshots and recording while the calling screen is mounted and `isEnabled`. */
export function useCaptureBlock(isEnabled = true) {
  const dispatch = useDispatch();
  useLayoutEffect(() => {
    if (isEnabled) {
      dispatch(secretScreenShown());
      return () => dispatch(secretScreenHidden());
    }
  }, [dispatch, isEnabled]);
}
