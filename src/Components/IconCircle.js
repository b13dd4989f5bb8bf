import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, sizes, TONES } from '../theme';
import Icon from './Icon';

const CIRCLE_TONES = {
  ...TONES,
  header: { color: 'onHeader', tint: 'headerButton' },
  headerAccent: { color: 'onHeaderAccent', tint: 'headerAccent' },
};

function IconCircle({ icon, tone = 'primary', size = sizes.circle }) {
  const { colors } = useTheme();
  const { color, tint } = CIRCLE_TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default IconCircle;
