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
