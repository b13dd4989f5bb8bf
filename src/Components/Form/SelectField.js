import React, { useState } from 'react';
import { useController } from 'react-hook-form';
import OptionSheet from '../OptionSheet';
import Field from './Field';
import PickerBox from './PickerBox';

function SelectField({ name, label, options }) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} error={fieldState.error} focusRef={field.ref}>
      <PickerBox
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        placeholder="Choose"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export default SelectField;
