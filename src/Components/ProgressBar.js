import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radius } from '../theme';

/** Decorative: the text beside it gives the figure. `fraction` is from 0 to 1. */
function ProgressBar({ fraction }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill },
  fill: {
    height: 6,
    minWidth: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));

export default ProgressBar;
