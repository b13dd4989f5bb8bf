import sortBy from 'lodash-es/sortBy';
import React, { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CURRENCY_CODES, getCurrency } from '../Domain/currencies';
import { filterByQuery, normalizeText } from '../Domain/search';
import { spacing } from '../theme';
import EmptyState from './EmptyState';
import OptionList from './OptionList';
import SearchField from './SearchField';
import Sheet from './Sheet';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF', 'INR'];

function createCurrencyOption(code) {
  const { name, symbols } = getCurrency(code);
  return {
    value: code,
    label: code,
    detail: name,
    searchText: normalizeText([name, ...symbols].join(' ')),
  };
}

/** Lists `value` and the common currencies first. */
function CurrencySheet({ value, onSelect, onClose }) {
  const [query, setQuery] = useState('');
  const options = useMemo(
    () =>
      [...new Set([value, ...COMMON_CODES, ...CURRENCY_CODES])]
        .filter(Boolean)
        .map(createCurrencyOption),
    [value],
  );
  const matches = sortBy(
    filterByQuery(options, query),
    option => option.value !== query.trim().toUpperCase(),
  );

  function selectCurrency(code) {
    onClose();
    onSelect(code);
  }

  return (
    <Sheet title="Currency" isTall onClose={onClose}>
      <SearchField
        label="Search currencies"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matches.length > 0 ? (
        <OptionList
          label="Currency"
          options={matches}
          value={value}
          onSelect={selectCurrency}
          style={styles.list}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title="No such currency"
          message="Try its code or its English name."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flex: 1 },
});

export default CurrencySheet;
