import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';

const SHAPE_TOP = -70;

/** The tilted square of a tall header. `offset` is the parent's distance from the top of the screen. */
function HeaderShape({ offset = 0 }) {
  const styles = useStyles();
  return <View style={[styles.shape, { top: SHAPE_TOP - offset }]} />;
}

const useStyles = createThemedStyles(colors => ({
  shape: {
    position: 'absolute',
    right: -60,
    width: 260,
    height: 260,
    borderRadius: 70,
    backgroundColor: colors.headerShape,
    transform: [{ rotate: '-25deg' }],
    pointerEvents: 'none',
  },
}));

export default HeaderShape;
