export const ILLUSTRATION = {
  icon: 'message-text',
  tileIcons: ['run-fast', 'coffee', 'thumb-up', 'clock-fast'],
} as const;
