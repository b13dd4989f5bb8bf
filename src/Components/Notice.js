import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing, TONES } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

/** A tinted inline message. `action` holds the props of a LinkButton. */
function Notice({ icon, title, message, tone = 'warning', action, style }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        )}
      </View>
      {action && <LinkButton color={color} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  texts: { flex: 1, paddingVertical: 10 },
});

export default Notice;
