import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { checkCard } from '@/store/thunks/completions';
import { buildCompletion, buildEntry } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { advanceTime, pressButton } from '@/test/renderApp';
import { confirmPickerValue, renderSchedule } from '@/test/renderSchedule';

const TWO_COMPLETIONS = [buildCompletion('card-1'), buildCompletion('card-2')];

function queueFinalCheck(store) {
  act(() => void store.dispatch(checkCard({ entryId: 'entry-1', cardId: 'card-3', isFinalCard: true })));
}

it('shows a routine with its progress, time and repeat days', async () => {
  const entry = buildEntry({ start_time: '07:00', repeat_days: [1, 2, 3, 4, 5], completions: TWO_COMPLETIONS });

  await renderSchedule('today', { entries: [entry] });

  expect(screen.getByRole('button', { name: 'Good morning, 2 of 3 done, 7:00 AM · Weekdays' })).toHaveTextContent(
    /2\/3/,
  );
});

it('counts a final check that still waits in the queue', async () => {
  const { store } = await renderSchedule('today', { entries: [buildEntry({ completions: TWO_COMPLETIONS })] });

  queueFinalCheck(store);

  expect(screen.getByRole('button', { name: /3 of 3 done, reward earned/ })).toBeOnTheScreen();
});

it('opens the review of a routine that waits for it', async () => {
  const { getPathname } = await renderSchedule('today', { entries: [buildEntry({ snapshot: null })] });

  await pressButton(/waiting for review/);

  expect(getPathname()).toBe('/learner/learner-1/routine/routine-1');
});

it.each([
  ['Members', 'members'],
  ['Reuse past routine', 'reuse'],
  ['Link learner phone', 'link-phone'],
])('opens %s', async (label, expectedPath) => {
  const { getPathname } = await renderSchedule('today');

  await pressButton(label);

  expect(getPathname()).toBe(`/learner/learner-1/${expectedPath}`);
});

it('says when nothing is planned', async () => {
  await renderSchedule('today', { entries: [] });

  expect(screen.getByRole('heading', { name: 'Nothing planned for today' })).toBeOnTheScreen();
});

it('loads the day on a retry after a server error', async () => {
  const handlers = { 'GET /schedule': new ErrorResponse(503, 'service_unavailable') };
  const { server } = await renderSchedule('today', { handlers });
  server.setHandler('GET /schedule', [buildEntry()]);

  await pressButton('Try again');

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});

describe('date selection', () => {
  it('shows a day from the schedule cache while offline', async () => {
    const { server } = await renderSchedule('today', { entries: [buildEntry({ date: '2027-01-14' })] });
    server.isReachable = false;

    await pressButton('Thursday, January 14');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('shows the date from the date picker', async () => {
    await renderSchedule('today', { entries: [buildEntry({ date: '2027-02-03' })] });

    await pressButton('Jan 12, choose a date');
    await confirmPickerValue('2027-02-03');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('moves to the next week on a swipe to the left', async () => {
    await renderSchedule('today');

    fireGestureHandler(getByGestureTestId('week-swipe'), [
      { translationX: -20 },
      { state: State.END, translationX: -80 },
    ]);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Tuesday, January 19, selected' })).toBeOnTheScreen();
  });

  it('returns to today from another week', async () => {
    await renderSchedule('today?date=2027-02-03');

    await pressButton('Back to today');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('ignores an invalid date parameter', async () => {
    await renderSchedule('today?date=2027-02-31');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('selects the new date after midnight', async () => {
    jest.setSystemTime(new Date('2027-01-12T23:59:58Z'));
    await renderSchedule('today?date=2027-01-12');

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Wednesday, January 13, today, selected' })).toBeOnTheScreen();
  });

  it('takes today from the learner’s time zone', async () => {
    await renderSchedule('today', { settings: { time_zone: 'America/Los_Angeles' } });

    expect(screen.getByRole('button', { name: 'Monday, January 11, today, selected' })).toBeOnTheScreen();
    expect(screen.getByText(/where it’s Monday, 11:12 PM/)).toBeOnTheScreen();
  });
});

describe('update banner', () => {
  const entries = [buildEntry({ can_update_snapshot: true, completions: TWO_COMPLETIONS })];

  it('requests the update of today’s copy', async () => {
    const handlers = { 'POST /schedule/entry-1/refresh': buildEntry() };
    const { server } = await renderSchedule('today', { entries, handlers });

    await pressButton('Update today’s copy');

    expect(server.getRequests('POST /schedule/entry-1/refresh')).toHaveLength(1);
  });

  it('disappears once the reward is earned on this phone', async () => {
    const { store } = await renderSchedule('today', { entries });

    queueFinalCheck(store);

    expect(screen.queryByText('Update today’s copy')).toBeNull();
  });
});
