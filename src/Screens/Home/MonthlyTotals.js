import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import HeaderPanel from '../../Components/HeaderPanel';
import { formatMoney } from '../../Domain/money';
import { useMonthlyTotals } from '../../Hooks/useServices';
import { MAX_FIXED_FONT_SCALE } from '../../theme';

const MAX_DISPLAY_LENGTH = 11;

function Total({ amount, currency, isMain = false }) {
  const text = formatMoney(amount, currency);
  return (
    <View accessible testID="monthly-total" style={styles.total}>
      <AppText
        variant={
          isMain && text.length <= MAX_DISPLAY_LENGTH ? 'display' : 'title'
        }
        color="onHeader"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {text}
      </AppText>
      {!text.includes(currency) && (
        <AppText
          variant={isMain ? 'body' : 'caption'}
          color="onHeaderSecondary"
        >
          {` ${currency}`}
        </AppText>
      )}
    </View>
  );
}

function MonthlyTotals() {
  const [mainTotal, ...otherTotals] = useMonthlyTotals();
  return (
    <HeaderPanel>
      <AppText color="onHeaderSecondary">Monthly total</AppText>
      {mainTotal ? (
        <Total isMain {...mainTotal} />
      ) : (
        <AppText variant="display" color="onHeader">
          —
        </AppText>
      )}
      <View style={styles.otherTotals}>
        {otherTotals.map(total => (
          <Total key={total.currency} {...total} />
        ))}
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 3,
  },
  otherTotals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
});

export default memo(MonthlyTotals);
