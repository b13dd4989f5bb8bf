import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { createService } from '../Domain/records';
import { getNextRenewalDate } from '../Domain/renewal';
import {
  getServiceFields,
  getServiceFormValues,
  validateServiceForm,
} from '../Domain/serviceForm';
import { selectService } from '../Redux/selectors/records';
import { selectSettings, selectToday } from '../Redux/selectors/session';
import { saveService } from '../Redux/thunks/services';
import { useEditForm } from './useEditForm';

function getOriginalService(state, { serviceId, prefill }) {
  const service = selectService(state, serviceId);
  return service
    ? {
        ...service,
        nextRenewal: getNextRenewalDate(service, selectToday(state)),
      }
    : createService({
        name: '',
        currency: selectSettings(state).lastCurrency,
        ...prefill,
      });
}

/** Edits the service `serviceId`, or a new one with the fields of `prefill`. */
export function useServiceForm({ serviceId, prefill }, onSaved) {
  const dispatch = useDispatch();
  const store = useStore();
  const [original] = useState(() =>
    getOriginalService(store.getState(), { serviceId, prefill }),
  );
  const defaultValues = getServiceFormValues(original);

  function saveValues(values) {
    // An untouched form does not return every field as stored: it drops an ended trial.
    const untouched = { ...original, ...getServiceFields(defaultValues) };
    return dispatch(saveService(untouched, getServiceFields(values)));
  }

  const editForm = useEditForm({
    defaultValues,
    validate: validateServiceForm,
    save: saveValues,
    savedMessage: 'Card saved.',
    onSaved: () => onSaved(original.id),
  });
  return { editForm, catalogId: original.catalogId };
}
