import * as z from 'zod/mini';

import { createTextSchema } from '@/utils/validation';

export const MAX_CARD_COUNT = 20;
export const MAX_LENGTHS = { title: 40, situation: 300, reward: 40, card: 30 } as const;

export const titleSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_LENGTHS.title,
  tooShortMessage: 'Give the routine a title.',
});
export const situationSchema = createTextSchema({
  minLength: 5,
  maxLength: MAX_LENGTHS.situation,
  tooShortMessage: 'Describe it in at least 5 characters, or tap an example.',
});
export const cardTextSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_LENGTHS.card,
  tooShortMessage: 'Write what to do, like “Wash your face”.',
});
export const rewardTextSchema = createTextSchema({ maxLength: MAX_LENGTHS.reward });

/** The shape of a stored reward, whose text can still be invalid. */
export const rewardDraftSchema = z.object({
  text: z.string(),
  symbol_id: z.nullable(z.string()),
  image_id: z.nullable(z.string()),
});

export function findTextError(schema: z.ZodMiniString<string>, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

const JOINING_WORD = /\S\s+(?:and|then|&)(?![\p{L}-])/iu;
const JOINING_COMMA = /\S\s*[,;]\s*\p{L}|\D[,;]\s*\d/u;

export function hasMultipleActions(cardText: string): boolean {
  return JOINING_WORD.test(cardText) || JOINING_COMMA.test(cardText);
}
