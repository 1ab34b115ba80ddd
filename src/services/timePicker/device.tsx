import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

import type { TimePicker, TimeWheelProps } from './types';

// The date is one without a daylight-saving change, so every wall-clock time exists on it.
function parseTime(value: string): Date {
  return new Date(`2024-01-15T${value}:00`);
}

function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map((part) => `${part}`.padStart(2, '0')).join(':');
}

function TimeWheel({ label, value, onChange }: TimeWheelProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      // The app writes times with 24 hours in each of its languages.
      locale="en-GB"
      themeVariant={isDark ? 'dark' : 'light'}
      value={parseTime(value)}
      onValueChange={(_event, date) => onChange(formatTime(date))}
      style={styles.wheel}
    />
  );
}

function openTimeDialog(value: string, onChange: (value: string) => void): void {
  DateTimePickerAndroid.open({
    mode: 'time',
    is24Hour: true,
    value: parseTime(value),
    onValueChange: (_event, date) => onChange(formatTime(date)),
  });
}

export const deviceTimePicker: TimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', open: openTimeDialog }
    : { presentation: 'inline', Wheel: TimeWheel };

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
