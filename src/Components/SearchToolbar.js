import React from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import ChipGroup from './ChipGroup';
import SearchField from './SearchField';

/** A search field and filter chips, fixed above a list. `search` is from `useSearchQuery`. */
function SearchToolbar({
  label,
  search,
  filterLabel,
  filterOptions,
  filter,
  onChangeFilter,
}) {
  return (
    <View style={styles.toolbar}>
      <SearchField
        label={label}
        value={search.text}
        onChangeText={search.setText}
        style={styles.search}
      />
      <ChipGroup
        isScrollable
        label={filterLabel}
        options={filterOptions}
        value={filter}
        onChange={onChangeFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  search: { marginHorizontal: spacing.lg },
});

export default SearchToolbar;
