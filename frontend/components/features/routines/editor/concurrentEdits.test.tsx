import { screen } from '@testing-library/react-native';

import { emitLearnerEvent } from '@/test/appEvents';
import { buildCards } from '@/test/factories';
import { delayResponse } from '@/test/FakeServer';
import { advanceTime, pressButton } from '@/test/renderApp';
import {
  APPROVE_ROUTE,
  buildDraft,
  editCardText,
  getCardLabels,
  renderRoutineEditor,
  SAVE_ROUTE,
  SUGGEST_ROUTE,
} from '@/test/renderRoutineEditor';

const REMOTE_TEXTS = ['Turn on the water', 'Use soap', 'Dry your face', 'Comb your hair'];

describe('concurrent edits', () => {
  it('shows the merged cards after a 409, without saving them', async () => {
    const { server, writeVersion } = await renderRoutineEditor();
    await editCardText(1, 'Run the tap');
    writeVersion({ title: 'Wake up', cards: buildCards(REMOTE_TEXTS) });

    await pressButton('Save');

    expect(getCardLabels()).toEqual(['Run the tap', 'Use soap, Changed', 'Dry your face', 'Comb your hair, New']);
    expect(screen.getByText(/^1 card added, 1 card changed, new title\./)).toBeOnTheScreen();
    expect(server.getRequests(SAVE_ROUTE)).toHaveLength(1);
  });

  it('saves a live merge against the newer version', async () => {
    const { server, writeVersion } = await renderRoutineEditor();
    await editCardText(1, 'Run the tap');
    writeVersion({ title: 'Wake up' });
    await emitLearnerEvent();

    await pressButton('I’ve checked it');
    await pressButton('Save');

    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
      { body: { expected_version: 2, title: 'Wake up', cards: [{ text: 'Run the tap' }, {}, {}] } },
    ]);
  });

  it.each([
    ['arrives live', () => emitLearnerEvent()],
    ['causes a 409', () => pressButton('Approve 3 cards')],
  ])('withholds Approve when an unseen card %s', async (_name, deliverVersion) => {
    const { writeVersion } = await renderRoutineEditor(buildDraft());
    writeVersion({ cards: buildCards(REMOTE_TEXTS, { status: 'pending' }) });

    await deliverVersion();

    expect(screen.queryByLabelText(/^Approve/)).toBeNull();
    await pressButton('I’ve checked it');
    expect(screen.getByLabelText('Approve 4 cards')).toBeOnTheScreen();
  });

  it.each([
    [/Keep mine/, 'Scrub'],
    [/Use theirs/, 'Use soap'],
  ])('resolves two edits of one card with %s', async (choice, expectedText) => {
    const { writeVersion } = await renderRoutineEditor();
    await editCardText(2, 'Scrub');
    writeVersion({ cards: buildCards(REMOTE_TEXTS) });
    await emitLearnerEvent();

    await pressButton('Compare');
    await pressButton(choice);

    expect(getCardLabels()[1]).toBe(expectedText);
  });

  it('does not report its own write when the socket event precedes the response', async () => {
    const { server, writeVersion } = await renderRoutineEditor();
    server.setHandler(SUGGEST_ROUTE, () => {
      const routine = writeVersion({ cards: [...buildCards(), ...buildCards(['Smile'], { id: 'card-4' })] });
      return delayResponse(routine, 2000);
    });
    await pressButton('Suggest a step');
    await pressButton('Suggest a step');

    await emitLearnerEvent();
    await advanceTime(2000);

    expect(getCardLabels().at(-1)).toBe('Smile');
  });

  it('keeps an edit that is made while a save is in flight', async () => {
    const { server, writeVersion } = await renderRoutineEditor();
    const cards = buildCards(['Run the tap', 'Wash your face', 'Dry your face']);
    server.setHandler(SAVE_ROUTE, () => delayResponse(writeVersion({ cards }), 2000));
    await editCardText(1, 'Run the tap');
    await pressButton('Save');

    await editCardText(1, 'Run the cold tap');
    await advanceTime(2000);

    expect(getCardLabels()[0]).toBe('Run the cold tap');
    expect(screen.getByLabelText('Save')).toBeEnabled();
  });

  it('continues to scheduling when someone else approved the same cards first', async () => {
    const { server, writeVersion } = await renderRoutineEditor(buildDraft());
    writeVersion({ status: 'approved', cards: buildCards() });

    await pressButton('Approve 3 cards');

    expect(server.getRequests(APPROVE_ROUTE).map(({ body }) => body.expected_version)).toEqual([1, 2]);
    expect(screen.getByLabelText('Schedule for today')).toBeOnTheScreen();
  });

  it('says when someone else archived the routine', async () => {
    const { writeVersion } = await renderRoutineEditor();
    writeVersion({ is_archived: true });

    await emitLearnerEvent();

    expect(screen.getByText('This routine was archived, so it can’t be changed.')).toBeOnTheScreen();
  });
});
