// Calendar dates are `YYYY-MM-DD` strings and times of day are `HH:MM` strings; both compare with < and >.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

export const LONG_DATE_PATTERN = 'EEEE, MMMM d';

/** An ISO timestamp or epoch milliseconds. */
type Instant = string | number;

// Hermes implements numeric Intl fields but not the offset names that time zone libraries parse.
const WALL_CLOCK_FIELDS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const;

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FIELDS, timeZone });
  } catch {
    // An older phone does not know a renamed zone such as Europe/Kyiv; its own zone is the closest match.
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK_FIELDS);
  }
}

/** Returns the wall clock in `timeZone` as `YYYY-MM-DDTHH:MM`. */
export function getZonedDateTime(instant: Instant, timeZone: string): string {
  const formatter = formatterByTimeZone.get(timeZone) ?? createWallClockFormatter(timeZone);
  formatterByTimeZone.set(timeZone, formatter);
  const [month, day, year, hour, minute] = formatter.format(new Date(instant)).split(/\D+/);
  // Hermes on Android formats the hour after midnight as 24, whichever 24-hour `hourCycle` is requested.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

export function getZonedDate(instant: Instant, timeZone: string): string {
  return getZonedDateTime(instant, timeZone).slice(0, 10);
}

export function getZonedTime(instant: Instant, timeZone: string): string {
  return getZonedDateTime(instant, timeZone).slice(11);
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns a Date whose device-local fields equal `date` and `time`, for pickers and date-fns. */
export function toLocalDate(date: string, time = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function toDateString(localDate: Date): string {
  return format(localDate, 'yyyy-MM-dd');
}

export function toTimeString(localDate: Date): string {
  return format(localDate, 'HH:mm');
}

/** Returns a Date with the device-local `time`, on a date without a daylight-saving change. */
export function toLocalTime(time: string): Date {
  return toLocalDate('2020-01-15', time);
}

export function shiftDate(date: string, dayCount: number): string {
  return toDateString(addDays(toLocalDate(date), dayCount));
}

export function formatDate(date: string, pattern = 'EEE, MMM d'): string {
  return format(toLocalDate(date), pattern);
}

export function formatRelativeDate(date: string, today: string, pattern?: string): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  return formatDate(date, pattern);
}

/** Formats `HH:MM` with the device's 12- or 24-hour setting. */
export function formatTime(time: string): string {
  return format(toLocalTime(time), getCalendars()[0].uses24hourClock ? 'H:mm' : 'h:mm a');
}
