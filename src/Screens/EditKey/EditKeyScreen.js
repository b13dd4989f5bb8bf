import React from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Card from '../../Components/Card';
import DeleteButton from '../../Components/DeleteButton';
import ChoiceField from '../../Components/Form/ChoiceField';
import DateField from '../../Components/Form/DateField';
import FormScreen from '../../Components/Form/FormScreen';
import SecretField from '../../Components/Form/SecretField';
import { SECRET_INPUT_PROPS } from '../../Components/Form/secretInputProps';
import TextField from '../../Components/Form/TextField';
import { SECRET_KIND_LABELS } from '../../Constants/labels';
import { useCaptureBlock } from '../../Hooks/useCaptureBlock';
import { useKeyForm } from '../../Hooks/useKeyForm';
import { spacing } from '../../theme';
import { createOptions } from '../../Utils/options';

const KIND_OPTIONS = createOptions(SECRET_KIND_LABELS);

function EditKeyScreen({ route }) {
  useCaptureBlock();
  const { editForm, original, readStoredValue, removeKey } = useKeyForm(
    route.params,
  );
  const kind = useWatch({ name: 'kind', control: editForm.form.control });
  const isNew = !route.params.secretRefId;
  // A password is listed as a key only when its account is gone.
  const kindOptions = KIND_OPTIONS.filter(
    ({ value }) => value !== 'consolePassword' || value === original.kind,
  );
  return (
    <FormScreen title={isNew ? 'New key' : 'Edit key'} editForm={editForm}>
      <Card>
        <TextField
          name="label"
          label="Label"
          placeholder="Such as prod"
          autoCapitalize="none"
        />
        <ChoiceField name="kind" label="Kind" options={kindOptions} />
        {kind === 'accessKey' && (
          <TextField
            {...SECRET_INPUT_PROPS}
            name="accessKeyId"
            label="Access key ID"
            placeholder="Optional"
          />
        )}
        <SecretField
          isTall
          name="secretValue"
          label="Secret value"
          hint="Stored only in the keychain."
          readStoredValue={readStoredValue}
        />
      </Card>
      <Card>
        <DateField
          name="expiryDate"
          label="Expiry date"
          hint="Optional. You get a reminder before this day."
        />
      </Card>
      {!isNew && (
        <DeleteButton
          title="Delete key"
          question={`Delete “${original.label}”?`}
          message="It’s removed from the keychain for good, but stays valid until you revoke it with the service."
          onDelete={removeKey}
          style={styles.deleteButton}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: spacing.lg },
});

export default EditKeyScreen;
