import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, spacing } from '../theme';

function Card({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 16px -6px ${colors.shadow}`,
  },
}));

export default Card;
