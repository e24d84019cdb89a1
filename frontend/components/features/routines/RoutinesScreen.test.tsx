import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildRoutine, TODAY } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { pressButton, renderApp } from '@/test/renderApp';
import { buildDraft, EDITOR_PATH } from '@/test/renderRoutineEditor';

function renderRoutines(handlers = {}) {
  return renderApp('/learner/learner-1/routines', {
    handlers: {
      'GET /routines': [buildRoutine(), buildDraft({ id: 'routine-2', title: 'Bedtime' })],
      'GET /repeat-rules': [
        { id: 'rule-1', routine_id: 'routine-1', repeat_days: [1, 2, 3, 4, 5], start_time: '07:00' },
      ],
      'DELETE /repeat-rules/rule-1': null,
      'DELETE /routines/routine-1': null,
      'POST /schedule': buildEntry(),
      ...handlers,
    },
  });
}

describe('RoutinesScreen', () => {
  it('lists drafts before approved routines, with their repeats', async () => {
    await renderRoutines();

    expect(screen.getAllByLabelText(/, 3 cards, /).map(({ props }) => props.accessibilityLabel)).toEqual([
      'Bedtime, 3 cards, Play ball outside, 3 cards to approve',
      'Good morning, 3 cards, Play ball outside, 7:00 AM · Weekdays',
    ]);
  });

  it('leads from the empty state to New routine', async () => {
    const { getPathname } = await renderRoutines({ 'GET /routines': [] });

    const [emptyStateButton] = screen.getAllByRole('button', { name: 'New routine' });
    fireEvent.press(emptyStateButton);
    await screen.findByLabelText('Title');

    expect(getPathname()).toBe('/learner/learner-1/new-routine');
  });

  it('leads to Reuse past routine', async () => {
    const { getPathname } = await renderRoutines();

    await pressButton('Reuse past routine');

    expect(getPathname()).toBe('/learner/learner-1/reuse');
  });

  it('opens the editor from the menu', async () => {
    const { getPathname } = await renderRoutines();

    await pressButton('Options for Good morning');
    await pressButton('Edit routine');

    expect(getPathname()).toBe(EDITOR_PATH);
  });

  it('schedules a draft and shows its day', async () => {
    const { server, getPathname } = await renderRoutines();

    await pressButton('Options for Bedtime');
    await pressButton(/^Schedule/);
    await pressButton('Schedule for today');

    expect(server.getRequests('POST /schedule')).toMatchObject([{ body: { routine_id: 'routine-2', date: TODAY } }]);
    expect(getPathname()).toBe('/learner/learner-1/today');
  });

  it.each([
    [/^Stop repeating/, true, 'DELETE /repeat-rules/rule-1', 1],
    [/^Archive/, true, 'DELETE /routines/routine-1', 1],
    [/^Archive/, false, 'DELETE /routines/routine-1', 0],
  ])('follows %s with the confirmation answer %s', async (action, isConfirmed, route, expectedRequestCount) => {
    const { server, adapters } = await renderRoutines();
    adapters.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressButton('Options for Good morning');
    await pressButton(action);

    expect(server.getRequests(route)).toHaveLength(expectedRequestCount);
  });

  it('shows why archiving failed', async () => {
    await renderRoutines({
      'DELETE /routines/routine-1': new ErrorResponse(500, 'server_error', { message: 'Try later.' }),
    });

    await pressButton('Options for Good morning');
    await pressButton('Archive');

    expect(screen.getByText('Try later.')).toBeOnTheScreen();
  });
});
