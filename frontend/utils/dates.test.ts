import { formatRelativeDate, formatTime, getZonedDateTime, shiftDate } from './dates';

it.each([
  ['2027-01-12T07:12:00Z', 'America/Los_Angeles', '2027-01-11T23:12'],
  ['2027-01-12T12:00:00Z', 'Pacific/Auckland', '2027-01-13T01:00'],
  ['2027-01-12T07:12:00Z', 'Asia/Kathmandu', '2027-01-12T12:57'],
  ['2027-01-12T00:05:00Z', 'UTC', '2027-01-12T00:05'],
  ['2027-03-14T09:59:00Z', 'America/Los_Angeles', '2027-03-14T01:59'],
  ['2027-03-14T10:00:00Z', 'America/Los_Angeles', '2027-03-14T03:00'],
  ['2027-11-07T08:59:00Z', 'America/Los_Angeles', '2027-11-07T01:59'],
  ['2027-11-07T09:00:00Z', 'America/Los_Angeles', '2027-11-07T01:00'],
])('reads %s in %s as %s', (instant, timeZone, expectedDateTime) => {
  expect(getZonedDateTime(instant, timeZone)).toBe(expectedDateTime);
});

it('reads hour 24 from Hermes on Android as hour 0', () => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce(() => ({ format: () => '01/12/2027, 24:05' }) as Intl.DateTimeFormat);

  expect(getZonedDateTime('2027-01-12T00:05:00Z', 'Europe/London')).toBe('2027-01-12T00:05');
});

it('shifts a date across a year boundary', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

it.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', 'Thu, Jan 14'],
])('names %s "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expectedText);
});

it('formats a time for a 12-hour phone', () => {
  expect(formatTime('19:30')).toBe('7:30 PM');
});
