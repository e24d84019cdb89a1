import { buildCompletion, buildEntry, TODAY } from '@/test/factories';

import { mergeDayEntries } from './dayEntries';

function buildLocalSchedule({ entries = [], queue = [], isOffline = false } = {}) {
  return { cache: { windowEnd: '2027-01-18', entries }, queue, isOffline };
}

it('combines listed, cached and queued completions', () => {
  const localSchedule = buildLocalSchedule({
    entries: [buildEntry({ completions: [buildCompletion('card-2')] })],
    queue: [{ ...buildCompletion('card-3'), scheduled_id: 'entry-1' }],
  });

  const [entry] = mergeDayEntries(TODAY, [buildEntry({ completions: [buildCompletion('card-1')] })], localSchedule);

  expect(entry.completions.map(({ card_id }) => card_id)).toEqual(['card-1', 'card-2', 'card-3']);
});

it('applies a queued undo to a listed completion', () => {
  const queue = [{ ...buildCompletion('card-1', { undone: true }), scheduled_id: 'entry-1' }];
  const listedEntries = [buildEntry({ completions: [buildCompletion('card-1')] })];

  const [entry] = mergeDayEntries(TODAY, listedEntries, buildLocalSchedule({ queue }));

  expect(entry.completions).toMatchObject([{ undone: true }]);
});

it('ignores a queued completion of the same card in another entry', () => {
  const queue = [{ ...buildCompletion('card-1'), scheduled_id: 'monday-entry' }];

  const [entry] = mergeDayEntries(TODAY, [buildEntry()], buildLocalSchedule({ queue }));

  expect(entry.completions).toEqual([]);
});

it.each([
  [false, 'listed-entry'],
  [true, 'cached-entry'],
])('with isOffline %s, returns only the %s', (isOffline, expectedId) => {
  const localSchedule = buildLocalSchedule({ entries: [buildEntry({ id: 'cached-entry' })], isOffline });

  expect(mergeDayEntries(TODAY, [buildEntry({ id: 'listed-entry' })], localSchedule)).toMatchObject([
    { id: expectedId },
  ]);
});

it('sorts an entry that waits for review among the cached entries while offline', () => {
  const waitingEntry = buildEntry({ id: 'waiting-entry', snapshot: null, start_time: '12:00' });
  const entries = [buildEntry({ id: 'untimed-entry' }), buildEntry({ id: 'morning-entry', start_time: '07:00' })];

  const mergedEntries = mergeDayEntries(TODAY, [waitingEntry], buildLocalSchedule({ entries, isOffline: true }));

  expect(mergedEntries.map(({ id }) => id)).toEqual(['morning-entry', 'waiting-entry', 'untimed-entry']);
});

it.each([
  ['2027-01-10', undefined],
  ['2027-01-11', []],
  ['2027-01-18', []],
  ['2027-01-19', undefined],
])('without a response for %s, returns %j', (date, expected) => {
  expect(mergeDayEntries(date, undefined, buildLocalSchedule())).toEqual(expected);
});
