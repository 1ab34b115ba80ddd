/** Converts "HH:mm" on a date without a daylight-saving change, where every such time exists. */
export function parseWallClockTime(value: string): Date {
  return new Date(`2024-01-15T${value}:00`);
}

export function formatWallClockTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map((part) => `${part}`.padStart(2, '0')).join(':');
}
