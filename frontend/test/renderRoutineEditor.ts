import { screen } from '@testing-library/react-native';

import type { TestStoreOptions } from './createTestStore';
import { buildCards, buildRoutine } from './factories';
import { ErrorResponse } from './FakeServer';
import { enterText, pressButton, renderApp } from './renderApp';

export const EDITOR_PATH = '/learner/learner-1/routine/routine-1';
export const SAVE_ROUTE = 'PUT /routines/routine-1';
export const APPROVE_ROUTE = 'POST /routines/routine-1/approve';
export const SUGGEST_ROUTE = 'POST /routines/routine-1/steps/suggest';

export function buildDraft(overrides = {}) {
  const cards = buildCards(undefined, { status: 'pending' });
  return buildRoutine({ status: 'draft', is_waiting_for_review: true, approved_at: null, cards, ...overrides });
}

/** Opens the editor over a versioned routine. `writeVersion` changes it as another caregiver would. */
export async function renderRoutineEditor(initialRoutine = buildRoutine(), options: TestStoreOptions = {}) {
  let routine = initialRoutine;

  function writeVersion(changes) {
    routine = { ...routine, ...changes, version: routine.version + 1 };
    return routine;
  }

  function writeIfCurrent({ expected_version }, changes) {
    return expected_version === routine.version ? writeVersion(changes) : new ErrorResponse(409, 'version_conflict');
  }

  function addServerFields(card) {
    const status = routine.status === 'draft' ? 'pending' : 'approved';
    return { source: 'manual', status, ...routine.cards.find(({ id }) => id === card.id), ...card };
  }

  const handlers = {
    'GET /routines/routine-1': () => routine,
    [SAVE_ROUTE]: ({ body }) => writeIfCurrent(body, { ...body, cards: body.cards.map(addServerFields) }),
    [APPROVE_ROUTE]: ({ body }) =>
      writeIfCurrent(body, {
        status: 'approved',
        cards: routine.cards.map((card) => ({ ...card, status: 'approved' })),
      }),
    [SUGGEST_ROUTE]: ({ body }) =>
      writeVersion({
        cards: [...routine.cards, ...buildCards(['Hang the towel'], { id: body.card_id, status: 'pending' })],
      }),
    ...options.handlers,
  };
  return { ...(await renderApp(EDITOR_PATH, { ...options, handlers })), writeVersion };
}

/** Returns each card's text followed by its badges. */
export function getCardLabels() {
  return screen
    .getAllByLabelText(/^Card \d+, /)
    .map(({ props }) => props.accessibilityLabel.replace(/^Card \d+, /, ''));
}

export async function editCardText(position: number, text: string) {
  await pressButton(new RegExp(`^Card ${position},`));
  await enterText('What to do', text);
  await pressButton('Close');
}
