import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => {}) },
}));

function renderPicker(overrides) {
  const props = {
    value: '2027-01-31',
    accentColor: '#15639F',
    themeVariant: 'dark',
    onChange: jest.fn(),
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  render(<DatePicker {...props} />);
  return props;
}

function getLibraryOptions() {
  const libraryMock = DatePicker.isDialog
    ? DateTimePickerAndroid.open
    : DateTimePicker;
  return libraryMock.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('DatePicker', () => {
  it('is a dialog on Android only', () => {
    expect(DatePicker.isDialog).toBe(Platform.OS === 'android');
  });

  it('selects today when value is null', () => {
    renderPicker({ value: null });

    expect(getLibraryOptions().value.toDateString()).toBe(
      new Date().toDateString(),
    );
  });
});

if (Platform.OS === 'ios') {
  describe('inline calendar', () => {
    it('renders a themed calendar at local noon of value', () => {
      renderPicker();

      expect(getLibraryOptions()).toEqual({
        mode: 'date',
        display: 'inline',
        value: new Date(2027, 0, 31, 12),
        accentColor: '#15639F',
        themeVariant: 'dark',
        onValueChange: expect.any(Function),
      });
    });

    it.each([0, 23])('reports the local date at hour %i', hour => {
      const { onChange } = renderPicker();

      getLibraryOptions().onValueChange({}, new Date(2027, 2, 1, hour));

      expect(onChange.mock.calls).toEqual([['2027-03-01']]);
    });
  });
} else {
  describe('system dialog', () => {
    it('opens at local noon of value', () => {
      renderPicker();

      expect(getLibraryOptions()).toEqual({
        mode: 'date',
        value: new Date(2027, 0, 31, 12),
        onValueChange: expect.any(Function),
        onDismiss: expect.any(Function),
        onError: expect.any(Function),
      });
    });

    it.each([0, 23])('confirms the local date at hour %i', hour => {
      const { onConfirm } = renderPicker();

      getLibraryOptions().onValueChange({}, new Date(2027, 2, 1, hour));

      expect(onConfirm.mock.calls).toEqual([['2027-03-01']]);
    });

    it.each(['onDismiss', 'onError'])('maps %s to onDismiss', callbackName => {
      const { onDismiss } = renderPicker();

      getLibraryOptions()[callbackName]();

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    it('does not reopen when its props change', () => {
      renderPicker();

      screen.rerender(<DatePicker value="2027-02-01" onConfirm={jest.fn()} />);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('calls the callback of the latest render', () => {
      const onConfirm = jest.fn();
      const props = renderPicker();
      screen.rerender(<DatePicker {...props} onConfirm={onConfirm} />);

      getLibraryOptions().onValueChange({}, new Date(2027, 2, 1));

      expect(onConfirm).toHaveBeenCalledTimes(1);
    });

    it('closes on unmount', () => {
      renderPicker();

      screen.unmount();

      expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date']]);
    });

    it('ignores the dismissal that unmounting causes', () => {
      const { onDismiss } = renderPicker();
      screen.unmount();

      getLibraryOptions().onDismiss();

      expect(onDismiss).not.toHaveBeenCalled();
    });
  });
}
