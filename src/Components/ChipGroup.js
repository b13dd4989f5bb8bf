import React from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** One choice among `options`, `[{ value, label }]`. The chips wrap unless `isScrollable`. */
function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.scrollable : styles.wrapping]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scrollable: { paddingHorizontal: spacing.lg },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7.5,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));

export default ChipGroup;
