import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../Components/ChipGroup';
import EmptyTab from '../../Components/EmptyTab';
import Screen from '../../Components/Screen';
import ScrollPage from '../../Components/ScrollPage';
import SegmentedControl from '../../Components/SegmentedControl';
import { CATEGORY_LABELS } from '../../Constants/labels';
import { formatMonth } from '../../Domain/dates';
import { useSpending } from '../../Hooks/useCharges';
import { useCurrencies } from '../../Hooks/useServices';
import { spacing } from '../../theme';
import BreakdownSection from './BreakdownSection';
import ForecastChart from './ForecastChart';
import ServicesSheet from './ServicesSheet';

const MAX_SEGMENT_COUNT = 4;
const CATEGORY_ICONS = {
  dev: 'code-tags',
  cloud: 'cloud-outline',
  media: 'play-circle-outline',
  productivity: 'briefcase-outline',
  other: 'shape-outline',
};

const describeCategory = category => ({
  name: CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
});
const describePaymentMethod = name =>
  name === null
    ? { name: 'Not set', icon: 'help' }
    : { name, icon: 'credit-card-outline' };

function CurrencyPicker({ currencies, value, onChange }) {
  const props = {
    label: 'Currency',
    options: currencies.map(code => ({ value: code, label: code })),
    value,
    onChange,
  };
  return (
    <View style={styles.picker}>
      {currencies.length > MAX_SEGMENT_COUNT ? (
        <ChipGroup isScrollable {...props} />
      ) : (
        <SegmentedControl style={styles.segments} {...props} />
      )}
    </View>
  );
}

function SpendingScreen() {
  const currencies = useCurrencies();
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const [monthIndex, setMonthIndex] = useState(null);
  const [selection, setSelection] = useState(null);
  const currency = currencies.includes(chosenCurrency)
    ? chosenCurrency
    : currencies[0];
  const { forecast, undatedCount, categories, paymentMethods } =
    useSpending(currency);

  if (!currency) {
    return (
      <EmptyTab
        screenTitle="Spending"
        icon="chart-box-outline"
        title="Nothing to add up yet"
        message="Give an active service a price to see where your money goes."
      />
    );
  }

  const showServices = (type, value, title) =>
    setSelection({ type, value, title, currency });

  function selectMonth(selectedMonthIndex) {
    setMonthIndex(selectedMonthIndex);
    showServices('month', selectedMonthIndex, formatMonth(selectedMonthIndex));
  }

  return (
    <Screen isTab title="Spending">
      <ScrollPage contentStyle={styles.content}>
        {currencies.length > 1 && (
          <CurrencyPicker
            currencies={currencies}
            value={currency}
            onChange={setChosenCurrency}
          />
        )}
        <ForecastChart
          forecast={forecast}
          undatedCount={undatedCount}
          currency={currency}
          selectedMonthIndex={monthIndex}
          onSelectMonth={selectMonth}
        />
        <BreakdownSection
          title="By category"
          groups={categories}
          currency={currency}
          describeGroup={describeCategory}
          onSelect={category =>
            showServices('category', category, CATEGORY_LABELS[category])
          }
        />
        <BreakdownSection
          title="By payment method"
          groups={paymentMethods}
          currency={currency}
          describeGroup={describePaymentMethod}
          onSelect={name =>
            showServices(
              'paymentMethod',
              name,
              name ? `Paid with ${name}` : 'No payment method',
            )
          }
        />
      </ScrollPage>
      {selection && (
        <ServicesSheet
          selection={selection}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  picker: { marginBottom: spacing.md },
  segments: { marginHorizontal: spacing.lg },
});

export default SpendingScreen;
