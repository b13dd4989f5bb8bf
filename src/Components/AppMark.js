import React from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import Icon from './Icon';

function AppMark() {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.tile, styles.backTile]} />
      <View style={styles.tile}>
        <Icon name="key-variant" size={60} color="brand" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 30,
    backgroundColor: colors.onHeader,
  },
  backTile: {
    position: 'absolute',
    backgroundColor: colors.brandAccent,
    transform: [{ rotate: '-10deg' }],
  },
}));

export default AppMark;
