import { useNavigation, usePreventRemove } from '@react-navigation/native';
import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';
import { useCallback, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { useShowToast } from '../context/ToastContext';
import { getUserMessage } from '../Utils/errors';

/**
 * A react-hook-form form that asks before discarding changes.
 * `validate(values)` maps field names, in screen order, to a message or null.
 * `save(values)` persists them; `onSaved` then leaves the screen.
 */
export function useEditForm({
  defaultValues,
  validate,
  save,
  savedMessage,
  onSaved,
}) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [blockedAction, setBlockedAction] = useState(null);
  const mayLeave = useRef(false);
  const isSaving = useRef(false);
  const form = useForm({
    defaultValues,
    // Its own focusing follows mount order, which puts a conditional field last.
    shouldFocusError: false,
    resolver: values => ({
      values,
      errors: mapValues(pickBy(validate(values)), message => ({
        type: 'validate',
        message,
      })),
    }),
  });

  usePreventRemove(form.formState.isDirty, ({ data }) =>
    mayLeave.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  function leaveForm(navigate = navigation.goBack) {
    mayLeave.current = true;
    navigate();
  }

  function showFirstError(errors) {
    const [[fieldName, { message }]] = Object.entries(errors);
    form.setFocus(fieldName);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function saveValues(values) {
    if (isSaving.current || mayLeave.current) {
      return;
    }
    isSaving.current = true;
    try {
      await save(values);
      showToast({ title: savedMessage });
      leaveForm(onSaved);
    } catch (error) {
      if (error.fieldName) {
        form.setError(error.fieldName, { message: error.message });
        showFirstError({ [error.fieldName]: error });
      } else {
        showToast({ title: getUserMessage(error), isError: true });
      }
    } finally {
      isSaving.current = false;
    }
  }

  return {
    form,
    submit: form.handleSubmit(saveValues, showFirstError),
    isSubmitting: form.formState.isSubmitting,
    leaveForm,
    isDiscardPending: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      leaveForm(() => navigation.dispatch(blockedAction));
    },
    cancelDiscard: useCallback(() => setBlockedAction(null), []),
  };
}
