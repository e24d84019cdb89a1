import { TODAY } from '@/test/factories';

import { formatCheckTime, formatInlineDate, formatScheduleSummary } from './scheduleText';

it.each([
  ['07:00', [1, 2, 3, 4, 5], '7:00 AM · Weekdays'],
  ['19:30', [1, 2, 3, 4, 5, 6, 7], '7:30 PM · Every day'],
  [null, [7, 6], 'Any time · Weekends'],
  [null, [3], 'Any time · Wednesdays'],
  [null, [5, 1], 'Any time · Mon, Fri'],
  ['00:05', [], '12:05 AM'],
])('summarizes start_time %s with repeat_days %j', (start_time, repeat_days, expected) => {
  expect(formatScheduleSummary({ start_time, repeat_days })).toBe(expected);
});

it.each([
  ['2027-01-12', 'today'],
  ['2027-01-13', 'tomorrow'],
  ['2027-01-15', 'Fri, Jan 15'],
])('formats %s inside a sentence', (date, expected) => {
  expect(formatInlineDate(date, TODAY)).toBe(expected);
});

it.each([
  ['across the date line', '2027-01-11T18:08:00Z', '2027-01-12', 'Pacific/Auckland', '7:08 AM'],
  ['after daylight saving starts', '2027-03-14T14:00:00Z', '2027-03-14', 'America/Los_Angeles', '7:00 AM'],
  ['after daylight saving ends', '2027-11-07T15:00:00Z', '2027-11-07', 'America/Los_Angeles', '7:00 AM'],
  ['with its date when it follows midnight', '2027-01-13T00:05:00Z', '2027-01-12', 'UTC', 'Jan 13, 12:05 AM'],
])('formats a check time %s', (_description, checkedAt, entryDate, timeZone, expected) => {
  expect(formatCheckTime(checkedAt, entryDate, timeZone)).toBe(expected);
});
