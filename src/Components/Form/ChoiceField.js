import React from 'react';
import { useController } from 'react-hook-form';
import ChipGroup from '../ChipGroup';
import SegmentedControl from '../SegmentedControl';
import Field from './Field';

/** Shows every option at once: two as a segmented control, more as chips. */
function ChoiceField({ name, label, hint, options }) {
  const { field, fieldState } = useController({ name });
  const Control = options.length === 2 ? SegmentedControl : ChipGroup;
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error}
      focusRef={field.ref}
    >
      <Control
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export default ChoiceField;
