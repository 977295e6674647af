/** A fixed zone, because Hermes and a native picker disagree on the local one after it changes. */
export const TIME_OF_DAY_ZONE = 'UTC';

/** Returns `time` (`HH:mm`) in TIME_OF_DAY_ZONE, on a fixed date. */
export function parseTimeOfDay(time: string): Date {
  return new Date(`2027-01-15T${time}:00Z`);
}

export function formatTimeOfDay(date: Date): string {
  return date.toISOString().slice(11, 16);
}
