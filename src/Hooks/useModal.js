import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { modalClosed, modalOpened } from '../Redux/slices/sessionSlice';
import { useIsLocked } from './useLock';

const DISMISSAL_DURATION = 400;

/** While the caller is mounted, a dialog that opens by itself waits. */
export function useBlockQueuedModals() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(modalOpened());
    return () => {
      dispatch(modalClosed());
    };
  }, [dispatch]);
}

/** Closes a mounted sheet or dialog when the app locks. Returns whether it may show. */
export function useModal(onClose) {
  const isLocked = useIsLocked();
  useBlockQueuedModals();

  useEffect(() => {
    if (isLocked) {
      onClose();
    }
  }, [isLocked, onClose]);

  return !isLocked;
}

/** For a dialog that opens by itself: iOS cannot present it until every other modal has gone. */
export function useQueuedModal(isRequested) {
  const hasOpenModal = useSelector(state => state.session.modalCount > 0);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isRequested) {
      setIsOpen(false);
    } else if (!hasOpenModal) {
      const timer = setTimeout(() => setIsOpen(true), DISMISSAL_DURATION);
      return () => clearTimeout(timer);
    }
  }, [isRequested, hasOpenModal]);

  return isRequested && isOpen;
}
