import type { ComponentType } from 'react';

export interface TimeWheelProps {
  label: string;
  /** "HH:mm" */
  value: string;
  onChange: (value: string) => void;
}

/** The system's time picker: a dialog of its own, or a wheel that the app places in a sheet. */
export type TimePicker =
  | { presentation: 'dialog'; open(value: string, onChange: (value: string) => void): void }
  | { presentation: 'inline'; Wheel: ComponentType<TimeWheelProps> };
