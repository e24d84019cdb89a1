import { randomUUID } from 'expo-crypto';
import { useCallback, useState, type ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { showScheduleDate } from '@/components/features/schedule/calendar/selectedDate';
import { isApprovedEntry } from '@/components/features/schedule/entries/dayEntries';
import { UpdateCopyBanner } from '@/components/features/schedule/entries/UpdateCopyBanner';
import { ScheduleSheet } from '@/components/features/schedule/form/ScheduleSheet';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useListScheduleQuery, type Card, type Routine } from '@/services/api/generated';
import { FALLBACK_SYMBOL_ID } from '@/utils/symbols';

import { CardList } from './CardList';
import { CardListFooter } from './CardListFooter';
import { CardSheet } from './CardSheet';
import { DetailsSheet } from './DetailsSheet';
import { EditorActions } from './EditorActions';
import { EditorHeading } from './EditorHeading';
import { countPendingCards, needsMergeReview } from './editorState';
import { GenerationSheet, type GenerationMode } from './GenerationSheet';
import { MergeReview } from './MergeReview';
import { findCard } from './routineContent';
import { useEditorSubmission } from './useEditorSubmission';
import { useRoutineEditor } from './useRoutineEditor';

type OpenSheet =
  { name: 'card'; cardId: string } | { name: 'generation'; mode: GenerationMode } | { name: 'details' | 'schedule' };

interface RoutineEditorViewProps {
  routine: Routine;
  refetchRoutine: () => Promise<Routine>;
}

function createBlankCard(status: Card['status']): Card {
  return { id: randomUUID(), text: '', symbol_id: FALLBACK_SYMBOL_ID, image_id: null, source: 'manual', status };
}

export function RoutineEditorView({ routine, refetchRoutine }: RoutineEditorViewProps): ReactNode {
  const { learner, today } = useLearner();
  const editor = useRoutineEditor(routine, refetchRoutine);
  const { state } = editor;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { data: todayEntries } = useListScheduleQuery({ learnerId: learner.id, date: today });
  const todayEntry = todayEntries?.find(({ routine_id }) => routine_id === routine.id);
  const openedCard = sheet?.name === 'card' ? findCard(state.content, sheet.cardId) : undefined;

  const openCard = useCallback((cardId: string) => setSheet({ name: 'card', cardId }), []);
  const openDetails = (): void => setSheet({ name: 'details' });
  const openSchedule = (): void => setSheet({ name: 'schedule' });
  const closeSheet = (): void => setSheet(null);

  const submission = useEditorSubmission(editor, {
    onInvalidCard: openCard,
    onInvalidDetails: openDetails,
    // The schedule sheet would add a second entry for a routine that today already has.
    onApproved: todayEntry ? () => showScheduleDate(learner.id, today) : openSchedule,
  });

  function addCard(): void {
    // The second press of a double tap can arrive before the sheet covers the button.
    if (openedCard) return;
    const card = createBlankCard(state.isDraft ? 'pending' : 'approved');
    editor.editContent((content) => ({ ...content, cards: [...content.cards, card] }));
    openCard(card.id);
  }

  function renderFooter(): ReactNode {
    if (routine.is_archived)
      return <Notice icon="archive" message="This routine was archived, so it can’t be changed." />;
    if (needsMergeReview(state)) return <MergeReview editor={editor} />;
    return <EditorActions editor={editor} submission={submission} onSchedule={openSchedule} />;
  }

  // While Approve is the main action, Save is in the header, so that a double tap on Save cannot approve.
  const canSaveForLater = editor.hasUnsavedEdits && countPendingCards(state) > 0 && !needsMergeReview(state);
  const saveButton = canSaveForLater && (
    <Chip
      label="Save"
      variant="filled"
      isDisabled={submission.pendingIntent !== null}
      onPress={() => submission.submitRoutine('save')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={state.isDraft ? 'Review cards' : 'Edit routine'} trailing={saveButton} />}
      footer={renderFooter()}
    >
      <CardList
        editor={editor}
        onOpenCard={openCard}
        header={
          <EditorHeading editor={editor} onEditTitle={openDetails}>
            {!editor.hasUnsavedEdits && todayEntry && isApprovedEntry(todayEntry) && (
              <UpdateCopyBanner entry={todayEntry} />
            )}
          </EditorHeading>
        }
        footer={
          <CardListFooter
            routine={routine}
            content={state.content}
            onAddCard={addCard}
            onGenerate={(mode) => setSheet({ name: 'generation', mode })}
            onEditReward={openDetails}
          />
        }
      />
      {openedCard && <CardSheet key={openedCard.id} editor={editor} card={openedCard} onClose={closeSheet} />}
      {sheet?.name === 'details' && <DetailsSheet editor={editor} onClose={closeSheet} />}
      {sheet?.name === 'generation' && (
        <GenerationSheet routine={routine} editor={editor} mode={sheet.mode} onClose={closeSheet} />
      )}
      {sheet?.name === 'schedule' && (
        <ScheduleSheet
          title={state.content.title}
          source={{ routine_id: routine.id }}
          onScheduled={({ date }) => {
            closeSheet();
            showScheduleDate(learner.id, date);
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
