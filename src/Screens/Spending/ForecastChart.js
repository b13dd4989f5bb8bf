import sumBy from 'lodash-es/sumBy';
import React from 'react';
import { View } from 'react-native';
import AppText from '../../Components/AppText';
import Card from '../../Components/Card';
import Touchable from '../../Components/Touchable';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatMonth } from '../../Domain/dates';
import { formatMoney } from '../../Domain/money';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../theme';
import { formatCount } from '../../Utils/text';

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 4;

/** Each bar is a button whose label is its text equivalent. */
function ForecastChart({
  forecast,
  undatedCount,
  currency,
  selectedMonthIndex,
  onSelectMonth,
}) {
  const styles = useStyles();
  const maxAmount = Math.max(1, ...forecast.map(month => month.amount));
  const selectedMonth =
    forecast.find(month => month.monthIndex === selectedMonthIndex) ??
    forecast[0];
  return (
    <Card>
      <View style={styles.header}>
        <View accessible>
          <AppText variant="caption" color="textSecondary">
            Next 12 months
          </AppText>
          <AppText variant="title">
            {formatMoney(sumBy(forecast, 'amount'), currency)}
          </AppText>
        </View>
        <View accessible style={styles.selectedTotal}>
          <AppText variant="caption" color="textSecondary">
            {formatMonth(selectedMonth.monthIndex, 'MMMM')}
          </AppText>
          <AppText variant="strong" color="accent">
            {formatMoney(selectedMonth.amount, currency)}
          </AppText>
        </View>
      </View>
      <View style={styles.bars}>
        {forecast.map(month => (
          <Touchable
            key={month.monthIndex}
            label={`${formatMonth(month.monthIndex)}, ${formatMoney(month.amount, currency)}`}
            onPress={() => onSelectMonth(month.monthIndex)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                month.amount === 0 && styles.emptyBar,
                month === selectedMonth && styles.selectedBar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (month.amount / maxAmount) * MAX_BAR_HEIGHT,
                  ),
                },
              ]}
            />
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {formatMonth(month.monthIndex, 'MMM')[0]}
            </AppText>
          </Touchable>
        ))}
      </View>
      {undatedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          Leaves out {formatCount(undatedCount, 'service')} with no renewal
          date.
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  selectedTotal: { alignItems: 'flex-end', paddingBottom: 2 },
  bars: {
    minHeight: MAX_BAR_HEIGHT + 22,
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { width: '72%', borderRadius: 6, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.divider },
  selectedBar: { backgroundColor: colors.accent },
}));

export default ForecastChart;
