/**
 * Wall-clock times are held as UTC dates. Hermes keeps the zone of `Date` for the life of the
 * process, so after a journey local times would disagree with `Intl` and the native pickers.
 */
export const WALL_CLOCK_ZONE = 'UTC';

/** `value` is "HH:mm". */
export function parseWallClockTime(value: string): Date {
  return new Date(`2024-01-15T${value}:00Z`);
}

export function serializeWallClockTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}
