import React from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

function IconButton({ label, onPress, ...circleProps }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <IconCircle {...circleProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
