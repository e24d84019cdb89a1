import { screen } from '@testing-library/react-native';

import { buildCompletion, buildEntry, TODAY } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { pressButton, pressControl } from '@/test/renderApp';
import { renderSchedule } from '@/test/renderSchedule';

import { getProgressDates } from './progressDays';

const ENTRIES = [
  buildEntry({
    id: 'past-entry',
    title: 'Bedtime',
    date: '2027-01-05',
    completions: ['card-1', 'card-2', 'card-3'].map((id) =>
      buildCompletion(id, { checked_at: '2027-01-05T19:40:00Z' }),
    ),
  }),
  buildEntry({ completions: [buildCompletion('card-1'), buildCompletion('card-2')] }),
];

function buildProgress(entries) {
  const days = getProgressDates(TODAY).map((date) => ({
    date,
    routines: entries
      .filter((entry) => entry.date === date)
      .map(({ id, title, completions }) => ({
        entry_id: id,
        title,
        done_count: completions.length,
        total_count: 3,
        is_reward_earned: completions.length === 3,
      })),
  }));
  return { days };
}

function renderProgress({ entries = ENTRIES, progressResponse = buildProgress(entries), settings } = {}) {
  return renderSchedule('progress', { entries, settings, handlers: { 'GET /progress': progressResponse } });
}

it.each(['83% cards done', '1 reward', '2 active days'])('shows the total "%s"', async (label) => {
  await renderProgress();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('lists each routine with its count, percent and reward', async () => {
  await renderProgress();

  expect(screen.getByRole('button', { name: 'Good morning, 2 of 3 done, 67%' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bedtime, 3 of 3 done, 100%, reward earned' })).toBeOnTheScreen();
});

it('shows check times in the learner’s time zone', async () => {
  await renderProgress({ settings: { time_zone: 'Pacific/Auckland' } });

  expect(screen.getByRole('checkbox', { name: 'Wash your face, checked at 8:12 PM' })).toBeOnTheScreen();
});

it('starts the list at the day that is selected in the heatmap', async () => {
  await renderProgress();

  await pressControl('radio', 'Tuesday, January 5, 3 of 3 done');

  expect(screen.getAllByText('7:40 PM')).toHaveLength(3);
  expect(screen.queryByText('Good morning')).toBeNull();
});

it('says when the selected day had no routines', async () => {
  await renderProgress();

  await pressControl('radio', 'Wednesday, January 6, nothing planned');

  expect(screen.getByText('Nothing planned on this day.')).toBeOnTheScreen();
});

it('expands a routine of an earlier day', async () => {
  await renderProgress();

  await pressButton(/^Bedtime/);

  expect(screen.getAllByText('7:40 PM')).toHaveLength(3);
});

it('counts an unsent check in the totals', async () => {
  const { server } = await renderProgress();
  server.isReachable = false;

  await pressControl('checkbox', 'Dry your face');

  expect(screen.getByLabelText('100% cards done')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 rewards')).toBeOnTheScreen();
});

it('counts an unsent undo on a day that is older than the schedule cache', async () => {
  const { server } = await renderProgress();
  await pressControl('radio', /January 5,/);
  server.isReachable = false;

  await pressControl('checkbox', /^Dry your face/);
  await pressControl('radio', /January 12,/);

  expect(screen.getByRole('radio', { name: 'Tuesday, January 5, 2 of 3 done' })).toBeOnTheScreen();
});

it('shows only the cached days when it is first opened offline', async () => {
  const { server } = await renderSchedule('today', { entries: ENTRIES });
  server.isReachable = false;

  await pressControl('tab', 'Progress');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getByLabelText('67% cards done')).toBeOnTheScreen();
});

it('says when there is no progress yet', async () => {
  await renderProgress({ entries: [] });

  expect(screen.getByRole('heading', { name: 'No progress yet' })).toBeOnTheScreen();
});

it('offers a retry after a server error', async () => {
  await renderProgress({ progressResponse: new ErrorResponse(503, 'service_unavailable') });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
