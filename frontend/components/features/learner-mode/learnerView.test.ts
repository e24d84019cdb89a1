import { buildCompletion, buildEntry, TODAY } from '@/test/factories';

import { getLearnerView } from './learnerView';

function toTimestamp(time: string, date = TODAY) {
  return `${date}T${time}:00Z`;
}

function buildChecks(cardCount: number, time: string) {
  return Array.from({ length: cardCount }, (_, index) =>
    buildCompletion(`card-${index + 1}`, { checked_at: toTimestamp(time) }),
  );
}

/** Returns the view's kind and, if it has one, its routine's entry ID. */
function describeView(timestamp: string, entries, overrides = {}) {
  const view = getLearnerView({
    entries,
    now: Date.parse(timestamp),
    timeZone: 'UTC',
    windowEnd: '2027-01-18',
    manualStarts: [],
    dismissedRewardIds: [],
    ...overrides,
  });
  return 'routine' in view ? `${view.kind} ${view.routine.entry.id}` : view.kind;
}

const morning = buildEntry({ id: 'morning', start_time: '07:00' });
const school = buildEntry({ id: 'school', start_time: '08:00' });
const bedtime = buildEntry({ id: 'bedtime', start_time: '19:30' });
const untimed = buildEntry({ id: 'untimed' });
const finishedMorning = { ...morning, completions: buildChecks(3, '07:20') };
const rewardDismissed = { dismissedRewardIds: ['completion-of-card-3'] };

describe('the current routine', () => {
  it.each([
    ['an untimed routine is due', '06:00', [untimed], 'card untimed'],
    ['a routine waits for its start time', '06:59', [morning], 'waiting morning'],
    ['a routine is due at its start time', '07:00', [morning], 'card morning'],
    ['a due timed routine precedes an untimed one', '07:00', [untimed, morning], 'card morning'],
    ['an untimed routine precedes one that is not due', '12:00', [bedtime, untimed], 'card untimed'],
    ['due routines follow their start times', '10:00', [school, morning], 'card morning'],
    ['a routine over 3 hours late is superseded by a later start', '10:01', [school, morning], 'card school'],
    ['a late routine stays until a later start time has come', '19:29', [morning, bedtime], 'card morning'],
    ['an unfinished morning does not block bedtime', '19:30', [morning, bedtime], 'card bedtime'],
  ])('%s', (_rule, time, entries, expectedView) => {
    expect(describeView(toTimestamp(time), entries)).toBe(expectedView);
  });

  it.each([
    ['19:49', 'card morning'],
    ['19:50', 'card bedtime'],
  ])('stays for 30 minutes after a check at 19:20: at %s it is %s', (time, expectedView) => {
    const entries = [{ ...morning, completions: buildChecks(1, '19:20') }, bedtime];

    expect(describeView(toTimestamp(time), entries)).toBe(expectedView);
  });

  it('is the one that a caregiver started', () => {
    const entries = [morning, { ...bedtime, started_at: toTimestamp('07:05') }];

    expect(describeView(toTimestamp('07:06'), entries)).toBe('card bedtime');
  });

  it('stays due after the learner started it early', () => {
    const manualStarts = [{ entryId: 'bedtime', startedAt: Date.parse(toTimestamp('17:00')) }];

    expect(describeView(toTimestamp('18:00'), [bedtime], { manualStarts })).toBe('card bedtime');
  });

  it.each([
    ['00:19', 'card bedtime'],
    ['00:20', 'empty'],
  ])('survives midnight until it is idle: at %s the view is %s', (time, expectedView) => {
    const entries = [{ ...bedtime, completions: buildChecks(1, '23:50') }];

    expect(describeView(toTimestamp(time, '2027-01-13'), entries)).toBe(expectedView);
  });

  it('is not yesterday’s when a caregiver checks its forgotten card in the morning', () => {
    const completions = [buildCompletion('card-1', { checked_at: toTimestamp('07:00', '2027-01-13') })];

    expect(describeView(toTimestamp('07:01', '2027-01-13'), [{ ...bedtime, completions }])).toBe('empty');
  });

  it('follows the date and time in the learner’s time zone', () => {
    expect(describeView('2027-01-11T18:00:00Z', [morning], { timeZone: 'Pacific/Auckland' })).toBe('card morning');
  });

  it('is due after a start time that daylight saving skipped', () => {
    const entries = [buildEntry({ id: 'early', date: '2027-03-14', start_time: '02:30' })];

    expect(describeView('2027-03-14T10:00:00Z', entries, { timeZone: 'America/Los_Angeles' })).toBe('card early');
  });

  it('is unfinished when its last check is undone', () => {
    const completions = [...buildChecks(2, '07:05'), buildCompletion('card-3', { undone: true })];

    expect(describeView(toTimestamp('07:15'), [{ ...morning, completions }])).toBe('card morning');
  });
});

describe('the reward', () => {
  it.each([
    ['stays while the next routine is not due', '19:29', [bedtime], 'reward morning'],
    ['stays although another routine was already due', '07:21', [untimed], 'reward morning'],
    ['is replaced when a later routine becomes due', '19:30', [bedtime], 'card bedtime'],
    [
      'is replaced when a routine is added',
      '07:30',
      [{ ...untimed, created_at: toTimestamp('07:25') }],
      'card untimed',
    ],
    [
      'is replaced when a routine is started',
      '07:30',
      [{ ...bedtime, started_at: toTimestamp('07:25') }],
      'card bedtime',
    ],
  ])('%s', (_rule, time, otherEntries, expectedView) => {
    expect(describeView(toTimestamp(time), [finishedMorning, ...otherEntries])).toBe(expectedView);
  });

  it('is replaced by the waiting routine after Next', () => {
    expect(describeView(toTimestamp('07:30'), [finishedMorning, bedtime], rewardDismissed)).toBe('waiting bedtime');
  });

  it('is replaced by the end of the day after the last Next', () => {
    expect(describeView(toTimestamp('07:30'), [finishedMorning], rewardDismissed)).toBe('allDone');
  });
});

describe('a day without routines', () => {
  it.each([
    ['2027-01-18', 'empty'],
    ['2027-01-19', 'outsideCache'],
  ])('on %s is %s', (date, expectedView) => {
    expect(describeView(toTimestamp('12:00', date), [morning])).toBe(expectedView);
  });
});
