import React from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';
import AppText from './AppText';
import RadioGroup from './RadioGroup';

/** A RadioGroup of chips, which wrap unless `isScrollable`. */
function ChipGroup({ isScrollable = false, ...groupProps }) {
  const styles = useStyles();
  const chips = (
    <RadioGroup
      {...groupProps}
      style={[styles.group, isScrollable ? styles.scrollable : styles.wrapping]}
      optionStyle={styles.target}
      renderOption={(label, isSelected) => (
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          <AppText
            variant="label"
            color={isSelected ? 'primary' : 'textSecondary'}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </View>
      )}
    />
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
