import React, { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Card from '../../Components/Card';
import FormScreen from '../../Components/Form/FormScreen';
import SecretField from '../../Components/Form/SecretField';
import { isDotenv } from '../../Domain/import/dotenv';

function validateValues(values) {
  const message = 'Paste one or more lines written as NAME=value.';
  return {
    values,
    errors: isDotenv(values.text)
      ? {}
      : { text: { type: 'validate', message } },
  };
}

function PasteStep({ onStatusChange, onSubmit }) {
  const form = useForm({
    defaultValues: { text: '' },
    resolver: validateValues,
  });
  const { isDirty } = form.formState;
  useEffect(
    () => onStatusChange(isDirty ? 'filled' : 'empty'),
    [isDirty, onStatusChange],
  );

  const submit = form.handleSubmit(({ text }) => {
    Keyboard.dismiss();
    onSubmit(text);
  });

  return (
    <FormScreen
      title="Paste .env text"
      saveTitle="Continue"
      editForm={{ form, submit }}
    >
      <Card>
        <SecretField
          isTall
          isVerbatim={false}
          name="text"
          label="Variables"
          hint="One NAME=value a line. You choose the card and the keys next."
        />
      </Card>
    </FormScreen>
  );
}

export default PasteStep;
