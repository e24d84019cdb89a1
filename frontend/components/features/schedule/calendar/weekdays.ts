import { getISODay } from 'date-fns/getISODay';

import { shiftDate, toLocalDate } from '@/utils/dates';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ isoWeekday: index + 1, name, abbreviation: name.slice(0, 3), initial: name.charAt(0) }),
);

export const DAYS_PER_WEEK = WEEKDAYS.length;

/** Returns Monday through Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const dateWeekday = getISODay(toLocalDate(date));
  return WEEKDAYS.map(({ isoWeekday }) => shiftDate(date, isoWeekday - dateWeekday));
}
