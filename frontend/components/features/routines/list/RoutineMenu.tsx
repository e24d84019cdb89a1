import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { ScheduleSheet } from '@/components/features/schedule/form/ScheduleSheet';
import { formatScheduleSummary } from '@/components/features/schedule/scheduleText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import {
  useArchiveRoutineMutation,
  useStopRepeatRuleMutation,
  type RepeatRule,
  type Routine,
  type ScheduleEntry,
} from '@/services/api/generated';

interface RoutineMenuProps {
  routine: Routine;
  repeatRules: RepeatRule[];
  onEdit: () => void;
  onClose: () => void;
}

export function RoutineMenu({ routine, repeatRules, onEdit, onClose }: RoutineMenuProps): ReactNode {
  const { id, title, is_waiting_for_review: isWaitingForReview } = routine;
  const { dialogs } = useAdapters();
  const [archiveRoutine] = useArchiveRoutineMutation();
  const [stopRepeatRule] = useStopRepeatRuleMutation();
  const [isScheduling, setIsScheduling] = useState(false);

  const removal = useAction(async (label: string, sendRequest: () => Promise<unknown>) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${label} “${title}”?`,
      message: 'It is removed from every day after today. Past days stay in Progress, and you can reuse them.',
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendRequest();
    onClose();
  });

  function showScheduledEntry({ date }: ScheduleEntry): void {
    onClose();
    router.navigate(`/learner/${routine.learner_id}/today?date=${date}`);
  }

  const menu = (
    <>
      <ErrorNotice error={removal.error} />
      <RowGroup>
        <Row
          label="Schedule"
          description={isWaitingForReview ? 'Stays hidden until you approve it' : undefined}
          icon="calendar"
          onPress={() => setIsScheduling(true)}
        />
        <Row label={isWaitingForReview ? 'Review cards' : 'Edit routine'} icon="create" onPress={onEdit} />
      </RowGroup>
      <RowGroup>
        {repeatRules.map((rule) => (
          <Row
            key={rule.id}
            label="Stop repeating"
            description={formatScheduleSummary(rule)}
            icon="stop-circle"
            isDestructive
            isDisabled={removal.isRunning}
            onPress={() => removal.runAction('Stop repeating', () => stopRepeatRule({ id: rule.id }).unwrap())}
          />
        ))}
        <Row
          label="Archive"
          icon="archive"
          isDestructive
          isDisabled={removal.isRunning}
          onPress={() => removal.runAction('Archive', () => archiveRoutine({ id }).unwrap())}
        />
      </RowGroup>
    </>
  );

  return (
    <ScheduleSheet
      title={title}
      source={{ routine_id: id }}
      menu={!isScheduling && menu}
      onScheduled={showScheduledEntry}
      onClose={onClose}
    />
  );
}
