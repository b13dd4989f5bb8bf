import React from 'react';
import { View } from 'react-native';
import AppText from '../../Components/AppText';
import ServiceIcon from '../../Components/ServiceIcon';
import Touchable from '../../Components/Touchable';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatDate, getDayOfMonth } from '../../Domain/dates';
import { useIsSmallScreen } from '../../Hooks/useIsSmallScreen';
import { MAX_FIXED_FONT_SCALE, radius } from '../../theme';
import { formatCount } from '../../Utils/text';

const ICON_SIZE = 17;
const SMALL_ICON_SIZE = 14;
const MAX_ICON_COUNT = 2;
const MAX_SHOWN_OVERFLOW = 9;

function getDayColor(isSelected, isToday) {
  if (isSelected) {
    return 'onPrimary';
  }
  return isToday ? 'accent' : 'text';
}

function DayCell({ date, charges = [], isToday, isSelected, onSelect }) {
  const styles = useStyles();
  const iconSize = useIsSmallScreen() ? SMALL_ICON_SIZE : ICON_SIZE;
  const shownCharges = charges.slice(
    0,
    charges.length > MAX_ICON_COUNT ? 1 : MAX_ICON_COUNT,
  );
  const overflowCount = charges.length - shownCharges.length;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${isToday ? 'Today, ' : ''}${formatDate(date, 'dddd, MMMM D')}, ${formatCount(charges.length, 'renewal')}`}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.day, isSelected && styles.selectedDay]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={getDayColor(isSelected, isToday)}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.icons}>
        {shownCharges.map(({ service }) => (
          <ServiceIcon
            key={service.id}
            name={service.name}
            catalogId={service.catalogId}
            size={iconSize}
          />
        ))}
        {overflowCount > 0 && (
          <AppText variant="tab" color="textSecondary" allowFontScaling={false}>
            {overflowCount > MAX_SHOWN_OVERFLOW
              ? `${MAX_SHOWN_OVERFLOW}+`
              : `+${overflowCount}`}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 2 },
  day: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedDay: { backgroundColor: colors.primary },
  icons: {
    height: ICON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
}));

export default DayCell;
