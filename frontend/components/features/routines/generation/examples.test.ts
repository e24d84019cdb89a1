import { findSymbolLabel } from '@/utils/symbols';

import { applyExample, ROUTINE_EXAMPLES } from './examples';
import { createEmptyValues } from './newRoutineForm';

const EMPTY_VALUES = createEmptyValues('routine-1');
const [TEETH, BEDTIME] = ROUTINE_EXAMPLES;

describe('applyExample', () => {
  it.each([
    ['an empty form', EMPTY_VALUES],
    ['another example', applyExample(EMPTY_VALUES, TEETH)],
  ])('replaces %s', (_name, values) => {
    expect(applyExample(values, BEDTIME)).toEqual({
      id: 'routine-1',
      title: 'Bedtime',
      situation_text: 'Bedtime routine',
      reward: BEDTIME.reward,
    });
  });

  it.each([
    { title: 'Night night' },
    { situation_text: 'bath then story' },
    { reward: { text: 'Sticker', symbol_id: null, image_id: null } },
    { reward: { text: '', symbol_id: null, image_id: 'image-1' } },
    { reward: { ...TEETH.reward, symbol_id: 'cookie' } },
  ])('keeps the input %j', (input) => {
    expect(applyExample({ ...EMPTY_VALUES, ...input }, BEDTIME)).toMatchObject(input);
  });
});

it.each(ROUTINE_EXAMPLES.flatMap(({ symbolId, reward }) => [symbolId, reward.symbol_id]))(
  'the example symbol %s is in the catalog',
  (symbolId) => {
    expect(findSymbolLabel(symbolId)).toBeDefined();
  },
);
