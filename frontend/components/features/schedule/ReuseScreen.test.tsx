import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildSnapshot } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { advanceTime, pressButton, pressControl } from '@/test/renderApp';
import { confirmPickerValue, renderSchedule } from '@/test/renderSchedule';

function buildPage(title, nextCursor) {
  const pastRoutine = {
    entry_id: `entry-of-${title}`,
    routine_id: 'routine-1',
    snapshot: buildSnapshot({ title }),
    last_date: '2027-01-11',
    start_time: '19:30',
    use_count: 12,
  };
  return { results: [pastRoutine], next_cursor: nextCursor };
}

const handlers = {
  'GET /schedule/history': ({ params }) =>
    params.cursor === 'cursor-2' ? buildPage('Swimming', null) : buildPage('Bedtime', 'cursor-2'),
  'POST /schedule': ({ body }) => buildEntry({ date: body.date }),
};

function getRequestBodies(server) {
  return server.getRequests('POST /schedule').map(({ body }) => body);
}

async function scrollToEnd() {
  fireEvent(screen.getByText('Bedtime'), 'endReached');
  await advanceTime();
}

it('shows when and how often a routine was used', async () => {
  await renderSchedule('reuse', { handlers });

  expect(screen.getByText('Yesterday · 7:30 PM')).toBeOnTheScreen();
  expect(screen.getByText('Used 12 times')).toBeOnTheScreen();
});

it('says when there is no history', async () => {
  await renderSchedule('reuse', { handlers: { 'GET /schedule/history': { results: [], next_cursor: null } } });

  expect(screen.getByRole('heading', { name: 'No past routines yet' })).toBeOnTheScreen();
});

it('reuses a routine for today with one press', async () => {
  const { server } = await renderSchedule('reuse', { handlers });

  await pressButton('Use today: Bedtime');

  expect(getRequestBodies(server)).toMatchObject([
    { source_entry_id: 'entry-of-Bedtime', date: '2027-01-12', start_time: '19:30' },
  ]);
});

it('sends the same entry ID on a retry', async () => {
  const { server } = await renderSchedule('reuse', { handlers });
  server.setHandler('POST /schedule', new ErrorResponse(503, 'service_unavailable'));

  await pressButton('Use today: Bedtime');
  await pressButton('Use today: Bedtime');

  const [firstBody, secondBody] = getRequestBodies(server);
  expect(secondBody.id).toBe(firstBody.id);
});

describe('pagination', () => {
  it('appends the next page at the end of the list', async () => {
    await renderSchedule('reuse', { handlers });

    await scrollToEnd();

    expect(screen.getAllByText(/^(Bedtime|Swimming)$/).map(({ props }) => props.children)).toEqual([
      'Bedtime',
      'Swimming',
    ]);
  });

  it('retries a page that failed', async () => {
    const { server } = await renderSchedule('reuse', { handlers });
    server.isReachable = false;
    await scrollToEnd();
    server.isReachable = true;

    await pressButton('Try again');

    expect(screen.getByText('Swimming')).toBeOnTheScreen();
  });
});

describe('schedule sheet', () => {
  async function openScheduleSheet(screenPath = 'reuse') {
    const app = await renderSchedule(screenPath, { handlers });
    await pressButton('Use for date: Bedtime');
    return app;
  }

  it.each([
    ['reuse', '2027-01-12'],
    ['reuse?date=2027-01-15', '2027-01-15'],
    ['reuse?date=2027-01-05', '2027-01-12'],
  ])('opened from %s, schedules for %s with one press', async (screenPath, expectedDate) => {
    const { server } = await openScheduleSheet(screenPath);

    await pressButton(/^Schedule for/);

    expect(getRequestBodies(server)).toMatchObject([{ date: expectedDate, repeat_days: [] }]);
  });

  it('sends the picked start time', async () => {
    const { server } = await openScheduleSheet();

    await pressButton('Start time, 7:30 PM');
    await confirmPickerValue('20:00');
    await pressButton('Schedule for today');

    expect(getRequestBodies(server)).toMatchObject([{ start_time: '20:00' }]);
  });

  it('sends the selected weekdays', async () => {
    const { server } = await openScheduleSheet();

    await pressButton('Weekdays');
    await pressControl('checkbox', 'Wednesday');
    await pressControl('checkbox', 'Sunday');
    await pressButton('Schedule from today');

    expect(getRequestBodies(server)).toMatchObject([{ repeat_days: [1, 2, 4, 5, 7] }]);
  });

  it('continues to the picked date on the Today tab', async () => {
    await openScheduleSheet();

    await pressButton('Date, Today');
    await confirmPickerValue('2027-01-13');
    await pressButton('Schedule for tomorrow');

    expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  });

  it('keeps the selection and shows the server’s message after a refusal', async () => {
    const { server } = await openScheduleSheet();
    const message = 'A day can have up to 50 routines.';
    server.setHandler('POST /schedule', new ErrorResponse(400, 'limit_exceeded', { message }));

    await pressControl('checkbox', 'Monday');
    await pressButton('Schedule from today');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  });
});
