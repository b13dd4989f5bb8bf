import React, { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppTextInput from '../AppTextInput';
import Field from './Field';
import InputBox from './InputBox';

/** `children` go under the input. There is no `maxLength`: it would cut a paste silently. */
function TextField({ name, label, hint, style, children, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error} style={style}>
      <InputBox isFocused={isFocused} hasError={fieldState.invalid}>
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
      </InputBox>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 14 },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});

export default TextField;
