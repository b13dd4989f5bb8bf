import React from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import { getSegmentPosition } from '../../Components/CardSegment';
import MessageCard from '../../Components/MessageCard';
import NavigationRow from '../../Components/NavigationRow';
import Screen from '../../Components/Screen';
import SearchField from '../../Components/SearchField';
import ServiceIcon from '../../Components/ServiceIcon';
import VirtualList from '../../Components/VirtualList';
import { createNamedCard } from '../../Domain/import/cardMatch';
import { useSearchQuery } from '../../Hooks/useSearchQuery';
import { useServiceEntries } from '../../Hooks/useServices';
import { spacing } from '../../theme';
import { formatCount } from '../../Utils/text';

/** Picks the card for the keys of a .env file. */
function CardStep({ keyCount, onChoose }) {
  const search = useSearchQuery();
  const entries = useServiceEntries(search.query);
  const name = search.text.trim();

  function chooseCard(card) {
    Keyboard.dismiss();
    onChoose(card);
  }

  const renderItem = ({ item: { service }, index }) => (
    <NavigationRow
      {...getSegmentPosition(index, entries)}
      leading={
        <ServiceIcon name={service.name} catalogId={service.catalogId} />
      }
      title={service.name}
      subtitle={service.plan}
      onPress={() => chooseCard(service)}
    />
  );

  const newCardRow = (
    <View style={entries.length > 0 && styles.gapAbove}>
      {name ? (
        <NavigationRow
          isFirst
          isLast
          icon="plus"
          tone="accent"
          title="New card"
          subtitle={`Add “${name}”`}
          onPress={() => chooseCard(createNamedCard(name))}
        />
      ) : (
        <MessageCard
          icon="plus"
          message="For a new card, type its name above."
        />
      )}
    </View>
  );

  return (
    <Screen title="Choose a card">
      <View style={styles.toolbar}>
        <AppText color="textSecondary">
          Which card gets the {formatCount(keyCount, 'key')}?
        </AppText>
        <SearchField
          label="Search, or name a new card"
          value={search.text}
          onChangeText={search.setText}
        />
      </View>
      <VirtualList
        data={entries}
        keyExtractor={entry => entry.service.id}
        renderItem={renderItem}
        ListFooterComponent={newCardRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, padding: spacing.lg },
  gapAbove: { marginTop: spacing.md },
});

export default CardStep;
