import React, { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAdapters } from '../../context/AdapterContext';
import { useTheme } from '../../context/ThemeContext';
import { useModal } from '../../Hooks/useModal';
import { spacing } from '../../theme';
import Button from '../Button';
import Sheet from '../Sheet';

/** The platform's date picker: a system dialog on Android, a calendar in a sheet on iOS. */
function DateSheet({ title, initialDate, onSelect, onClose }) {
  const { DatePicker } = useAdapters();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(initialDate);
  useModal(onClose);

  function selectDate(selectedDate) {
    onClose();
    onSelect(selectedDate);
  }

  if (DatePicker.isDialog) {
    return (
      <DatePicker value={date} onConfirm={selectDate} onDismiss={onClose} />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView
        contentContainerStyle={styles.picker}
        alwaysBounceVertical={false}
      >
        <DatePicker
          value={date}
          accentColor={colors.primary}
          themeVariant={scheme}
          onChange={setDate}
        />
      </ScrollView>
      <Button
        title="Done"
        onPress={() => selectDate(date)}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  button: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});

export default DateSheet;
