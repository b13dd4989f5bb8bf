import sortBy from 'lodash-es/sortBy';
import React, { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../../Components/EmptyState';
import ServiceRow from '../../Components/ServiceRow';
import Sheet from '../../Components/Sheet';
import { getMonthCharges } from '../../Domain/charges';
import { formatShortDate } from '../../Domain/dates';
import {
  describeMonthlyCost,
  describePrice,
  formatMoney,
  isBilled,
} from '../../Domain/money';
import { getServicesPaidWith } from '../../Domain/spending';
import { useServicesByName } from '../../Hooks/useServices';
import { spacing } from '../../theme';

function getRows(services, { type, value, currency }) {
  const billedServices = services.filter(
    service => service.currency === currency && isBilled(service),
  );
  switch (type) {
    case 'month':
      return sortBy(getMonthCharges(billedServices, value), 'date');
    case 'category':
      return billedServices
        .filter(service => service.category === value)
        .map(service => ({ service }));
    default:
      return getServicesPaidWith(services, value).map(service => ({ service }));
  }
}

/** The services behind a figure. `selection.type` is 'month', 'category' or 'paymentMethod'. */
function ServicesSheet({ selection, onClose }) {
  const services = useServicesByName();
  const rows = useMemo(
    () => getRows(services, selection),
    [services, selection],
  );

  function renderRow({ item: { service, date, amount } }) {
    const texts = date
      ? {
          subtitle: formatShortDate(date),
          value: formatMoney(amount, service.currency),
        }
      : { subtitle: describePrice(service), ...describeMonthlyCost(service) };
    return <ServiceRow service={service} onOpen={onClose} {...texts} />;
  }

  return (
    <Sheet title={selection.title} onClose={onClose}>
      <FlatList
        data={rows}
        keyExtractor={({ service, date }) => `${service.id}.${date}`}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank-outline"
            title="No charges"
            message="Nothing renews in this month."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
});

export default ServicesSheet;
