import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Card from '../../Components/Card';
import IconButton from '../../Components/IconButton';
import { formatMonth } from '../../Domain/dates';
import { formatMoney } from '../../Domain/money';
import {
  getFirstWeekday,
  getMonthWeeks,
  getWeekdayInitials,
} from '../../Domain/monthGrid';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../theme';
import { formatCount, joinParts } from '../../Utils/text';
import DayCell from './DayCell';

/** `month` is the result of `useCalendarMonth(monthIndex)`. */
function MonthCard({
  monthIndex,
  month,
  today,
  selectedDate,
  onSelectDate,
  onChangeMonth,
}) {
  const firstWeekday = getFirstWeekday();
  const amounts = month.totals.map(({ amount, currency }) =>
    formatMoney(amount, currency),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {formatMonth(monthIndex)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts([formatCount(month.chargeCount, 'renewal'), ...amounts])}
          </AppText>
        </View>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => onChangeMonth(monthIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => onChangeMonth(monthIndex + 1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {getWeekdayInitials(firstWeekday).map((initial, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.weekday}
          >
            {initial}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {getMonthWeeks(monthIndex, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date ? (
                <DayCell
                  key={date}
                  date={date}
                  charges={month.chargesByDate[date]}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelectDate}
                />
              ) : (
                <View key={dayIndex} style={styles.blankCell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  blankCell: { flex: 1 },
});

export default MonthCard;
