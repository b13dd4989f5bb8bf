import React, { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { useModal } from '../Hooks/useModal';
import { useReducedMotion } from '../Hooks/useReducedMotion';
import { radius, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import PrivacyCover from './PrivacyCover';

const SLIDE_DISTANCE = 80;

/** A bottom sheet, open while mounted. `isTall` fixes its height, for a list that filters. */
function Sheet({ title, onClose, isTall = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const mayShow = useModal(onClose);

  useEffect(() => {
    const slideIn = Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    slideIn.start();
    return slideIn.stop;
  }, [translateY, isMotionReduced]);

  if (!mayShow) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            {
              paddingBottom: insets.bottom + spacing.sm,
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              tone="neutral"
              size={36}
              label="Close"
              onPress={onClose}
            />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <PrivacyCover />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.surface,
  },
  tallSheet: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
}));

export default Sheet;
