import { fireEvent, screen } from '@testing-library/react-native';

import { stopTestStore } from '@/test/createTestStore';
import { buildCards } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { advanceTime, enterText, pressButton, renderApp } from '@/test/renderApp';
import { buildDraft } from '@/test/renderRoutineEditor';

const NEW_ROUTINE_PATH = '/learner/learner-1/new-routine';
const CREATE_ROUTE = 'POST /routines';

async function renderNewRoutine({ failureReason, ...options } = {}) {
  const result = await renderApp(NEW_ROUTINE_PATH, options);
  const { server } = result;
  server.setHandler(CREATE_ROUTE, ({ body }) => {
    let draft = buildDraft({ ...body, cards: [] });
    server.setHandler(`GET /routines/${body.id}`, () => draft);
    server.setHandler(`POST /routines/${body.id}/steps`, () => {
      if (failureReason) return new ErrorResponse(502, 'step_generation_failed', { reason: failureReason });
      draft = buildDraft(body);
      return draft;
    });
    return draft;
  });
  return { ...result, getSentBodies: () => server.getRequests(CREATE_ROUTE).map(({ body }) => body) };
}

async function submitSituation(situation) {
  await enterText('Title', 'Morning');
  await enterText('What needs doing?', situation);
  await pressButton('Make steps');
  await advanceTime();
}

describe('NewRoutineScreen', () => {
  it('turns an example into cards to review', async () => {
    const { getSentBodies } = await renderNewRoutine();

    await pressButton('Tidy up');
    await pressButton('Make steps');

    expect(await screen.findByLabelText('Approve 3 cards')).toBeOnTheScreen();
    expect(getSentBodies()).toMatchObject([
      { title: 'Tidy up', situation_text: 'Tidy up toys', reward: { symbol_id: 'soccer-ball' } },
    ]);
  });

  it.each([
    ['Title', ' ', 'Give the routine a title.'],
    ['What needs doing?', 'wash', /at least 5 characters/],
    ['What needs doing?', 'a'.repeat(301), 'Use 300 characters or fewer.'],
    ['Reward', 'a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects an invalid "%s" field', async (label, text, expectedError) => {
    const { getSentBodies } = await renderNewRoutine();
    await pressButton('Bedtime');
    await enterText(label, text);

    await pressButton('Make steps');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  it('shows no error while the first characters are typed', async () => {
    await renderNewRoutine();

    await enterText('What needs doing?', 'wa');

    expect(screen.queryByText(/at least 5 characters/)).toBeNull();
  });

  it('clears an error once the field is valid', async () => {
    await renderNewRoutine();
    await pressButton('Add cards myself');

    await enterText('Title', 'Morning');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('creates one routine on a double tap', async () => {
    const { getSentBodies } = await renderNewRoutine();
    await pressButton('Bedtime');
    const button = screen.getByLabelText('Make steps');

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByLabelText('Approve 3 cards')).toBeOnTheScreen();
    expect(getSentBodies()).toHaveLength(1);
  });

  it('suggests a picture for the reward text', async () => {
    const { getSentBodies } = await renderNewRoutine({
      handlers: { 'POST /symbols/suggestions': { symbol_ids: ['cookie'] } },
    });
    await enterText('Reward', 'A treat');
    await advanceTime(500);

    await submitSituation('wash hands');

    expect(getSentBodies()[0].reward).toEqual({ text: 'A treat', symbol_id: 'cookie', image_id: null });
  });

  it('sends no situation with Add cards myself', async () => {
    const { getSentBodies } = await renderNewRoutine();
    await pressButton('Bedtime');

    await pressButton('Add cards myself');

    expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
    expect(getSentBodies()[0].situation_text).toBe('');
  });

  it('stays open when the caregiver declines to discard the input', async () => {
    const { adapters, getPathname } = await renderNewRoutine();
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    await enterText('Title', 'Morning');

    await pressButton('Close');

    expect(getPathname()).toBe(NEW_ROUTINE_PATH);
  });

  it('keeps no stored input after the routine is created', async () => {
    const { store } = await renderNewRoutine();

    await submitSituation('wash hands');

    expect(store.getState().formDrafts.valuesByKey).toEqual({});
  });
});

describe('failed generation', () => {
  it.each([
    ['too_many_actions', /Split it into two routines/],
    ['too_few_actions', /Say a little more/],
    ['refused', /safe, everyday task/],
    ['unavailable', /isn’t answering/],
  ])('explains the reason %s', async (failureReason, expectedHint) => {
    await renderNewRoutine({ failureReason });

    await submitSituation('wash hands');

    expect(screen.getByText('Couldn’t make steps, try again or add cards yourself')).toBeOnTheScreen();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('keeps the input while offline', async () => {
    const { server } = await renderNewRoutine();
    server.isReachable = false;

    await submitSituation('wash hands');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('What needs doing?')).toHaveDisplayValue('wash hands');
  });

  it('retries the same draft after a restart', async () => {
    const firstRun = await renderNewRoutine({ failureReason: 'unavailable' });
    await submitSituation('wash hands');
    firstRun.unmount();
    stopTestStore(firstRun.store);
    const secondRun = await renderNewRoutine({
      failureReason: 'unavailable',
      session: 'stored',
      adapters: firstRun.adapters,
    });

    await pressButton('Make steps');

    expect(secondRun.getSentBodies()).toEqual([firstRun.getSentBodies()[0]]);
  });

  it.each([
    ['was archived', { is_archived: true, cards: [] }],
    ['has cards for another text', { situation_text: 'brush teeth', cards: buildCards() }],
  ])('starts a new draft when the earlier one %s', async (_name, overrides) => {
    const { server, getSentBodies } = await renderNewRoutine();
    server.setHandler(CREATE_ROUTE, ({ body }) => buildDraft({ ...body, ...overrides }));

    await submitSituation('wash hands');

    expect(new Set(getSentBodies().map(({ id }) => id)).size).toBe(2);
  });
});

describe('privacy check', () => {
  it('blocks sending and lists the match', async () => {
    const { getSentBodies } = await renderNewRoutine();

    await submitSituation('call 555-123-4567');

    expect(screen.getByText('555-123-4567')).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  it.each([
    ['holds for a retry of the same text', 'call 555-123-4567', 2],
    ['is cleared by an edit', 'ring 555-123-4567', 1],
  ])('has a confirmation that %s', async (_name, nextSituation, expectedRequestCount) => {
    const { getSentBodies } = await renderNewRoutine({ failureReason: 'unavailable' });
    await submitSituation('call 555-123-4567');
    await pressButton('Send anyway');

    await submitSituation(nextSituation);

    expect(getSentBodies()).toHaveLength(expectedRequestCount);
  });
});
