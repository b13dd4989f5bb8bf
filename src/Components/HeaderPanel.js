import React from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';
import HeaderShape from './HeaderShape';

const OVERSCROLL_HEIGHT = 1000;

/** The lower part of a tall header. It is the first thing in a list and scrolls away. */
function HeaderPanel({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View>
      <View style={styles.overscroll} />
      <View style={styles.panel}>
        <HeaderShape offset={insets.top + sizes.headerBar} />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Fills the gap that iOS opens above the list when it is pulled down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  panel: {
    overflow: 'hidden',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: 20,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
}));

export default HeaderPanel;
