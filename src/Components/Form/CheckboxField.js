import React from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Checkbox from '../Checkbox';
import Touchable from '../Touchable';

function CheckboxField({ name, label }) {
  const { field } = useController({ name });
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      style={styles.row}
    >
      <Checkbox isChecked={field.value} />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -6,
  },
  label: { flex: 1 },
});

export default CheckboxField;
