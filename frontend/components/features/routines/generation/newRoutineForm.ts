import * as z from 'zod/mini';

import { isRewardSet, NO_REWARD } from '@/utils/reward';

import { rewardDraftSchema, rewardTextSchema, situationSchema, titleSchema } from '../routineRules';

export const newRoutineDraftSchema = z.object({
  id: z.string(),
  title: z.string(),
  situation_text: z.string(),
  reward: rewardDraftSchema,
});

export type NewRoutineValues = z.infer<typeof newRoutineDraftSchema>;

export const newRoutineSchema = z.extend(newRoutineDraftSchema, {
  title: titleSchema,
  situation_text: situationSchema,
  reward: z.extend(rewardDraftSchema, { text: rewardTextSchema }),
});

export function createEmptyValues(id: string): NewRoutineValues {
  return { id, title: '', situation_text: '', reward: NO_REWARD };
}

export function hasInput({ title, situation_text, reward }: NewRoutineValues): boolean {
  return title.trim() !== '' || situation_text.trim() !== '' || isRewardSet(reward);
}
