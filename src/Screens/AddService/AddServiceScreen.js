import React, { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getSegmentPosition } from '../../Components/CardSegment';
import EmptyState from '../../Components/EmptyState';
import NavigationRow from '../../Components/NavigationRow';
import Screen from '../../Components/Screen';
import SearchToolbar from '../../Components/SearchToolbar';
import SectionHeader from '../../Components/SectionHeader';
import ServiceIcon from '../../Components/ServiceIcon';
import VirtualList from '../../Components/VirtualList';
import { CATEGORY_LABELS } from '../../Constants/labels';
import { searchCatalog } from '../../Domain/catalog';
import { useSearchQuery } from '../../Hooks/useSearchQuery';
import { spacing } from '../../theme';
import { createOptions } from '../../Utils/options';

const CATEGORY_OPTIONS = [
  { value: null, label: 'All' },
  ...createOptions(CATEGORY_LABELS),
];
const MAX_SHOWN_ALIAS_COUNT = 3;

function createSection(title, entries) {
  const rows = entries.map((entry, index) => ({
    key: entry.id,
    entry,
    ...getSegmentPosition(index, entries),
  }));
  return rows.length === 0 ? [] : [{ key: title, title }, ...rows];
}

function getItems(query, category) {
  const entries = searchCatalog(query, category);
  if (query.trim() !== '' || category !== null) {
    return createSection(
      query.trim() ? 'Matches' : CATEGORY_LABELS[category],
      entries,
    );
  }
  return [
    ...createSection(
      'Popular',
      entries.filter(entry => entry.isPopular),
    ),
    ...createSection(
      'More services',
      entries.filter(entry => !entry.isPopular),
    ),
  ];
}

function AddServiceScreen({ navigation }) {
  const search = useSearchQuery();
  const [category, setCategory] = useState(null);
  const items = useMemo(
    () => getItems(search.query, category),
    [search.query, category],
  );
  const customName = search.text.trim();

  function openForm(prefill) {
    Keyboard.dismiss();
    navigation.navigate('EditCard', { prefill });
  }

  function renderItem({ item: { title, entry, isFirst, isLast } }) {
    if (title) {
      return <SectionHeader title={title} />;
    }
    return (
      <NavigationRow
        isFirst={isFirst}
        isLast={isLast}
        leading={<ServiceIcon name={entry.name} catalogId={entry.id} />}
        title={entry.name}
        subtitle={
          entry.aliases.slice(0, MAX_SHOWN_ALIAS_COUNT).join(', ') ||
          CATEGORY_LABELS[entry.category]
        }
        onPress={() =>
          openForm({
            name: entry.name,
            catalogId: entry.id,
            category: entry.category,
          })
        }
      />
    );
  }

  const customRow = (
    <View style={styles.customRow}>
      <NavigationRow
        isFirst
        isLast
        icon="pencil-plus-outline"
        tone="accent"
        title="Custom"
        subtitle={
          customName
            ? `Add “${customName}”`
            : 'Any service, with a name you choose'
        }
        onPress={() =>
          openForm({ name: customName, category: category ?? 'other' })
        }
      />
    </View>
  );

  return (
    <Screen title="Add service">
      <SearchToolbar
        label="Search popular services"
        search={search}
        filterLabel="Category"
        filterOptions={CATEGORY_OPTIONS}
        filter={category}
        onChangeFilter={setCategory}
      />
      <VirtualList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={customRow}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="Not in the list"
            message="Tap Custom to add it anyway."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ customRow: { marginTop: spacing.xs } });

export default AddServiceScreen;
