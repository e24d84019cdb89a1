import { screen } from '@testing-library/react-native';

import { buildCards, buildCompletion, buildEntry, buildLinkedDevice, buildSnapshot } from '@/test/factories';
import { advanceTime, pressButton, pressControl } from '@/test/renderApp';
import { confirmPickerValue, renderSchedule } from '@/test/renderSchedule';

const REPEAT_FIELDS = { repeat_rule_id: 'rule-1', repeat_days: [1, 2, 3, 4, 5] };
const handlers = {
  'PATCH /schedule/entry-1': buildEntry(),
  'POST /schedule/entry-1/start': buildEntry(),
  'POST /schedule/entry-1/skip': buildEntry(),
  'DELETE /schedule/entry-1': null,
  'DELETE /repeat-rules/rule-1': null,
};

async function openEntrySheet(overrides = {}, settings = {}) {
  const entry = buildEntry(overrides);
  const app = await renderSchedule(`today?date=${entry.date}`, { entries: [entry], settings, handlers });
  await pressButton(entry.snapshot ? /^Good morning/ : 'Options for Good morning');
  return app;
}

describe('checks', () => {
  it('uploads a check', async () => {
    const { server } = await openEntrySheet();

    await pressControl('checkbox', 'Wash your face');

    expect(server.getUploadedCompletions()).toMatchObject([
      { scheduled_id: 'entry-1', card_id: 'card-2', undone: false },
    ]);
  });

  it('undoes every completion of an unchecked card', async () => {
    const completions = ['completion-1', 'completion-2'].map((id) => buildCompletion('card-1', { id }));
    const { server } = await openEntrySheet({ completions });

    await pressControl('checkbox', /^Turn on the water/);

    expect(server.getUploadedCompletions()).toMatchObject([
      { id: 'completion-1', undone: true },
      { id: 'completion-2', undone: true },
    ]);
  });

  it('uploads a final check as undone when it is unchecked within the undo window', async () => {
    const { server } = await openEntrySheet({ completions: [buildCompletion('card-1'), buildCompletion('card-2')] });

    await pressControl('checkbox', /^Dry your face/);
    await pressControl('checkbox', /^Dry your face/);
    await advanceTime(5000);

    expect(server.getUploadedCompletions()).toMatchObject([{ card_id: 'card-3', undone: true }]);
  });

  it('shows a check while offline', async () => {
    const { server } = await openEntrySheet();
    server.isReachable = false;

    await pressControl('checkbox', 'Wash your face');

    expect(screen.getByRole('checkbox', { name: 'Wash your face, checked at 7:12 AM' })).toBeChecked();
  });

  it('keeps an uploaded check on an uncached date while the refetch is pending', async () => {
    const { server } = await openEntrySheet({ date: '2027-01-05' });
    server.setHandler('GET /schedule', () => new Promise(() => undefined));

    await pressControl('checkbox', 'Wash your face');

    expect(screen.getByRole('checkbox', { name: /^Wash your face/ })).toBeChecked();
  });

  it('lists the cards of a future date without checkboxes', async () => {
    await openEntrySheet({ date: '2027-01-13' });

    expect(screen.getByText('Wash your face')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

describe('start time', () => {
  it('changes only the entry’s date', async () => {
    const { server } = await openEntrySheet(REPEAT_FIELDS);

    await pressButton('Start time, Any time');
    await confirmPickerValue('08:15');

    expect(server.getRequests('PATCH /schedule/entry-1').map(({ body }) => body)).toEqual([{ start_time: '08:15' }]);
  });

  it('applies a changed time to all repeats', async () => {
    const { server } = await openEntrySheet(REPEAT_FIELDS);
    await pressButton('Start time, Any time');
    await confirmPickerValue('08:15');

    await pressButton('Change all repeats');

    expect(server.getRequests('PATCH /schedule/entry-1')[1].body).toEqual({
      start_time: '08:15',
      apply_to_repeats: true,
    });
  });

  it('clears the time', async () => {
    const { server } = await openEntrySheet({ start_time: '07:00' });

    await pressButton('Clear start time');

    expect(server.getRequests('PATCH /schedule/entry-1')[0].body).toEqual({ start_time: null });
  });
});

describe.each([
  ['Skip Wash your face', 'POST /schedule/entry-1/skip', { card_id: 'card-2' }],
  ['Remove from today', 'DELETE /schedule/entry-1', undefined],
  ['Stop repeating', 'DELETE /repeat-rules/rule-1', undefined],
])('%s', (label, route, expectedBody) => {
  it('sends its request after confirmation', async () => {
    const { server } = await openEntrySheet(REPEAT_FIELDS);

    await pressButton(label);

    expect(server.getRequests(route).map(({ body }) => body)).toEqual([expectedBody]);
  });

  it('sends nothing when the confirmation is declined', async () => {
    const { server, adapters } = await openEntrySheet(REPEAT_FIELDS);
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton(label);

    expect(server.getRequests(route)).toEqual([]);
  });
});

it('starts the routine and closes', async () => {
  const { server } = await openEntrySheet();

  await pressButton('Start this routine now');

  expect(server.getRequests('POST /schedule/entry-1/start')).toHaveLength(1);
  expect(screen.queryByText('Edit routine')).toBeNull();
});

it('starts the routine on a shared phone while offline', async () => {
  const { server } = await openEntrySheet();
  server.isReachable = false;

  await pressButton('Start this routine now');

  expect(screen.getByText('Started')).toBeOnTheScreen();
});

it('reports a start that cannot reach the linked phone', async () => {
  const { server } = await openEntrySheet({}, { device: buildLinkedDevice() });
  server.isReachable = false;

  await pressButton('Start this routine now');

  expect(screen.getByText(/Can’t reach Pictostep/)).toBeOnTheScreen();
});

it('shows the error of a failed change', async () => {
  const { server } = await openEntrySheet();
  server.isReachable = false;

  await pressButton('Remove from today');

  expect(screen.getByText(/Can’t reach Pictostep/)).toBeOnTheScreen();
});

it.each([
  ['Edit routine', {}],
  ['Review cards', { snapshot: null }],
])('opens the editor from "%s"', async (label, overrides) => {
  const { getPathname } = await openEntrySheet(overrides);

  await pressButton(label);

  expect(getPathname()).toBe('/learner/learner-1/routine/routine-1');
});

it.each([
  ['a past date', /^(Skip|Start this|Start time|Remove)/, { date: '2027-01-11' }],
  ['a future date', /^(Skip|Start this)/, { date: '2027-01-13' }],
  ['a routine that waits for review', /^Start this/, { snapshot: null }],
  ['the only card', /^Skip/, { snapshot: buildSnapshot({ cards: buildCards(['Wash your face']) }) }],
  ['a stopped rule', /^Stop repeating/, { repeat_rule_id: 'rule-1' }],
])('for %s, has no button matching %s', async (_description, name, overrides) => {
  await openEntrySheet(overrides);

  expect(screen.queryAllByRole('button', { name })).toHaveLength(0);
});
