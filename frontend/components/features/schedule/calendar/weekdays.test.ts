import { getWeekDates } from './weekdays';

it.each(['2026-12-28', '2027-01-01', '2027-01-03'])('returns Monday through Sunday for %s', (date) => {
  expect(getWeekDates(date)).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
