import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';
import AppText from './AppText';
import RadioGroup from './RadioGroup';

/** A RadioGroup of two to four equal segments. */
function SegmentedControl({ style, ...groupProps }) {
  const styles = useStyles();
  return (
    <RadioGroup
      {...groupProps}
      style={[styles.track, style]}
      optionStyle={styles.target}
      renderOption={(label, isSelected) => (
        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
          <AppText
            variant="label"
            color={isSelected ? 'primary' : 'textSecondary'}
            style={styles.text}
          >
            {label}
          </AppText>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 11,
  },
  selectedSegment: {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  text: { textAlign: 'center' },
}));

export default SegmentedControl;
