import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceTimePicker } from '@/services/timePicker/device';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the date that the native picker shows, and a function that picks another. */
function showPicker(value: string, onChange: (value: string) => void) {
  if (deviceTimePicker.presentation === 'dialog') {
    deviceTimePicker.open(value, onChange);
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    return {
      date: options.value,
      zone: options.timeZoneName,
      pick: (date: Date) => options.onValueChange!({} as never, date),
    };
  }
  render(<deviceTimePicker.Wheel label="From" value={value} onChange={onChange} />);
  const wheel = screen.getByLabelText('From');
  return {
    date: wheel.props.value as Date,
    zone: wheel.props.timeZoneName,
    pick: (date: Date) => fireEvent(wheel, 'valueChange', {}, date),
  };
}

test('Android uses its dialog and iOS its wheel', () => {
  expect(deviceTimePicker.presentation).toBe(Platform.OS === 'android' ? 'dialog' : 'inline');
});

test('the picker opens at the wall-clock time in UTC, whatever the phone’s zone', () => {
  const { date, zone } = showPicker('01:30', jest.fn());

  expect([date.getUTCHours(), date.getUTCMinutes(), zone]).toEqual([1, 30, 'UTC']);
});

test('a picked time is reported as HH:mm', () => {
  const onChange = jest.fn();

  showPicker('22:00', onChange).pick(new Date('2024-07-01T07:05:00Z'));

  expect(onChange).toHaveBeenCalledWith('07:05');
});
