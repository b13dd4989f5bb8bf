import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectAuthenticationStatus,
  selectIsAppActive,
  selectIsContentVisible,
  selectIsLocked,
} from '../Redux/selectors/session';
import { unlockApp } from '../Redux/thunks/session';

export function useIsLocked() {
  return useSelector(selectIsLocked);
}

export function useIsAppActive() {
  return useSelector(selectIsAppActive);
}

export function useIsContentVisible() {
  return useSelector(selectIsContentVisible);
}

export function useUnlock() {
  const dispatch = useDispatch();
  return {
    status: useSelector(selectAuthenticationStatus),
    unlock: () => dispatch(unlockApp()),
  };
}

/** Closes an open sheet or dialog when the app locks. Returns whether it may show. */
export function useCloseOnLock(isOpen, onClose) {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (isLocked && isOpen) {
      onClose();
    }
  }, [isLocked, isOpen, onClose]);
  return isOpen && !isLocked;
}
