import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/layout';
import { formatRelativeDate } from '@/utils/dates';
import { getEntryProgress } from '@/utils/progress';
import { formatCount } from '@/utils/text';

import { CardChecklist } from './CardChecklist';
import { isApprovedEntry, type DayEntry } from './dayEntries';
import { EntryTimeEditor } from './EntryTimeEditor';
import { formatInlineDate } from '../scheduleText';
import { useEntryActions } from './useEntryActions';

interface EntrySheetProps {
  entry: DayEntry;
  onEditRoutine: () => void;
  onClose: () => void;
}

/** Manages one routine on one date. On a past date only the checks can change. */
export function EntrySheet({ entry, onEditRoutine, onClose }: EntrySheetProps): ReactNode {
  const { today } = useLearner();
  const actions = useEntryActions(entry, onClose);
  const { doneCount, totalCount } = getEntryProgress(entry.snapshot?.cards ?? [], entry.completions);
  const isToday = entry.date === today;
  const isPast = entry.date < today;
  const canStart = isToday && doneCount < totalCount;
  const canSkip = isToday && totalCount > 1;
  const activeRuleId = entry.repeat_days?.length ? entry.repeat_rule_id : null;
  const countText = entry.date > today ? formatCount(totalCount, 'card') : `${doneCount} of ${totalCount} done`;

  const footer = (canStart || actions.error) && (
    <>
      <ErrorNotice error={actions.error} />
      {canStart && (
        <Button
          label="Start this routine now"
          variant="success"
          icon="play"
          isLoading={actions.isStarting}
          onPress={actions.startEntry}
        />
      )}
    </>
  );

  return (
    <Sheet title={entry.title} onClose={onClose} footer={footer}>
      {!isPast && <EntryTimeEditor entry={entry} />}
      {isApprovedEntry(entry) && (
        <RowGroup title={`${formatRelativeDate(entry.date, today)} · ${countText}`}>
          <Surface style={styles.checklist}>
            <CardChecklist entry={entry} onSkip={canSkip ? actions.skipCard : undefined} />
          </Surface>
        </RowGroup>
      )}
      <RowGroup>
        {entry.routine_id !== undefined && (
          <Row icon="create" label={entry.snapshot ? 'Edit routine' : 'Review cards'} onPress={onEditRoutine} />
        )}
        {!isPast && (
          <Row
            icon="trash"
            label={`Remove from ${formatInlineDate(entry.date, today)}`}
            isDestructive
            isDisabled={actions.isRunning}
            onPress={actions.removeEntry}
          />
        )}
        {activeRuleId && (
          <Row
            icon="stop-circle"
            label="Stop repeating"
            isDestructive
            isDisabled={actions.isRunning}
            onPress={() => actions.stopRepeating(activeRuleId)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checklist: { paddingVertical: spacing.gap },
});
