import React from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Card from '../../Components/Card';
import FieldRow from '../../Components/Form/FieldRow';
import FormScreen from '../../Components/Form/FormScreen';
import SelectField from '../../Components/Form/SelectField';
import TextField from '../../Components/Form/TextField';
import ServiceIcon from '../../Components/ServiceIcon';
import { CATEGORY_LABELS } from '../../Constants/labels';
import { useServiceForm } from '../../Hooks/useServiceForm';
import { sizes, spacing } from '../../theme';
import { createOptions } from '../../Utils/options';
import PaymentMethodField from './PaymentMethodField';
import PriceFields from './PriceFields';
import RenewalFields from './RenewalFields';

const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);

function NameField({ catalogId }) {
  const name = useWatch({ name: 'name' });
  return (
    <View style={styles.nameRow}>
      <View style={styles.icon}>
        <ServiceIcon name={name} catalogId={catalogId} size={sizes.input} />
      </View>
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        style={styles.nameField}
      />
    </View>
  );
}

function EditCardScreen({ navigation, route }) {
  const isNew = !route.params.serviceId;

  function showSavedCard(serviceId) {
    if (isNew) {
      const [tabsRoute] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [tabsRoute, { name: 'CardDetail', params: { serviceId } }],
      });
    } else {
      navigation.goBack();
    }
  }

  const { editForm, catalogId } = useServiceForm(route.params, showSavedCard);
  return (
    <FormScreen title={isNew ? 'New card' : 'Edit card'} editForm={editForm}>
      <Card>
        <NameField catalogId={catalogId} />
        <FieldRow>
          <TextField name="plan" label="Plan" placeholder="Optional" />
          <SelectField
            name="category"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
        </FieldRow>
      </Card>
      <PriceFields />
      <RenewalFields />
      <Card>
        <PaymentMethodField />
        <TextField
          multiline
          autoCorrect
          name="notes"
          label="Notes"
          hint="Notes aren’t stored in the keychain. Add secrets as keys."
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: spacing.md },
  icon: { marginTop: 25 },
  nameField: { flex: 1 },
});

export default EditCardScreen;
