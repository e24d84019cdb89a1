import * as z from 'zod/mini';

import type { Routine } from '@/services/api/generated';

import { rewardDraftSchema } from '../routineRules';
import { mergeContent, takeRemotePart, type PartId } from './mergeContent';
import { findChanges, remoteChangesSchema } from './remoteChanges';
import { isSameContent, type RoutineContent } from './routineContent';

const contentSchema = z.object({
  title: z.string(),
  reward: rewardDraftSchema,
  cards: z.array(
    z.extend(rewardDraftSchema, {
      id: z.string(),
      symbol_id: z.string(),
      source: z.enum(['ai', 'manual']),
      status: z.enum(['pending', 'approved']),
    }),
  ),
});

export const editorStateSchema = z.object({
  /** `version`, `isDraft` and `savedContent` describe the server version that `content` is based on. */
  version: z.number(),
  isDraft: z.boolean(),
  savedContent: contentSchema,
  content: contentSchema,
  /** Merged changes that the caregiver has not acknowledged yet. */
  remoteChanges: remoteChangesSchema,
  conflictIds: z.array(z.string()),
});

export type EditorState = z.infer<typeof editorStateSchema>;

export function getEditorDraftKey({ id, learner_id }: Routine): string {
  return `routine.${learner_id}.${id}`;
}

export function createEditorState({ version, status, title, reward, cards }: Routine): EditorState {
  const content = { title, reward, cards };
  return { version, isDraft: status === 'draft', savedContent: content, content, remoteChanges: {}, conflictIds: [] };
}

export function countPendingCards({ content }: EditorState): number {
  return content.cards.filter(({ status }) => status === 'pending').length;
}

export function isWaitingForReview(state: EditorState): boolean {
  return state.isDraft || countPendingCards(state) > 0;
}

/** Merges a version that someone else wrote, and records what the caregiver has to look at. */
export function applyRemoteVersion(state: EditorState, routine: Routine): EditorState {
  if (routine.version <= state.version) return state;
  const { content, conflictIds } = mergeContent({ base: state.savedContent, local: state.content, remote: routine });
  return {
    ...createEditorState(routine),
    content,
    remoteChanges: { ...state.remoteChanges, ...findChanges(state.content, content) },
    conflictIds: [...new Set([...state.conflictIds, ...conflictIds])],
  };
}

/** Applies the response to this editor's own write of `sentContent`, keeping the edits made since. */
export function applyOwnVersion(state: EditorState, routine: Routine, sentContent: RoutineContent): EditorState {
  // Generation takes no expected_version, so its response can include someone else's write.
  if (routine.version !== state.version + 1) return applyRemoteVersion(state, routine);
  const { content } = mergeContent({ base: sentContent, local: state.content, remote: routine });
  return {
    ...createEditorState(routine),
    content,
    remoteChanges: state.remoteChanges,
    conflictIds: getOpenConflictIds(state),
  };
}

/** Skips a conflict whose two values a later edit made equal, or whose card was deleted. */
export function getOpenConflictIds({ conflictIds, content, savedContent }: EditorState): PartId[] {
  return conflictIds.filter((partId) => !isSameContent(content, takeRemotePart(content, savedContent, partId)));
}

export function resolveConflict(state: EditorState, partId: PartId, side: 'local' | 'remote'): EditorState {
  return {
    ...state,
    content: side === 'remote' ? takeRemotePart(state.content, state.savedContent, partId) : state.content,
    conflictIds: state.conflictIds.filter((id) => id !== partId),
  };
}

export function needsMergeReview(state: EditorState): boolean {
  return Object.keys(state.remoteChanges).length > 0 || getOpenConflictIds(state).length > 0;
}
