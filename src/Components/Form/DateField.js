import React, { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '../../Domain/dates';
import { useToday } from '../../Hooks/useToday';
import DateSheet from './DateSheet';
import Field from './Field';
import PickerBox from './PickerBox';

function DateField({ name, label, hint }) {
  const { field, fieldState } = useController({ name });
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error}
      focusRef={field.ref}
    >
      <PickerBox
        label={label}
        text={field.value && formatDate(field.value)}
        placeholder="No date"
        icon="calendar-outline"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <DateSheet
          title={label}
          initialDate={field.value ?? today}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export default DateField;
