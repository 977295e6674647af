import { differenceInHours } from 'date-fns/differenceInHours';
import { formatISO } from 'date-fns/formatISO';
import { startOfMinute } from 'date-fns/startOfMinute';

/** The device's 24-hour setting can remove the day period on iOS. */
const EN_US_PATTERN = /(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+):\d+\s*([AP]M)?/i;

/** From UTC-12 to UTC+14. */
const MAX_ZONE_DIFFERENCE_HOURS = 26;

/** Formatting takes milliseconds on a phone, and screens read the clock on every render. */
let cachedResult: { minuteKey: string; wallClock: Date } | undefined;

/** Returns `instant` when a custom date format of the system has replaced the en-US one. */
function readWallClock(instant: Date): Date {
  const match = EN_US_PATTERN.exec(instant.toLocaleString('en-US'));
  if (!match) return instant;
  const [, month, day, year, hour, minute, dayPeriod] = match;
  const periodOffset = dayPeriod?.toUpperCase() === 'PM' ? 12 : 0;
  const hourOfDay = (Number(hour) % (dayPeriod ? 12 : 24)) + periodOffset;
  const wallClock = new Date(
    Number(year),
    Number(month) - 1,
    Number(day),
    hourOfDay,
    Number(minute),
  );
  return Math.abs(differenceInHours(wallClock, instant)) <= MAX_ZONE_DIFFERENCE_HOURS
    ? wallClock
    : instant;
}

/**
 * Returns a Date whose local fields are what the device's clock shows at `instant`, to the minute.
 * Its timestamp must not be stored. Hermes keeps the time zone of Date until the process restarts,
 * but its Intl reads the current one.
 */
export function toWallClock(instant: Date): Date {
  const minuteKey = formatISO(startOfMinute(instant));
  if (cachedResult?.minuteKey !== minuteKey) {
    cachedResult = { minuteKey, wallClock: readWallClock(instant) };
  }
  return cachedResult.wallClock;
}
