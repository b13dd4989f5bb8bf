import React from 'react';
import { Platform, TextInput } from 'react-native';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE, typography } from '../theme';

/** A themed input with no box; its container draws the border and the focus state. */
function AppTextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      // Android fills a selection with this colour as given; iOS makes it translucent.
      selectionColor={
        Platform.OS === 'android' ? colors.selection : colors.primary
      }
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={scheme}
      autoCorrect={false}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default AppTextInput;
