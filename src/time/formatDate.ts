import { format } from 'date-fns/format';

/** Returns, for example, "Friday, 8 January". */
export function formatWeekdayDate(date: Date): string {
  return format(date, 'EEEE, d MMMM');
}

export function getDayPeriod(date: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = date.getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Returns, for example, "8 Jan 2027, 09:41". */
export function formatDateTime(date: Date): string {
  return format(date, 'd MMM yyyy, HH:mm');
}
