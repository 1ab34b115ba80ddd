import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';
import { parseWallClockTime, serializeWallClockTime, WALL_CLOCK_ZONE } from '@/utils/wallClock';

import type { TimePicker, TimeWheelProps } from './types';

function TimeWheel({ label, value, onChange }: TimeWheelProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      timeZoneName={WALL_CLOCK_ZONE}
      themeVariant={isDark ? 'dark' : 'light'}
      value={parseWallClockTime(value)}
      onValueChange={(_event, date) => onChange(serializeWallClockTime(date))}
      style={styles.wheel}
    />
  );
}

function openTimeDialog(value: string, onChange: (value: string) => void): void {
  DateTimePickerAndroid.open({
    mode: 'time',
    timeZoneName: WALL_CLOCK_ZONE,
    value: parseWallClockTime(value),
    onValueChange: (_event, date) => onChange(serializeWallClockTime(date)),
  });
}

export const deviceTimePicker: TimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', open: openTimeDialog }
    : { presentation: 'inline', Wheel: TimeWheel };

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
