import type { TimePicker } from '@/services/timePicker/types';

export const previewTimePicker: TimePicker = {
  presentation: 'inline',
  Wheel: ({ label, value, onChange }) => (
    <input
      aria-label={label}
      onChange={(event) => onChange(event.target.value || value)}
      style={{ alignSelf: 'center', fontSize: 32 }}
      type="time"
      value={value}
    />
  ),
};
