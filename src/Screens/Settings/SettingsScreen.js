import React from 'react';
import { StyleSheet } from 'react-native';
import NavigationRow from '../../Components/NavigationRow';
import Screen from '../../Components/Screen';
import ScrollPage from '../../Components/ScrollPage';
import SectionHeader from '../../Components/SectionHeader';
import SegmentedControl from '../../Components/SegmentedControl';
import { useSettings } from '../../Hooks/useSettings';
import { spacing } from '../../theme';
import { createOptions } from '../../Utils/options';
import ReminderSettings from './ReminderSettings';
import SyncRow from './SyncRow';

const LOCK_OPTIONS = [
  { value: 0, label: 'Right away' },
  { value: 1, label: 'After 1 min' },
  { value: 5, label: 'After 5 min' },
];
const APPEARANCE_OPTIONS = createOptions({
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

function ChoiceSetting({ title, name, options }) {
  const { settings, changeSettings } = useSettings();
  return (
    <>
      <SectionHeader title={title} />
      <SegmentedControl
        label={title}
        options={options}
        value={settings[name]}
        onChange={value => changeSettings({ [name]: value })}
        style={styles.control}
      />
    </>
  );
}

function SettingsScreen({ navigation }) {
  return (
    <Screen isTab title="Settings">
      <ScrollPage>
        <ReminderSettings />
        <ChoiceSetting
          title="Lock on return"
          name="lockAfterMin"
          options={LOCK_OPTIONS}
        />
        <ChoiceSetting
          title="Appearance"
          name="appearance"
          options={APPEARANCE_OPTIONS}
        />
        <SectionHeader title="Your data" />
        <SyncRow />
        <NavigationRow
          icon="swap-vertical"
          title="Import and export"
          subtitle="Exports never contain keys"
          onPress={() => navigation.navigate('ImportExport')}
        />
        <NavigationRow
          isLast
          icon="shield-check-outline"
          title="About"
          subtitle="No ads, no tracking, no server"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({ control: { marginHorizontal: spacing.lg } });

export default SettingsScreen;
