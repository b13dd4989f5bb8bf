import upperFirst from 'lodash-es/upperFirst';
import React from 'react';
import { ScrollView, View } from 'react-native';
import { SYNC_BADGES } from '../Constants/syncBadges';
import { createThemedStyles } from '../context/ThemeContext';
import { describeSyncStatus, formatSyncTime } from '../Domain/syncText';
import { useAnnouncement } from '../Hooks/useAnnouncement';
import { useConfirmUpload, useSyncDetails, useSyncNow } from '../Hooks/useSync';
import { useToday } from '../Hooks/useToday';
import { radius, spacing } from '../theme';
import { formatInteger } from '../Utils/text';
import AppText from './AppText';
import Badge from './Badge';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';

function DetailRow({ name, children }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{name}</AppText>
      {children}
    </View>
  );
}

function UploadButtons({ onClose }) {
  const styles = useStyles();
  const { isPending, errorMessage, start } = useConfirmUpload();
  return (
    <View style={styles.buttons}>
      {errorMessage !== null && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={errorMessage}
        />
      )}
      <Button
        icon="cloud-upload-outline"
        title="Upload to iCloud"
        isBusy={isPending}
        onPress={start}
      />
      <Button variant="plain" title="Not now" onPress={onClose} />
    </View>
  );
}

function SyncNowButton() {
  const { isPending, start } = useSyncNow();
  return (
    <Button icon="sync" title="Sync now" isBusy={isPending} onPress={start} />
  );
}

function SyncSheet({ onClose }) {
  const styles = useStyles();
  const today = useToday();
  const details = useSyncDetails();
  const { status, isSupported, lastSyncedAt, dirtyCount } = details;
  const { title, message } = describeSyncStatus(details);
  useAnnouncement(title);
  return (
    <Sheet title="Sync" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <AppText variant="strong">{title}</AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <View style={styles.rows}>
          <DetailRow name="Status">
            <Badge {...SYNC_BADGES[status]} />
          </DetailRow>
          {isSupported && (
            <>
              <DetailRow name="Last sync">
                <AppText variant="bodyStrong">
                  {upperFirst(formatSyncTime(lastSyncedAt, today))}
                </AppText>
              </DetailRow>
              <DetailRow name="Changes waiting">
                <AppText variant="bodyStrong">
                  {dirtyCount === 0 ? 'None' : formatInteger(dirtyCount)}
                </AppText>
              </DetailRow>
            </>
          )}
        </View>
        {status === 'paused' && <UploadButtons onClose={onClose} />}
        {status !== 'paused' && isSupported && <SyncNowButton />}
        {!isSupported && (
          <Button variant="tinted" title="Done" onPress={onClose} />
        )}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  summary: { gap: spacing.xs },
  rows: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.input,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttons: { gap: spacing.xs },
}));

export default SyncSheet;
