import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import React, { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import Badge from '../../Components/Badge';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import LinkButton from '../../Components/LinkButton';
import MessageCard from '../../Components/MessageCard';
import SectionHeader from '../../Components/SectionHeader';
import ShowAllRow from '../../Components/ShowAllRow';
import VirtualList from '../../Components/VirtualList';
import { DEFAULT_LIST_OPTIONS } from '../../Domain/serviceList';
import { useAndroidBack } from '../../Hooks/useAndroidBack';
import { useSearchQuery } from '../../Hooks/useSearchQuery';
import {
  useServiceEntries,
  useUpcomingRenewals,
} from '../../Hooks/useServices';
import { useToday } from '../../Hooks/useToday';
import { formatInteger } from '../../Utils/text';
import HomeSearchBar from './HomeSearchBar';
import ListOptionsSheet, { describeListOptions } from './ListOptionsSheet';
import MonthlyTotals from './MonthlyTotals';
import ServiceSummaryRow from './ServiceSummaryRow';
import UpcomingRow from './UpcomingRow';

const COLLAPSED_UPCOMING_COUNT = 5;

/** The items above "All services". A service entry is the only item with no `type`. */
function getOverviewItems(renewals, today, isExpanded) {
  const collapsedCount =
    renewals.filter(({ date }) => date < today).length +
    COLLAPSED_UPCOMING_COUNT;
  const hasToggle = renewals.length > collapsedCount;
  const shownRenewals = isExpanded
    ? renewals
    : renewals.slice(0, collapsedCount);
  return [
    { type: 'totals' },
    { type: 'upcomingHeader' },
    ...shownRenewals.map((renewal, index) => ({
      ...renewal,
      type: 'upcoming',
      isFirst: index === 0,
      isLast: !hasToggle && index === shownRenewals.length - 1,
    })),
    ...(hasToggle ? [{ type: 'upcomingToggle' }] : []),
    ...(renewals.length === 0 ? [{ type: 'nothingUpcoming' }] : []),
  ];
}

function getItemKey({ type = 'service', service }) {
  return service ? `${type}.${service.id}` : type;
}

function ServiceList({ refreshControl }) {
  const list = useRef(null);
  const today = useToday();
  const search = useSearchQuery();
  const [isSearching, setIsSearching] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [listOptions, setListOptions] = useState(DEFAULT_LIST_OPTIONS);
  const renewals = useUpcomingRenewals();
  const entries = useServiceEntries(search.query, listOptions);

  // Searching hides the overview, so that the results are above the keyboard.
  const topItems = useMemo(
    () => [
      ...(isSearching ? [] : getOverviewItems(renewals, today, isExpanded)),
      { type: 'allHeader' },
      { type: 'search' },
    ],
    [isSearching, renewals, today, isExpanded],
  );
  const items = useMemo(() => topItems.concat(entries), [topItems, entries]);

  function startSearch() {
    setIsSearching(true);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  function cancelSearch() {
    Keyboard.dismiss();
    search.setText('');
    setIsSearching(false);
  }

  function showAllServices() {
    search.setText('');
    setListOptions({
      ...DEFAULT_LIST_OPTIONS,
      sortOrder: listOptions.sortOrder,
    });
  }

  useScrollToTop(list);
  useAndroidBack(useIsFocused() && isSearching, cancelSearch);

  function renderItem({ item, index }) {
    switch (item.type) {
      case 'totals':
        return <MonthlyTotals />;
      case 'upcomingHeader':
        return (
          <SectionHeader title="Renewing in 30 days">
            {renewals.length > 0 && (
              <Badge text={formatInteger(renewals.length)} />
            )}
          </SectionHeader>
        );
      case 'upcoming':
        return (
          <UpcomingRow
            service={item.service}
            date={item.date}
            isFirst={item.isFirst}
            isLast={item.isLast}
          />
        );
      case 'upcomingToggle':
        return (
          <ShowAllRow
            count={renewals.length}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        );
      case 'nothingUpcoming':
        return (
          <MessageCard
            icon="check-circle-outline"
            tone="success"
            message="Nothing renews in the next 30 days."
          />
        );
      case 'allHeader':
        return (
          <SectionHeader title="All services">
            <LinkButton
              icon="tune-variant"
              title={describeListOptions(listOptions)}
              label={`Sort and filter, ${describeListOptions(listOptions)}`}
              onPress={() => setIsSheetOpen(true)}
            />
          </SectionHeader>
        );
      case 'search':
        return (
          <HomeSearchBar
            search={search}
            isSearching={isSearching}
            onStart={startSearch}
            onCancel={cancelSearch}
          />
        );
      default:
        return (
          <ServiceSummaryRow
            service={item.service}
            showsRenewal={listOptions.sortOrder === 'renewal'}
            isFirst={index === topItems.length}
            isLast={index === items.length - 1}
          />
        );
    }
  }

  return (
    <>
      <VirtualList
        ref={list}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        stickyHeaderIndices={[topItems.length - 1]}
        refreshControl={refreshControl}
        ListFooterComponent={
          entries.length === 0 && (
            <EmptyState
              icon="magnify"
              title="No matches"
              message="No service fits this search and these filters."
            >
              <Button
                variant="tinted"
                title="Show all services"
                onPress={showAllServices}
              />
            </EmptyState>
          )
        }
      />
      {isSheetOpen && (
        <ListOptionsSheet
          listOptions={listOptions}
          onChange={setListOptions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export default ServiceList;
