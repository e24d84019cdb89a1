import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardChecklist } from '@/components/features/schedule/entries/CardChecklist';
import { isApprovedEntry } from '@/components/features/schedule/entries/dayEntries';
import { EntryHeading } from '@/components/features/schedule/entries/EntryHeading';
import { RewardBadge } from '@/components/features/schedule/entries/RewardBadge';
import { useDayEntries } from '@/components/features/schedule/entries/useDayEntries';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { getErrorMessage } from '@/services/api/errors';
import type { ProgressRoutine } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors';

import { sumProgress } from './progressTotals';

function RoutineChecks({ date, entryId }: { date: string; entryId: string }): ReactNode {
  const { entries, query } = useDayEntries(date);
  const isOffline = useAppSelector(selectIsOffline);
  const entry = entries?.filter(isApprovedEntry).find(({ id }) => id === entryId);
  if (entry) return <CardChecklist entry={entry} />;
  if (isOffline) return <Notice icon="cloud-offline" message="Check times show when you’re back online." />;
  if (!query.error) return <Skeleton rowCount={1} />;
  const retryAction = { label: 'Try again', onPress: query.refetch };
  return <Notice tone="error" message={getErrorMessage(query.error)} actions={[retryAction]} />;
}

interface ProgressRoutineCardProps {
  date: string;
  routine: ProgressRoutine;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ProgressRoutineCard({ date, routine, isExpanded, onToggle }: ProgressRoutineCardProps): ReactNode {
  const { doneCount, totalCount, percent } = sumProgress([routine]);
  const rewardStatus = routine.is_reward_earned ? ', reward earned' : '';
  return (
    <Surface style={styles.card}>
      <Touchable
        aria-label={`${routine.title}, ${doneCount} of ${totalCount} done, ${percent}%${rewardStatus}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        style={styles.heading}
      >
        <EntryHeading
          title={routine.title}
          caption={`${percent}% done`}
          badge={routine.is_reward_earned && <RewardBadge />}
          trailing={
            <>
              <Text variant="row">{`${doneCount}/${totalCount}`}</Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
            </>
          }
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.checks}>
          <RoutineChecks date={date} entryId={routine.entry_id} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  heading: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  checks: { marginTop: -spacing.tiny, paddingHorizontal: spacing.card, paddingBottom: 14 },
});
