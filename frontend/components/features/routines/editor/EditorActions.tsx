import type { ReactNode } from 'react';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/utils/text';

import { countPendingCards } from './editorState';
import type { EditorSubmission } from './useEditorSubmission';
import type { RoutineEditor } from './useRoutineEditor';

interface EditorActionsProps {
  editor: RoutineEditor;
  submission: EditorSubmission;
  onSchedule: () => void;
}

/** The editor's next step: approve pending cards, save edits, or schedule the routine. */
export function EditorActions({ editor, submission, onSchedule }: EditorActionsProps): ReactNode {
  const { submitRoutine, pendingIntent, isSaved, error } = submission;
  const pendingCardCount = countPendingCards(editor.state);
  const needsApproval = pendingCardCount > 0;
  if (editor.state.content.cards.length === 0) return null;

  return (
    <>
      {isSaved ? <Notice tone="success" message="Saved." /> : <ErrorNotice error={error} />}
      {needsApproval && (
        <Button
          label={`Approve ${formatCount(pendingCardCount, 'card')}`}
          icon="checkmark"
          isLoading={pendingIntent === 'approve'}
          onPress={() => submitRoutine('approve')}
        />
      )}
      {editor.hasUnsavedEdits && !needsApproval && (
        <Button label="Save" isLoading={pendingIntent === 'save'} onPress={() => submitRoutine('save')} />
      )}
      {!editor.hasUnsavedEdits && !needsApproval && (
        <Button label="Schedule" icon="calendar-outline" variant="secondary" onPress={onSchedule} />
      )}
    </>
  );
}
