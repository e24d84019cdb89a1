import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

import { ConflictSheet } from './ConflictSheet';
import { getOpenConflictIds } from './editorState';
import { formatChanges } from './remoteChanges';
import type { RoutineEditor } from './useRoutineEditor';

/** Replaces Save and Approve until the caregiver has resolved each conflict and acknowledged the merged changes. */
export function MergeReview({ editor }: { editor: RoutineEditor }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [conflictId] = getOpenConflictIds(editor.state);
  const title = 'Someone else changed this routine';

  if (conflictId === undefined) {
    return (
      <Notice
        icon="people"
        title={title}
        message={`${formatChanges(editor.state.remoteChanges)}.${editor.hasUnsavedEdits ? ' Your edits are still here, not saved yet.' : ''}`}
        actions={[
          { label: 'I’ve checked it', onPress: () => editor.updateState((state) => ({ ...state, remoteChanges: {} })) },
        ]}
      />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="people"
        title={title}
        message="You both changed the same thing. Choose which one stays."
        actions={[{ label: 'Compare', onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && <ConflictSheet editor={editor} partId={conflictId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
