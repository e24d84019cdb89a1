import { useCallback, useEffect, useRef, useState } from 'react';

import { useFormDraft } from '@/hooks/useFormDraft';
import { toRequestError } from '@/services/api/errors';
import {
  useApproveRoutineMutation,
  useGenerateStepsMutation,
  useSaveRoutineMutation,
  useSuggestStepMutation,
  type Routine,
} from '@/services/api/generated';

import { useLeaveGuard } from '../useLeaveGuard';
import {
  applyOwnVersion,
  applyRemoteVersion,
  createEditorState,
  editorStateSchema,
  getEditorDraftKey,
  type EditorState,
} from './editorState';
import { isSameContent, type RoutineContent } from './routineContent';

export type SubmitIntent = 'save' | 'approve';
type EditContent = (edit: (content: RoutineContent) => RoutineContent) => void;

export interface RoutineEditor {
  state: EditorState;
  hasUnsavedEdits: boolean;
  updateState: (update: (state: EditorState) => EditorState) => void;
  editContent: EditContent;
  /** Does nothing once a later submission has started. A picture suggestion can arrive that late. */
  editUnsubmittedContent: EditContent;
  /** Saves any edits, then approves if asked. Resolves to false when a newer version was merged in instead. */
  submitEdits: (intent: SubmitIntent) => Promise<boolean>;
  generateCards: () => Promise<unknown>;
  suggestCard: (cardId: string) => Promise<unknown>;
}

/** Holds the unsaved edits to `routine`, keeps them across restarts, and merges each newer version into them. */
export function useRoutineEditor(routine: Routine, refetchRoutine: () => Promise<Routine>): RoutineEditor {
  const { id } = routine;
  const [saveRoutine] = useSaveRoutineMutation();
  const [approveRoutine] = useApproveRoutineMutation();
  const [generateSteps] = useGenerateStepsMutation();
  const [suggestStep] = useSuggestStepMutation();
  const { restoredValues, saveDraft, discardDraft } = useFormDraft(getEditorDraftKey(routine), editorStateSchema);
  const [state, setState] = useState(() => restoredValues ?? createEditorState(routine));
  const [pendingWriteCount, setPendingWriteCount] = useState(0);
  const [submissionCount, setSubmissionCount] = useState(0);
  const latestSubmissionCount = useRef(0);
  const { content, savedContent } = state;
  const hasUnsavedEdits = !isSameContent(content, savedContent);

  // A socket event can deliver this editor's own write before its response does.
  if (pendingWriteCount === 0 && routine.version > state.version) setState(applyRemoteVersion(state, routine));

  useLeaveGuard(hasUnsavedEdits, discardDraft);
  useEffect(
    () => (hasUnsavedEdits ? saveDraft(state) : discardDraft()),
    [hasUnsavedEdits, state, saveDraft, discardDraft],
  );

  const editContent = useCallback<EditContent>(
    (edit) => setState((current) => ({ ...current, content: edit(current.content) })),
    [],
  );

  /** Resolves to the version that the request wrote. */
  async function trackWrite(request: { unwrap: () => Promise<Routine> }, sentContent: RoutineContent): Promise<number> {
    setPendingWriteCount((count) => count + 1);
    try {
      const writtenRoutine = await request.unwrap();
      setState((current) => applyOwnVersion(current, writtenRoutine, sentContent));
      return writtenRoutine.version;
    } finally {
      setPendingWriteCount((count) => count - 1);
    }
  }

  function saveEdits(expectedVersion: number): Promise<number> {
    const cards = content.cards.map(({ id, text, symbol_id, image_id }) => ({ id, text, symbol_id, image_id }));
    const saveRoutineRequest = { ...content, cards, expected_version: expectedVersion };
    return trackWrite(saveRoutine({ id, saveRoutineRequest }), content);
  }

  async function sendEdits(intent: SubmitIntent, expectedVersion: number): Promise<void> {
    const savedVersion = hasUnsavedEdits ? await saveEdits(expectedVersion) : expectedVersion;
    if (intent === 'approve') {
      await trackWrite(approveRoutine({ id, approveRoutineRequest: { expected_version: savedVersion } }), content);
    }
  }

  async function submitEdits(intent: SubmitIntent): Promise<boolean> {
    latestSubmissionCount.current += 1;
    setSubmissionCount(latestSubmissionCount.current);
    try {
      await sendEdits(intent, state.version);
    } catch (error) {
      if (toRequestError(error).code !== 'version_conflict') throw error;
      const latestRoutine = await refetchRoutine();
      // Someone else's approval, or a write whose response was lost, changes the version and nothing unseen.
      if (!isSameContent(latestRoutine, savedContent) && !isSameContent(latestRoutine, content)) return false;
      setState((current) => applyRemoteVersion(current, latestRoutine));
      await sendEdits(intent, latestRoutine.version);
    }
    return true;
  }

  function suggestCard(cardId: string): Promise<number> {
    const suggestStepRequest = { card_id: cardId, card_texts: content.cards.map(({ text }) => text) };
    return trackWrite(suggestStep({ id, suggestStepRequest }), savedContent);
  }

  return {
    state,
    hasUnsavedEdits,
    updateState: setState,
    editContent,
    editUnsubmittedContent(edit) {
      if (submissionCount === latestSubmissionCount.current) editContent(edit);
    },
    submitEdits,
    generateCards: () => trackWrite(generateSteps({ id }), savedContent),
    suggestCard,
  };
}
