import React from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { spacing } from '../theme';

/** Holds a screen's main button above the home indicator or the keyboard. */
function StickyFooter({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

export default StickyFooter;
