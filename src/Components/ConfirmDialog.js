import React from 'react';
import { View } from 'react-native';
import Dialog from 'react-native-dialog';
import { createThemedStyles } from '../context/ThemeContext';
import { useIsAppActive } from '../Hooks/useLock';
import { useModal } from '../Hooks/useModal';
import { radius, spacing, typography } from '../theme';
import Button from './Button';

const MAX_DIALOG_FONT_SCALE = 1.5;

/** Open while mounted. `onDismiss`, which defaults to `onCancel`, is any closing but by a button. */
function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
}) {
  const styles = useStyles();
  const mayShow = useModal(onDismiss);
  // A native modal is above the privacy cover, so it leaves while the cover shows.
  const isAppActive = useIsAppActive();
  if (!mayShow || !isAppActive) {
    return null;
  }
  return (
    <Dialog.Container
      visible
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onBackdropPress={onDismiss}
      onRequestClose={onDismiss}
      contentStyle={styles.dialog}
      blurStyle={styles.surface}
      headerStyle={styles.header}
    >
      <Dialog.Title
        role="heading"
        maxFontSizeMultiplier={MAX_DIALOG_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Dialog.Title>
      <Dialog.Description
        maxFontSizeMultiplier={MAX_DIALOG_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Dialog.Description>
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'danger' : 'main'}
          title={confirmTitle}
          onPress={onConfirm}
        />
        <Button variant="plain" title={cancelTitle} onPress={onCancel} />
      </View>
    </Dialog.Container>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: 296,
    minWidth: 0,
    margin: 0,
    padding: 20,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.iconOutline,
    borderRadius: radius.header,
    backgroundColor: colors.surface,
  },
  surface: { backgroundColor: colors.surface },
  header: { margin: spacing.xs },
  title: {
    ...typography.heading,
    fontWeight: 'normal',
    textAlign: 'center',
    color: colors.text,
  },
  message: {
    ...typography.body,
    marginTop: spacing.sm,
    textAlign: 'center',
    color: colors.textSecondary,
  },
  actions: { gap: spacing.xs, marginTop: spacing.lg },
}));

export default ConfirmDialog;
