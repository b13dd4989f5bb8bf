import React, { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import Card from '../../Components/Card';
import CurrencySheet from '../../Components/CurrencySheet';
import ChoiceField from '../../Components/Form/ChoiceField';
import Field from '../../Components/Form/Field';
import FieldRow from '../../Components/Form/FieldRow';
import PickerBox from '../../Components/Form/PickerBox';
import TextField from '../../Components/Form/TextField';
import Notice from '../../Components/Notice';
import { CYCLE_LABELS } from '../../Constants/labels';
import { formatMoney } from '../../Domain/money';
import { getFormMonthlyEquivalent } from '../../Domain/serviceForm';
import { createOptions } from '../../Utils/options';

const CYCLE_OPTIONS = createOptions(CYCLE_LABELS);
const UNIT_OPTIONS = createOptions({ months: 'Months', days: 'Days' });

function CurrencyField() {
  const { trigger } = useFormContext();
  const { field } = useController({ name: 'currency' });
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(currency) {
    field.onChange(currency);
    // The typed price can have more decimals than the new currency.
    trigger('price');
  }

  return (
    <Field label="Currency">
      <PickerBox
        label="Currency"
        text={field.value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          value={field.value}
          onSelect={selectCurrency}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

function MonthlyEquivalent() {
  const values = useWatch();
  const amount = getFormMonthlyEquivalent(values);
  return amount === null ? null : (
    <Notice
      tone="primary"
      icon="equal"
      title={`${formatMoney(amount, values.currency)} a month`}
    />
  );
}

function PriceFields() {
  const isCustomCycle = useWatch({ name: 'cycle' }) === 'custom';
  return (
    <Card>
      <FieldRow>
        <TextField
          name="price"
          label="Price"
          placeholder="Optional"
          inputMode="decimal"
        />
        <CurrencyField />
      </FieldRow>
      <ChoiceField name="cycle" label="Billing cycle" options={CYCLE_OPTIONS} />
      {isCustomCycle && (
        <FieldRow>
          <TextField name="customCount" label="Every" inputMode="numeric" />
          <ChoiceField name="customUnit" label="Unit" options={UNIT_OPTIONS} />
        </FieldRow>
      )}
      <MonthlyEquivalent />
    </Card>
  );
}

export default PriceFields;
