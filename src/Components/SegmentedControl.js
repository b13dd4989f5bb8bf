import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** One choice among two to four `options`, `[{ value, label }]`. */
function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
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
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                style={styles.text}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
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
