import { fireEvent, screen } from '@testing-library/react-native';

import { stopTestStore } from '@/test/createTestStore';
import { buildCards, buildEntry, buildRoutine } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { advanceTime, enterText, pressButton } from '@/test/renderApp';
import {
  APPROVE_ROUTE,
  buildDraft,
  editCardText,
  EDITOR_PATH,
  getCardLabels,
  renderRoutineEditor,
  SAVE_ROUTE,
  SUGGEST_ROUTE,
} from '@/test/renderRoutineEditor';

describe('editing cards', () => {
  it.each([
    ['Move up', ['Wash your face', 'Turn on the water', 'Dry your face']],
    ['Move down', ['Turn on the water', 'Dry your face', 'Wash your face']],
    ['Delete', ['Turn on the water', 'Dry your face']],
  ])('saves the result of %s', async (action, expectedTexts) => {
    const { server } = await renderRoutineEditor();
    await pressButton(/^Card 2,/);

    await pressButton(action);
    await pressButton('Save');

    expect(server.getRequests(SAVE_ROUTE)[0].body.cards.map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('moves a card through its screen reader action', async () => {
    await renderRoutineEditor();

    fireEvent(screen.getByLabelText(/^Card 3,/), 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } });

    expect(getCardLabels()).toEqual(['Turn on the water', 'Dry your face', 'Wash your face']);
  });

  it('drops a new card that is closed without words', async () => {
    await renderRoutineEditor();

    await pressButton('Add card');
    await pressButton('Close');

    expect(getCardLabels()).toHaveLength(3);
  });

  it('warns about two actions and still saves the card', async () => {
    await renderRoutineEditor();

    await editCardText(1, 'Wash and dry');
    await pressButton('Save');

    expect(getCardLabels()[0]).toBe('Wash and dry, Two actions?');
    expect(screen.getByText('Saved.')).toBeOnTheScreen();
  });

  it('marks a card that has the generic picture', async () => {
    await renderRoutineEditor(buildRoutine({ cards: buildCards(['顔を洗う'], { symbol_id: 'do-next-step' }) }));

    expect(getCardLabels()).toEqual(['顔を洗う, Choose a picture']);
  });

  it('opens an invalid card instead of saving', async () => {
    const { server } = await renderRoutineEditor();
    await editCardText(2, 'a'.repeat(31));

    await pressButton('Save');

    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
    expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
  });

  it('offers no new card at the limit of 20', async () => {
    await renderRoutineEditor(buildRoutine({ cards: buildCards(Array(20).fill('Wash')) }));

    expect(screen.getByText('A routine can have up to 20 cards.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add card')).toBeNull();
  });

  it('saves the title and the reward', async () => {
    const { server } = await renderRoutineEditor();
    await pressButton('Title, Good morning');

    await enterText('Title', 'Wake up');
    await pressButton('Remove reward');
    await pressButton('Done');
    await pressButton('Save');

    expect(server.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
      title: 'Wake up',
      reward: { text: '', symbol_id: null },
    });
  });

  it('hides a routine of another learner', async () => {
    await renderRoutineEditor(buildRoutine({ learner_id: 'learner-2' }));

    expect(screen.getByText('Routine not found')).toBeOnTheScreen();
  });
});

describe('unsaved edits', () => {
  it('survive a failed save and a restart', async () => {
    const { store, server, adapters, unmount } = await renderRoutineEditor();
    await editCardText(1, 'Run the tap');
    server.isReachable = false;
    await pressButton('Save');
    unmount();
    stopTestStore(store);

    await renderRoutineEditor(buildRoutine(), { session: 'stored', adapters });

    expect(getCardLabels()[0]).toBe('Run the tap');
  });

  it.each([
    [false, EDITOR_PATH, 1],
    [true, '/learner/learner-1/today', 0],
  ])('follow the answer %s to the discard question', async (isConfirmed, expectedPath, expectedDraftCount) => {
    const { store, adapters, getPathname } = await renderRoutineEditor();
    adapters.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await editCardText(1, 'Run the tap');

    await pressButton('Back');
    await advanceTime();

    expect(getPathname()).toBe(expectedPath);
    expect(Object.keys(store.getState().formDrafts.valuesByKey)).toHaveLength(expectedDraftCount);
  });
});

describe('Approve', () => {
  it('saves the edits first and approves that version', async () => {
    const { server } = await renderRoutineEditor(buildDraft());
    await editCardText(1, 'Run the tap');

    await pressButton('Approve 3 cards');

    expect(server.getRequests(APPROVE_ROUTE)).toMatchObject([{ body: { expected_version: 2 } }]);
  });

  it('continues to the schedule sheet and then to Today', async () => {
    const { getPathname } = await renderRoutineEditor(buildDraft(), { handlers: { 'POST /schedule': buildEntry() } });

    await pressButton('Approve 3 cards');
    await pressButton('Schedule for today');

    expect(getPathname()).toBe('/learner/learner-1/today');
  });

  it('goes straight to Today when today already has the routine', async () => {
    const { getPathname } = await renderRoutineEditor(buildDraft(), {
      handlers: { 'GET /schedule': [buildEntry({ snapshot: null })] },
    });

    await pressButton('Approve 3 cards');

    expect(getPathname()).toBe('/learner/learner-1/today');
  });
});

describe('generation', () => {
  it('appends a pending suggestion and keeps unsaved edits', async () => {
    const { server } = await renderRoutineEditor();
    await editCardText(1, 'Run the tap');

    await pressButton('Suggest a step');
    expect(screen.getByText(/may be sent to an AI/)).toBeOnTheScreen();
    await pressButton('Suggest a step');

    expect(server.getRequests(SUGGEST_ROUTE)[0].body.card_texts[0]).toBe('Run the tap');
    expect(getCardLabels()).toEqual(['Run the tap', 'Wash your face', 'Dry your face', 'Hang the towel, Pending']);
  });

  it.each([
    ['a card', { cards: buildCards(['Call 555-123-4567']) }],
    ['the situation', { situation_text: 'call 555-123-4567' }],
  ])('sends a phone number in %s only after confirmation', async (_name, overrides) => {
    const { server } = await renderRoutineEditor(buildRoutine(overrides));

    await pressButton('Suggest a step');
    expect(server.getRequests(SUGGEST_ROUTE)).toEqual([]);
    await pressButton('Send anyway');

    expect(server.getRequests(SUGGEST_ROUTE)).toHaveLength(1);
  });

  it('says when there is nothing to suggest', async () => {
    const failure = new ErrorResponse(502, 'step_generation_failed', { reason: 'no_suggestion' });
    await renderRoutineEditor(buildRoutine(), { handlers: { [SUGGEST_ROUTE]: failure } });

    await pressButton('Suggest a step');
    await pressButton('Suggest a step');

    expect(screen.getByText('No other step seems to fit this routine.')).toBeOnTheScreen();
  });

  it('fills a draft whose first generation failed', async () => {
    const handlers = { 'POST /routines/routine-1/steps': buildDraft({ version: 2 }) };
    await renderRoutineEditor(buildDraft({ cards: [] }), { handlers });

    await pressButton('Make steps');
    await pressButton('Make steps');

    expect(screen.getByLabelText('Approve 3 cards')).toBeOnTheScreen();
  });
});
