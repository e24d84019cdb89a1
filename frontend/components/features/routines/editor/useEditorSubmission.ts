import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import type { RequestError } from '@/services/api/errors';

import { cardTextSchema, findTextError, rewardTextSchema, titleSchema } from '../routineRules';
import type { RoutineEditor, SubmitIntent } from './useRoutineEditor';

interface SubmissionHandlers {
  onInvalidCard: (cardId: string) => void;
  onInvalidDetails: () => void;
  onApproved: () => void;
}

export interface EditorSubmission {
  submitRoutine: (intent: SubmitIntent) => Promise<void>;
  /** The argument of the running `submitRoutine` call. */
  pendingIntent: SubmitIntent | null;
  /** Whether the last submission was a successful save, with no edit since. */
  isSaved: boolean;
  error: RequestError | null;
}

/** Validates the editor's content before it is saved or approved. */
export function useEditorSubmission(editor: RoutineEditor, handlers: SubmissionHandlers): EditorSubmission {
  const [lastIntent, setLastIntent] = useState<SubmitIntent | null>(null);

  const { runAction, isRunning, error } = useAction(async (intent: SubmitIntent) => {
    const { title, reward, cards } = editor.state.content;
    const invalidCard = cards.find(({ text }) => findTextError(cardTextSchema, text));
    if (invalidCard) return handlers.onInvalidCard(invalidCard.id);
    if (findTextError(titleSchema, title) ?? findTextError(rewardTextSchema, reward.text)) {
      return handlers.onInvalidDetails();
    }
    setLastIntent(intent);
    if ((await editor.submitEdits(intent)) && intent === 'approve') handlers.onApproved();
  });

  return {
    submitRoutine: runAction,
    pendingIntent: isRunning ? lastIntent : null,
    isSaved: lastIntent === 'save' && !editor.hasUnsavedEdits,
    error,
  };
}
