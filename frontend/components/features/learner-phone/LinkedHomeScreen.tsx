import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LearnerHeader } from '@/components/features/learners/LearnerHeader';
import { StartLearnerModeButton } from '@/components/features/pin/StartLearnerModeButton';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { EntryCard } from '@/components/features/schedule/entries/EntryCard';
import { ListScreen } from '@/components/layout/ListScreen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLinkedSchedule, selectLocalEntries } from '@/store/selectors';
import type { CachedSchedule } from '@/store/slices/schedulesSlice';
import { requestScheduleSync } from '@/store/thunks/learners';
import { formatDate, LONG_DATE_PATTERN } from '@/utils/dates';
import { getEntriesOnDate } from '@/utils/progress';

import { MemberSignInSheet } from './MemberSignInSheet';

/** A linked phone's read-only Learner home. It reads the cached schedule, so it works offline. */
export function LinkedHomeScreen(): ReactNode {
  const schedule = useAppSelector(selectLinkedSchedule);
  // Without a schedule the phone is unlinked, and LinkedPhoneLock is returning it to Learner mode.
  return schedule && <LinkedHome schedule={schedule} />;
}

function LinkedHome({ schedule: { learner, windowEnd } }: { schedule: CachedSchedule }): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday(learner.time_zone);
  const entries = useAppSelector((state) => selectLocalEntries(state, learner.id));
  const [isSigningIn, setIsSigningIn] = useState(false);

  const listHeader = (
    <>
      <View>
        <Text role="heading" variant="title">
          Today
        </Text>
        <Text variant="rowLight" color="textSecondary">
          {formatDate(today, LONG_DATE_PATTERN)}
        </Text>
      </View>
      <StartLearnerModeButton learner={learner} />
      <OfflineNotice />
    </>
  );
  const emptyState =
    today > windowEnd ? (
      <EmptyState
        symbolId="satellite-antenna"
        title="Connect to see today"
        message="This phone has used up its saved days. Connect it to the internet."
      />
    ) : (
      <EmptyState
        symbolId="sun"
        title="Nothing planned for today"
        message="Routines that you schedule on your own phone appear here."
      />
    );

  return (
    <>
      <ListScreen
        header={<LearnerHeader learner={learner} trailing={<Badge tone="info" icon="eye" label="View only" />} />}
        footer={
          <Button
            label="Sign in to edit"
            variant="secondary"
            icon="create-outline"
            onPress={() => setIsSigningIn(true)}
          />
        }
        data={getEntriesOnDate(entries, today)}
        renderItem={({ item }) => <EntryCard entry={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        onRefresh={() => dispatch(requestScheduleSync(learner.id))}
      />
      {isSigningIn && <MemberSignInSheet learner={learner} onClose={() => setIsSigningIn(false)} />}
    </>
  );
}
