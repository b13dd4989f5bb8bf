import React, { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { useCurrentToast, useShowToast } from '../context/ToastContext';
import { spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

const SHORT_DURATION = 3000;
const LONG_DURATION = 7000;
// Clears the tab bar and a form's Save button.
const BOTTOM_OFFSET = 84;

function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();
  const showToast = useShowToast();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(
        [toast.title, toast.detail].filter(Boolean).join(' '),
      );
      const timer = setTimeout(
        () => showToast(null),
        toast.isError || toast.action ? LONG_DURATION : SHORT_DURATION,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, showToast]);

  if (!toast) {
    return null;
  }
  const { title, detail, isError, action } = toast;

  function runToastAction() {
    showToast(null);
    action.onPress();
  }

  return (
    <KeyboardStickyView
      style={[
        styles.position,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        !action && styles.passive,
      ]}
    >
      <View role="alert" style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'toastError' : 'toastSuccess'}
        />
        <AppText color="onToast" style={styles.text}>
          <AppText variant="bodyStrong" color="onToast">
            {title}
          </AppText>
          {detail ? ` ${detail}` : ''}
        </AppText>
        {action && (
          <LinkButton
            color="toastAction"
            title={action.label}
            onPress={runToastAction}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: spacing.lg,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 20px -6px ${colors.scrim}`,
  },
  text: { flex: 1, paddingVertical: 15 },
}));

export default Toast;
