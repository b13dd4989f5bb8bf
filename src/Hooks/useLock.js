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
