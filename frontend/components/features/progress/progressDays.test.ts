import { buildEntry, NOW, TODAY } from '@/test/factories';

import { buildProgressDay, getProgressDates } from './progressDays';

const localSchedule = { cache: undefined, queue: [], isOffline: false };

it('covers the 30 days that end today', () => {
  const dates = getProgressDates(TODAY);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '2026-12-14', '2027-01-12']);
});

it('leaves out an entry that waits for review', () => {
  const listedEntries = [buildEntry({ snapshot: null })];

  expect(buildProgressDay(TODAY, { listedEntries, localSchedule }).routines).toEqual([]);
});

it('keeps the reward after its cards are unchecked', () => {
  const listedEntries = [buildEntry({ reward_earned_at: NOW })];

  const { routines } = buildProgressDay(TODAY, { listedEntries, localSchedule });

  expect(routines).toMatchObject([{ done_count: 0, is_reward_earned: true }]);
});

it('prefers the server’s counts to a stored list of entries while offline', () => {
  const day = buildProgressDay(TODAY, {
    serverDay: { date: TODAY, routines: [{ entry_id: 'entry-1', done_count: 3 }] },
    listedEntries: [buildEntry()],
    localSchedule: { ...localSchedule, isOffline: true },
  });

  expect(day.routines).toMatchObject([{ done_count: 3 }]);
});
