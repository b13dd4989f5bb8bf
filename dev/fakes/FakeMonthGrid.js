import React from 'react';
import { View } from 'react-native';
import AppText from '../../src/Components/AppText';
import IconButton from '../../src/Components/IconButton';
import Touchable from '../../src/Components/Touchable';
import { createThemedStyles } from '../../src/context/ThemeContext';
import { formatDate, formatMonth, getDayOfMonth } from '../../src/Domain/dates';
import { getMonthWeeks, getWeekdayInitials } from '../../src/Domain/monthGrid';

function FakeMonthGrid({ monthIndex, value, onChangeMonth, onSelect }) {
  const styles = useStyles();

  function renderDate(date, index) {
    if (!date) {
      return <View key={index} style={styles.cell} />;
    }
    return (
      <Touchable
        key={index}
        label={formatDate(date, 'MMMM D, YYYY')}
        onPress={() => onSelect(date)}
        style={[styles.cell, date === value && styles.selectedCell]}
      >
        <AppText variant="input" color={date === value ? 'onPrimary' : 'text'}>
          {getDayOfMonth(date)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => onChangeMonth(monthIndex - 1)}
        />
        <AppText variant="strong">{formatMonth(monthIndex)}</AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => onChangeMonth(monthIndex + 1)}
        />
      </View>
      <View style={styles.grid}>
        {getWeekdayInitials(0).map((initial, index) => (
          <View key={`weekday.${index}`} style={styles.cell}>
            <AppText color="textSecondary">{initial}</AppText>
          </View>
        ))}
        {getMonthWeeks(monthIndex, 0).flat().map(renderDate)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  selectedCell: { backgroundColor: colors.primary },
}));

export default FakeMonthGrid;
