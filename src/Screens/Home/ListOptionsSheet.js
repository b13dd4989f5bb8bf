import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import ChipGroup from '../../Components/ChipGroup';
import Sheet from '../../Components/Sheet';
import { CATEGORY_LABELS, STATUS_LABELS } from '../../Constants/labels';
import { spacing } from '../../theme';
import { createOptions } from '../../Utils/options';
import { joinParts } from '../../Utils/text';

const SORT_LABELS = { name: 'A–Z', price: 'Price', renewal: 'Next renewal' };
const ALL_OPTION = { value: null, label: 'All' };
const GROUPS = [
  { name: 'sortOrder', label: 'Sort by', options: createOptions(SORT_LABELS) },
  {
    name: 'category',
    label: 'Category',
    options: [ALL_OPTION, ...createOptions(CATEGORY_LABELS)],
  },
  {
    name: 'status',
    label: 'Status',
    options: [ALL_OPTION, ...createOptions(STATUS_LABELS)],
  },
];

export function describeListOptions({ sortOrder, category, status }) {
  return joinParts([
    CATEGORY_LABELS[category],
    STATUS_LABELS[status],
    SORT_LABELS[sortOrder],
  ]);
}

function ListOptionsSheet({ listOptions, onChange, onClose }) {
  return (
    <Sheet title="Sort and filter" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {GROUPS.map(({ name, label, options }) => (
          <React.Fragment key={name}>
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            <ChipGroup
              label={label}
              options={options}
              value={listOptions[name]}
              onChange={value => onChange({ ...listOptions, [name]: value })}
            />
          </React.Fragment>
        ))}
        <Button title="Done" onPress={onClose} style={styles.button} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  label: { marginTop: spacing.md, marginBottom: spacing.xs },
  button: { marginTop: 20 },
});

export default ListOptionsSheet;
