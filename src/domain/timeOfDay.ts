import { format } from 'date-fns/format';

/** Returns the local `time` (`HH:mm`) on a fixed date that has no daylight saving transition. */
export function parseTimeOfDay(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2027, 0, 15, hour, minute);
}

export function formatTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}
