import { isRewardSet } from '@/utils/reward';

import type { NewRoutineValues } from './newRoutineForm';
import { isSameCard } from '../editor/routineContent';

interface RoutineExample extends Omit<NewRoutineValues, 'id'> {
  symbolId: string;
}

/** Each reward's symbol is the best suggestion for its text, so the picture follows when the text is retyped. */
export const ROUTINE_EXAMPLES: RoutineExample[] = [
  {
    title: 'Brush teeth',
    situation_text: 'Brush teeth',
    symbolId: 'brush-teeth',
    reward: { text: 'Blow bubbles', symbol_id: 'bubbles', image_id: null },
  },
  {
    title: 'Bedtime',
    situation_text: 'Bedtime routine',
    symbolId: 'bed',
    reward: { text: 'Cuddle teddy', symbol_id: 'teddy-bear', image_id: null },
  },
  {
    title: 'Ready for school',
    situation_text: 'Get ready for school',
    symbolId: 'backpack',
    reward: { text: 'Gold star', symbol_id: 'star', image_id: null },
  },
  {
    title: 'Tidy up',
    situation_text: 'Tidy up toys',
    symbolId: 'teddy-bear',
    reward: { text: 'Kick a ball', symbol_id: 'soccer-ball', image_id: null },
  },
];

/** Fills the fields that are empty or still hold an example's value, and keeps the caregiver's own input. */
export function applyExample(values: NewRoutineValues, example: RoutineExample): NewRoutineValues {
  function getText(name: 'title' | 'situation_text'): string {
    const isReplaceable = values[name].trim() === '' || ROUTINE_EXAMPLES.some((other) => other[name] === values[name]);
    return isReplaceable ? example[name] : values[name];
  }
  const isRewardReplaceable =
    !isRewardSet(values.reward) || ROUTINE_EXAMPLES.some(({ reward }) => isSameCard(reward, values.reward));
  return {
    id: values.id,
    title: getText('title'),
    situation_text: getText('situation_text'),
    reward: isRewardReplaceable ? example.reward : values.reward,
  };
}
