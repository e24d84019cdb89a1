import * as z from 'zod/mini';

import { formatCount } from '@/utils/text';

import { findCard, getCardIds, isSameCard, isSameText, type RoutineContent } from './routineContent';

const CARD_CHANGES = ['added', 'changed', 'removed'] as const;

/** How another caregiver changed each part, by PartId. */
export const remoteChangesSchema = z.record(z.string(), z.enum(CARD_CHANGES));
export type RemoteChanges = z.infer<typeof remoteChangesSchema>;

const ROUTINE_PART_IDS = ['order', 'title', 'reward'];

export function findChanges(previous: RoutineContent, next: RoutineContent): RemoteChanges {
  const changes: RemoteChanges = {};
  for (const card of next.cards) {
    const previousCard = findCard(previous, card.id);
    if (!previousCard) changes[card.id] = 'added';
    else if (!isSameCard(previousCard, card)) changes[card.id] = 'changed';
  }
  for (const { id } of previous.cards) if (!findCard(next, id)) changes[id] = 'removed';

  const previousOrder = getCardIds(previous).filter((id) => changes[id] !== 'removed');
  const nextOrder = getCardIds(next).filter((id) => changes[id] !== 'added');
  if (previousOrder.join() !== nextOrder.join()) changes.order = 'changed';
  if (!isSameText(previous.title, next.title)) changes.title = 'changed';
  if (!isSameCard(previous.reward, next.reward)) changes.reward = 'changed';
  return changes;
}

/** Returns text such as "1 card added, 2 cards changed, new title". */
export function formatChanges(changes: RemoteChanges): string {
  const cardChanges = Object.entries(changes).filter(([partId]) => !ROUTINE_PART_IDS.includes(partId));
  const cardPhrases = CARD_CHANGES.flatMap((kind) => {
    const cardCount = cardChanges.filter(([, change]) => change === kind).length;
    return cardCount > 0 ? `${formatCount(cardCount, 'card')} ${kind}` : [];
  });
  const routinePhrases = ROUTINE_PART_IDS.filter((partId) => partId in changes).map((partId) => `new ${partId}`);
  return [...cardPhrases, ...routinePhrases].join(', ').replace(/^new/, 'New');
}
