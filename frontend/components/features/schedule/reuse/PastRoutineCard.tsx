import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { PictureRow } from '@/components/features/pictures/PictureRow';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/layout';
import type { PastRoutine, ScheduleEntry } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/dates';

import { EntryHeading } from '../entries/EntryHeading';
import { useScheduleAction } from '../form/useScheduleAction';
import { formatStartTime } from '../scheduleText';

interface PastRoutineCardProps {
  pastRoutine: PastRoutine;
  onScheduled: (entry: ScheduleEntry) => void;
  onChooseDate: () => void;
}

export function PastRoutineCard({ pastRoutine, onScheduled, onChooseDate }: PastRoutineCardProps): ReactNode {
  const { today } = useLearner();
  const submission = useScheduleAction(onScheduled);
  const { entry_id, snapshot, last_date, start_time, use_count } = pastRoutine;
  return (
    <Surface>
      <EntryHeading
        title={snapshot.title}
        caption={`${formatRelativeDate(last_date, today)} · ${formatStartTime(start_time)}`}
        badge={use_count > 1 && <Badge tone="info" icon="repeat" label={`Used ${use_count} times`} />}
      />
      <PictureRow cards={snapshot.cards.map((card) => ({ card }))} />
      <ErrorNotice error={submission.error} />
      <View style={styles.actions}>
        <Button
          label="Use for date"
          accessibilityLabel={`Use for date: ${snapshot.title}`}
          variant="tinted"
          isCompact
          onPress={onChooseDate}
          style={styles.action}
        />
        <Button
          label="Use today"
          accessibilityLabel={`Use today: ${snapshot.title}`}
          isCompact
          isLoading={submission.isRunning}
          onPress={() => submission.runAction({ source_entry_id: entry_id, date: today, start_time })}
          style={styles.action}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.small },
  action: { flex: 1 },
});
