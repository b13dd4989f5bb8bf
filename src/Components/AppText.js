import React from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE, typography } from '../theme';

/** `variant` is a key of `typography`; `color` is a key of the theme's colours. */
function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.base, styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { includeFontPadding: false },
});

export default AppText;
