import React from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing, TONES } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  main: { color: 'onAccent', tint: 'accent' },
  tinted: TONES.primary,
  danger: TONES.error,
  plain: { color: 'primary', tint: 'transparent' },
  onHeader: { color: 'brand', tint: 'onHeader' },
  onHeaderPlain: { color: 'onHeader', tint: 'headerPill' },
};

/** `label` overrides `title` for screen readers. */
function Button({
  title,
  label = title,
  icon,
  variant = 'main',
  isSmall,
  isBusy,
  disabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { color, tint } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[tint] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 18 : 22} color={color} />
      )}
      <AppText
        variant={isSmall ? 'bodyStrong' : 'strong'}
        color={color}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  title: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
