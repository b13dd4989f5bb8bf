import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, spacing, TONES } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

function Badge({ text, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  text: { flexShrink: 1 },
});

export default Badge;
