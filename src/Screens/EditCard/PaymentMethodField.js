import React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import ChipGroup from '../../Components/ChipGroup';
import TextField from '../../Components/Form/TextField';
import { normalizeText } from '../../Domain/search';
import { usePaymentMethods } from '../../Hooks/useServices';

const MAX_SUGGESTION_COUNT = 4;

function PaymentMethodField() {
  const { setValue } = useFormContext();
  const text = useWatch({ name: 'paymentMethod' });
  const suggestions = usePaymentMethods()
    .filter(
      name =>
        name !== text &&
        normalizeText(name).includes(normalizeText(text.trim())),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <TextField
      name="paymentMethod"
      label="Payment method"
      placeholder="Such as Visa 4242"
    >
      {suggestions.length > 0 && (
        <ChipGroup
          label="Already in use"
          options={suggestions.map(name => ({ value: name, label: name }))}
          value={text}
          onChange={name =>
            setValue('paymentMethod', name, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </TextField>
  );
}

export default PaymentMethodField;
