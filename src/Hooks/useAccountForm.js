import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useShowToast } from '../context/ToastContext';
import {
  getAccountFields,
  getAccountFormValues,
  validateAccountForm,
} from '../Domain/credentialForms';
import { createAccount } from '../Domain/records';
import { selectAccountsById } from '../Redux/selectors/records';
import { deleteAccount, saveAccount } from '../Redux/thunks/credentials';
import { useSecretRef } from './useCard';
import { useEditForm } from './useEditForm';
import { useRunAction } from './useRunAction';
import { useStoredSecretReader } from './useStoredSecretReader';

/** Edits the account `accountRecordId`, or a new account of `serviceId`. */
export function useAccountForm({ serviceId, accountRecordId }) {
  const dispatch = useDispatch();
  const store = useStore();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [original] = useState(
    () =>
      selectAccountsById(store.getState())[accountRecordId] ??
      createAccount({ serviceId, username: '' }),
  );
  const editForm = useEditForm({
    defaultValues: getAccountFormValues(original),
    validate: validateAccountForm,
    save: values =>
      dispatch(saveAccount(original, getAccountFields(values), values)),
    savedMessage: 'Account saved.',
  });
  return {
    editForm,
    original,
    readStoredValue: useStoredSecretReader(
      useSecretRef(original.passwordRefId),
    ),
    removeAccount: () =>
      runAction(deleteAccount(accountRecordId), () => {
        showToast({ title: 'Account deleted.' });
        editForm.leaveForm();
      }),
  };
}
