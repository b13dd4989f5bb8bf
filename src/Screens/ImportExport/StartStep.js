import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import IconCircle from '../../Components/IconCircle';
import MessageCard from '../../Components/MessageCard';
import NavigationRow from '../../Components/NavigationRow';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import ScrollPage from '../../Components/ScrollPage';
import SectionHeader from '../../Components/SectionHeader';
import { useExport } from '../../Hooks/useExport';
import { useHasServices } from '../../Hooks/useServices';
import { spacing } from '../../theme';

const SOURCES = [
  {
    icon: 'table',
    title: 'Subscriptions',
    detail: 'Your spreadsheet as CSV, Wallos, or a Renewkey export',
  },
  {
    icon: 'account-key-outline',
    title: 'Sign-ins',
    detail: 'Bitwarden, 1Password, Apple Passwords or Chrome',
  },
  {
    icon: 'key-outline',
    title: 'Keys',
    detail: 'A .env file or AWS credentials',
  },
];

function ExportRows() {
  const { isExporting, saveSpreadsheet, saveBackup } = useExport();
  return (
    <>
      <NavigationRow
        isFirst
        icon="file-table-outline"
        title="Spreadsheet"
        subtitle="Your services as a CSV file"
        disabled={isExporting}
        onPress={saveSpreadsheet}
      />
      <NavigationRow
        isLast
        icon="archive-arrow-down-outline"
        title="Backup"
        subtitle="Every card, key label and account, to restore later"
        disabled={isExporting}
        onPress={saveBackup}
      />
      <Notice
        tone="primary"
        icon="shield-lock-outline"
        message="Neither file contains a key or a password. Those stay in the keychain."
        style={styles.notice}
      />
    </>
  );
}

function StartStep({ isPicking, onPickFile, onPaste }) {
  const hasServices = useHasServices();
  return (
    <Screen title="Import and export">
      <ScrollPage>
        <SectionHeader title="Import" />
        <Card>
          {SOURCES.map(({ icon, title, detail }) => (
            <View key={title} style={styles.source}>
              <IconCircle icon={icon} tone="accent" />
              <View style={styles.texts}>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {detail}
                </AppText>
              </View>
            </View>
          ))}
          <View style={styles.actions}>
            <Button
              icon="tray-arrow-down"
              title="Choose a file"
              isBusy={isPicking}
              onPress={onPickFile}
            />
            <Button
              isSmall
              variant="plain"
              title="Paste .env text"
              disabled={isPicking}
              onPress={onPaste}
            />
          </View>
        </Card>
        <SectionHeader title="Export" />
        {hasServices ? (
          <ExportRows />
        ) : (
          <MessageCard
            icon="tray-arrow-up"
            message="Nothing to export yet. Add or import a service first."
          />
        )}
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});

export default StartStep;
