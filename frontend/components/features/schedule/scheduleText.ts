import { formatDate, formatRelativeDate, formatTime, getZonedDate, getZonedTime } from '@/utils/dates';

import { WEEKDAYS } from './calendar/weekdays';

export const REPEAT_PRESETS = [
  { label: 'Every day', repeatDays: [1, 2, 3, 4, 5, 6, 7] },
  { label: 'Weekdays', repeatDays: [1, 2, 3, 4, 5] },
  { label: 'Weekends', repeatDays: [6, 7] },
];

/** Returns a preset's label, a list such as "Mon, Wed", or an empty string for no days. */
export function formatRepeatDays(repeatDays: readonly number[]): string {
  const weekdays = WEEKDAYS.filter(({ isoWeekday }) => repeatDays.includes(isoWeekday));
  const key = weekdays.map(({ isoWeekday }) => isoWeekday).join();
  const preset = REPEAT_PRESETS.find((candidate) => candidate.repeatDays.join() === key);
  if (preset) return preset.label;
  return weekdays.map(({ name, abbreviation }) => (weekdays.length === 1 ? `${name}s` : abbreviation)).join(', ');
}

export function formatStartTime(startTime: string | null): string {
  return startTime === null ? 'Any time' : formatTime(startTime);
}

/** Describes an entry or a repeat rule, as in "7:00 AM · Weekdays". */
export function formatScheduleSummary(schedule: { start_time: string | null; repeat_days?: number[] }): string {
  return [formatStartTime(schedule.start_time), formatRepeatDays(schedule.repeat_days ?? [])]
    .filter(Boolean)
    .join(' · ');
}

/** Formats `date` for the middle of a sentence: "today", "tomorrow" or "Fri, Jan 15". */
export function formatInlineDate(date: string, today: string): string {
  const relativeDate = formatRelativeDate(date, today);
  return relativeDate === formatDate(date) ? relativeDate : relativeDate.toLowerCase();
}

/** Formats a check's time in `timeZone`, with its date when that is not `entryDate`. */
export function formatCheckTime(checkedAt: string, entryDate: string, timeZone: string): string {
  const date = getZonedDate(checkedAt, timeZone);
  const time = formatTime(getZonedTime(checkedAt, timeZone));
  return date === entryDate ? time : `${formatDate(date, 'MMM d')}, ${time}`;
}
