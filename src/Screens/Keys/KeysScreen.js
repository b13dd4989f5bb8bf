import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import React, { useEffect, useRef, useState } from 'react';
import Button from '../../Components/Button';
import { getSegmentPosition } from '../../Components/CardSegment';
import EmptyState from '../../Components/EmptyState';
import EmptyTab from '../../Components/EmptyTab';
import Screen from '../../Components/Screen';
import SearchToolbar from '../../Components/SearchToolbar';
import SectionHeader from '../../Components/SectionHeader';
import VirtualList from '../../Components/VirtualList';
import { useCaptureBlock } from '../../Hooks/useCaptureBlock';
import { useCredentialList } from '../../Hooks/useCredentialList';
import { useSearchQuery } from '../../Hooks/useSearchQuery';
import { createOptions } from '../../Utils/options';
import AttentionPreview from './AttentionPreview';
import CredentialRow from './CredentialRow';

const FILTER_LABELS = {
  all: 'All',
  keys: 'Keys',
  accounts: 'Accounts',
  attention: 'Needs attention',
};
const FILTER_OPTIONS = createOptions(FILTER_LABELS);
const SECTION_TITLES = { ...FILTER_LABELS, all: 'Everything' };

/** The route parameter `reviewQuery` shows the keys of a service that was just cancelled. */
function KeysScreen({ navigation, route }) {
  const list = useRef(null);
  const isFocused = useIsFocused();
  const search = useSearchQuery();
  const [filter, setFilter] = useState('all');
  const { entries, attentionEntries, hasCredentials } = useCredentialList({
    query: search.query,
    filter,
    isFocused,
  });
  const reviewQuery = route.params?.reviewQuery;
  const { setText } = search;
  const isSearching = search.query.trim() !== '';
  useCaptureBlock(isFocused);
  useScrollToTop(list);

  useEffect(() => {
    if (reviewQuery) {
      setText(reviewQuery);
      setFilter('attention');
      navigation.setParams({ reviewQuery: undefined });
    }
  }, [reviewQuery, setText, navigation]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.query, filter]);

  function showEverything() {
    setText('');
    setFilter('all');
  }

  if (!hasCredentials) {
    return (
      <EmptyTab
        screenTitle="Keys"
        icon="key-outline"
        title="No keys or accounts yet"
        message="Add them on a service’s card, and they’re all here, ready to copy."
      />
    );
  }

  const header = (
    <>
      {filter === 'all' && !isSearching && attentionEntries.length > 0 && (
        <AttentionPreview
          entries={attentionEntries}
          onShowAll={() => setFilter('attention')}
        />
      )}
      {entries.length > 0 && (
        <SectionHeader
          title={isSearching ? 'Matches' : SECTION_TITLES[filter]}
        />
      )}
    </>
  );
  const emptyProps =
    filter === 'attention' && !isSearching
      ? {
          icon: 'check',
          tone: 'success',
          title: 'Nothing needs attention',
          message: 'No key is expiring, left over or missing.',
        }
      : {
          icon: 'magnify',
          title: 'No matches',
          message: 'Search by label, username or service.',
        };

  return (
    <Screen isTab title="Keys">
      <SearchToolbar
        label="Search keys and accounts"
        search={search}
        filterLabel="Show"
        filterOptions={FILTER_OPTIONS}
        filter={filter}
        onChangeFilter={setFilter}
      />
      <VirtualList
        ref={list}
        data={entries}
        renderItem={({ item, index }) => (
          <CredentialRow entry={item} {...getSegmentPosition(index, entries)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState {...emptyProps}>
            <Button
              variant="tinted"
              title="Show everything"
              onPress={showEverything}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

export default KeysScreen;
