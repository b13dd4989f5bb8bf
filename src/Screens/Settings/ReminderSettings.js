import range from 'lodash-es/range';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import NavigationRow from '../../Components/NavigationRow';
import Notice from '../../Components/Notice';
import OptionSheet from '../../Components/OptionSheet';
import SectionHeader from '../../Components/SectionHeader';
import { MAX_REMINDER_DAYS } from '../../Constants/limits';
import { formatHour } from '../../Domain/dates';
import { useNotificationPermission } from '../../Hooks/useReminders';
import { useSettings } from '../../Hooks/useSettings';
import { spacing } from '../../theme';
import { formatCount } from '../../Utils/text';

function describeLeadDays(dayCount) {
  return dayCount === 0
    ? 'On the day of a renewal'
    : `${formatCount(dayCount, 'day')} before a renewal`;
}

const ROWS = [
  {
    name: 'defaultReminderDays',
    icon: 'bell-outline',
    title: 'Remind me',
    values: range(MAX_REMINDER_DAYS + 1),
    describeValue: describeLeadDays,
  },
  {
    name: 'reminderHour',
    icon: 'clock-outline',
    title: 'Time of day',
    values: range(24),
    describeValue: formatHour,
  },
];

function ReminderSettings() {
  const { settings, changeSettings } = useSettings();
  const { isOff, hasFailed, enable } = useNotificationPermission();
  const [openRow, setOpenRow] = useState(null);
  return (
    <>
      {isOff && (
        <Notice
          icon="bell-off-outline"
          title="Notifications are off"
          message="Renewal reminders can’t reach you."
          action={{ title: 'Turn on', onPress: enable }}
          style={styles.notice}
        />
      )}
      {hasFailed && !isOff && (
        <Notice
          tone="error"
          icon="bell-alert-outline"
          title="Some reminders aren’t set"
          message="Renewkey tries again each time you open it."
          style={styles.notice}
        />
      )}
      <SectionHeader title="Reminders" />
      {ROWS.map((row, index) => (
        <NavigationRow
          key={row.name}
          isFirst={index === 0}
          isLast={index === ROWS.length - 1}
          icon={row.icon}
          title={row.title}
          subtitle={row.describeValue(settings[row.name])}
          onPress={() => setOpenRow(row)}
        />
      ))}
      {openRow && (
        <OptionSheet
          title={openRow.title}
          options={openRow.values.map(value => ({
            value,
            label: openRow.describeValue(value),
          }))}
          value={settings[openRow.name]}
          onSelect={value => changeSettings({ [openRow.name]: value })}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
});

export default ReminderSettings;
