import { useSelector } from 'react-redux';
import { useShowToast } from '../context/ToastContext';
import { formatDate } from '../Domain/dates';
import {
  selectCredentials,
  selectLiveSecretRef,
  selectService,
} from '../Redux/selectors/records';
import {
  deleteService,
  markRenewed,
  setServiceStatus,
  undoMarkRenewed,
} from '../Redux/thunks/services';
import { useRunAction } from './useRunAction';
import { useToday } from './useToday';

export function useService(serviceId) {
  return useSelector(state => selectService(state, serviceId));
}

export function useCredentials(serviceId) {
  return useSelector(state => selectCredentials(state, serviceId));
}

export function useSecretRef(id) {
  return useSelector(state => selectLiveSecretRef(state, id));
}

export function useCardActions(serviceId) {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const today = useToday();

  function confirmRenewal({ previous, current }) {
    const date = formatDate(current.nextRenewal);
    showToast({
      title: 'Marked renewed.',
      detail:
        current.nextRenewal < today
          ? `Still overdue since ${date}.`
          : `Next: ${date}.`,
      action: {
        label: 'Undo',
        onPress: () => runAction(undoMarkRenewed(previous)),
      },
    });
  }

  function runWithToast(thunk, title, onSuccess) {
    return runAction(thunk, () => {
      showToast({ title });
      onSuccess?.();
    });
  }

  return {
    markRenewed: () => runAction(markRenewed(serviceId), confirmRenewal),
    cancelService: onSuccess =>
      runWithToast(
        setServiceStatus(serviceId, 'cancelled'),
        'Marked as cancelled.',
        onSuccess,
      ),
    reactivateService: () =>
      runWithToast(setServiceStatus(serviceId, 'active'), 'Reactivated.'),
    deleteCard: onSuccess =>
      runWithToast(deleteService(serviceId), 'Card deleted.', onSuccess),
  };
}
