import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';

/** The `isFirst` and `isLast` props for the row at `index` of `rows`. */
export function getSegmentPosition(index, rows) {
  return { isFirst: index === 0, isLast: index === rows.length - 1 };
}

/** One row's part of a card, so that a virtualised list still looks like one card. */
function CardSegment({ isFirst = false, isLast = false, children }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  segment: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: `0 10px 14px -8px ${colors.shadow}`,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));

export default CardSegment;
