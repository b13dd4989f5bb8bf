import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useShowToast } from '../context/ToastContext';
import {
  getKeyFields,
  getKeyFormValues,
  validateKeyForm,
} from '../Domain/credentialForms';
import { createSecretRef } from '../Domain/records';
import { selectSecretProblems } from '../Redux/selectors/session';
import { deleteKey, saveKey } from '../Redux/thunks/credentials';
import { readSecret } from '../Redux/thunks/secretReads';
import { trimToNull } from '../Utils/text';
import { useSecretRef } from './useCard';
import { useEditForm } from './useEditForm';
import { useRunAction } from './useRunAction';
import { useStoredSecretReader } from './useStoredSecretReader';

/** Edits the key `secretRefId`, or a new key of `serviceId`. */
export function useKeyForm({ serviceId, secretRefId }) {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const storedRef = useSecretRef(secretRefId);
  const hasProblem = useSelector(
    state => secretRefId in selectSecretProblems(state),
  );
  const [original] = useState(
    () => storedRef ?? createSecretRef({ serviceId, label: '' }),
  );
  const [storedAccessKeyId, setStoredAccessKeyId] = useState('');

  function saveValues(values) {
    const isIdChanged =
      values.kind === 'accessKey' && values.accessKeyId !== storedAccessKeyId;
    const secret = {
      value: values.secretValue,
      accessKeyId: isIdChanged ? trimToNull(values.accessKeyId) : undefined,
    };
    return dispatch(saveKey(original, getKeyFields(values), secret));
  }

  const editForm = useEditForm({
    defaultValues: getKeyFormValues(original),
    validate: values => validateKeyForm(values, !secretRefId),
    save: saveValues,
    savedMessage: 'Key saved.',
  });
  const { getValues, resetField } = editForm.form;

  // The access key ID is in the keychain item, not in the record.
  useEffect(() => {
    if (secretRefId && original.kind === 'accessKey') {
      runAction(readSecret(original), item => {
        if (item?.accessKeyId && getValues('accessKeyId') === '') {
          setStoredAccessKeyId(item.accessKeyId);
          resetField('accessKeyId', { defaultValue: item.accessKeyId });
        }
      });
    }
  }, [secretRefId, original, runAction, getValues, resetField]);

  return {
    editForm,
    original,
    readStoredValue: useStoredSecretReader(hasProblem ? null : storedRef),
    removeKey: () =>
      runAction(deleteKey(secretRefId), () => {
        showToast({ title: 'Key deleted.' });
        editForm.leaveForm();
      }),
  };
}
