import React from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Card from '../../Components/Card';
import DeleteButton from '../../Components/DeleteButton';
import CheckboxField from '../../Components/Form/CheckboxField';
import ChoiceField from '../../Components/Form/ChoiceField';
import FormScreen from '../../Components/Form/FormScreen';
import SecretField from '../../Components/Form/SecretField';
import TextField from '../../Components/Form/TextField';
import {
  PASSKEY_LOCATION_LABELS,
  ROLE_LABELS,
  SIGN_IN_METHOD_LABELS,
} from '../../Constants/labels';
import { useAccountForm } from '../../Hooks/useAccountForm';
import { useCaptureBlock } from '../../Hooks/useCaptureBlock';
import { spacing } from '../../theme';
import { createOptions } from '../../Utils/options';

const ROLE_OPTIONS = createOptions(ROLE_LABELS);
const METHOD_OPTIONS = createOptions(SIGN_IN_METHOD_LABELS);
const LOCATION_OPTIONS = createOptions(PASSKEY_LOCATION_LABELS);

function EditAccountScreen({ route }) {
  useCaptureBlock();
  const { editForm, original, readStoredValue, removeAccount } = useAccountForm(
    route.params,
  );
  const [signInMethod, password, isPasswordRemoved] = useWatch({
    name: ['signInMethod', 'password', 'isPasswordRemoved'],
    control: editForm.form.control,
  });
  const isNew = !route.params.accountRecordId;
  return (
    <FormScreen
      title={isNew ? 'New account' : 'Edit account'}
      editForm={editForm}
    >
      <Card>
        <ChoiceField name="role" label="Role" options={ROLE_OPTIONS} />
        <TextField
          name="username"
          label="Username"
          inputMode="email"
          autoCapitalize="none"
        />
        <TextField
          name="accountId"
          label="Account ID"
          placeholder="Optional"
          autoCapitalize="none"
        />
        {!isPasswordRemoved && (
          <SecretField
            name="password"
            label="Password"
            hint="Optional. Stored only in the keychain."
            readStoredValue={readStoredValue}
          />
        )}
        {readStoredValue && password === '' && (
          <CheckboxField
            name="isPasswordRemoved"
            label="Remove the saved password"
          />
        )}
      </Card>
      <Card>
        <ChoiceField
          name="signInMethod"
          label="Sign-in method"
          options={METHOD_OPTIONS}
        />
        {signInMethod === 'passkey' && (
          <ChoiceField
            name="passkeyLocation"
            label="Passkey location"
            hint="Only the location is saved, never the passkey."
            options={LOCATION_OPTIONS}
          />
        )}
        <TextField
          name="shortcutUrl"
          label="Sign-in page"
          placeholder="console.example.com"
          inputMode="url"
          autoCapitalize="none"
        />
      </Card>
      {!isNew && (
        <DeleteButton
          title="Delete account"
          question={`Delete “${original.username}”?`}
          message="Its password is removed from the keychain for good. The account at the service isn’t affected."
          onDelete={removeAccount}
          style={styles.deleteButton}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: spacing.lg },
});

export default EditAccountScreen;
