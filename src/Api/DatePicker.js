import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { getLocalDate, getLocalTimestamp, getToday } from '../Domain/dates';

// The pickers keep the time of day, and some DST transitions skip midnight.
function parseDate(value) {
  return new Date(getLocalTimestamp(value || getToday(), 12));
}

function InlineCalendar({ value, accentColor, themeVariant, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseDate(value)}
      accentColor={accentColor}
      themeVariant={themeVariant}
      onValueChange={(_event, date) => onChange(getLocalDate(date))}
    />
  );
}

// The library's component reopens its dialog whenever a callback prop changes.
function SystemDialog(props) {
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    let isOpen = true;

    function closeDialog(date) {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      if (date) {
        propsRef.current.onConfirm(getLocalDate(date));
      } else {
        propsRef.current.onDismiss();
      }
    }

    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDate(propsRef.current.value),
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(null),
      onError: () => closeDialog(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        // Rejects when the activity, and the dialog with it, is already destroyed.
        DateTimePickerAndroid.dismiss('date').catch(() => {});
      }
    };
  }, []);

  return null;
}

/**
 * The platform's date picker, open while mounted. Dates are 'YYYY-MM-DD' in the
 * device's time zone; an empty `value` selects today.
 *
 * - `DatePicker.isDialog` is true (Android): a system dialog that calls either
 *   `onConfirm(date)` or `onDismiss()` once. Unmounting closes it without a call.
 * - `DatePicker.isDialog` is false (iOS): an inline calendar, styled by
 *   `accentColor` and `themeVariant`, that calls `onChange(date)` on each change.
 */
function DatePicker(props) {
  return DatePicker.isDialog ? (
    <SystemDialog {...props} />
  ) : (
    <InlineCalendar {...props} />
  );
}

DatePicker.isDialog = Platform.OS === 'android';

export default DatePicker;
