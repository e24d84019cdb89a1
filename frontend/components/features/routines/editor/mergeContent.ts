import { isSamePicture, type CaptionedPicture } from '@/components/features/pictures/captionedPicture';
import type { Card } from '@/services/api/generated';

import { insertMissingIds, mergeOrder, type Versions } from './mergeOrder';
import { findCard, getCardIds, isSameCard, isSameText, updateCard, type RoutineContent } from './routineContent';

/** `title`, `reward`, `order` or a card ID. */
export type PartId = string;

interface MergeResult<Value> {
  value: Value;
  hasConflict: boolean;
}

function mapVersions<Value, Result>(versions: Versions<Value>, select: (value: Value) => Result): Versions<Result> {
  return { base: select(versions.base), local: select(versions.local), remote: select(versions.remote) };
}

function mergeValue<Value>(
  { base, local, remote }: Versions<Value>,
  isEqual: (first: Value, second: Value) => boolean,
): MergeResult<Value> {
  if (isEqual(local, remote) || isEqual(remote, base)) return { value: local, hasConflict: false };
  return isEqual(local, base) ? { value: remote, hasConflict: false } : { value: local, hasConflict: true };
}

/** Merges text and picture independently. The other fields belong to the server. */
function mergeCaptionedPicture<Value extends CaptionedPicture>(versions: Versions<Value>): MergeResult<Value> {
  const text = mergeValue(
    mapVersions(versions, (version) => version.text),
    isSameText,
  );
  const picture = mergeValue<Value>(versions, isSamePicture);
  const { symbol_id, image_id } = picture.value;
  return {
    value: { ...versions.remote, text: text.value, symbol_id, image_id },
    hasConflict: text.hasConflict || picture.hasConflict,
  };
}

/** A card that one side deleted survives only if the other side edited it. */
function mergeCard({ base, local, remote }: Versions<Card | undefined>): MergeResult<Card | undefined> {
  // Both sides have a card without a base when a save succeeded and its response was lost.
  if (local && remote) return mergeCaptionedPicture({ base: base ?? remote, local, remote });
  const card = local ?? remote;
  return { value: base && card && isSameCard(base, card) ? undefined : card, hasConflict: false };
}

/** Three-way merge by card ID. A part that both sides changed keeps its local value and is listed in `conflictIds`. */
export function mergeContent(versions: Versions<RoutineContent>): { content: RoutineContent; conflictIds: PartId[] } {
  const title = mergeValue(
    mapVersions(versions, (content) => content.title),
    isSameText,
  );
  const reward = mergeCaptionedPicture(mapVersions(versions, (content) => content.reward));
  const order = mergeOrder(mapVersions(versions, getCardIds));
  const cards = order.ids.map((id) => ({
    id,
    ...mergeCard(mapVersions(versions, (content) => findCard(content, id))),
  }));
  const parts = [{ id: 'title', ...title }, ...cards, { id: 'order', ...order }, { id: 'reward', ...reward }];
  return {
    content: { title: title.value, reward: reward.value, cards: cards.flatMap(({ value }) => value ?? []) },
    conflictIds: parts.filter(({ hasConflict }) => hasConflict).map(({ id }) => id),
  };
}

/** Resolves a conflict with the remote value of one part. */
export function takeRemotePart(content: RoutineContent, remote: RoutineContent, partId: PartId): RoutineContent {
  if (partId === 'title') return { ...content, title: remote.title };
  if (partId === 'reward') return { ...content, reward: remote.reward };
  if (partId !== 'order') return updateCard(content, partId, { ...findCard(remote, partId) });
  const orderedIds = insertMissingIds(getCardIds(remote), getCardIds(content));
  return { ...content, cards: orderedIds.flatMap((id) => findCard(content, id) ?? []) };
}
