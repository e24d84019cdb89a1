import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ListScreen } from '@/components/layout/ListScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/hooks/useAction';
import type { PastRoutine, ScheduleEntry } from '@/services/api/generated';

import { showScheduleDate, useSelectedDate } from './calendar/selectedDate';
import { ScheduleSheet } from './form/ScheduleSheet';
import { PastRoutineCard } from './reuse/PastRoutineCard';
import { usePastRoutines } from './reuse/usePastRoutines';

export function ReuseScreen(): ReactNode {
  const { learner } = useLearner();
  const { date } = useSelectedDate();
  const { pastRoutines, query, nextPageRequest } = usePastRoutines(learner.id);
  const [selectedRoutine, setSelectedRoutine] = useState<PastRoutine | null>(null);

  function showEntry(entry: ScheduleEntry): void {
    setSelectedRoutine(null);
    showScheduleDate(learner.id, entry.date);
  }

  const emptyState = (
    <EmptyState
      symbolId="hourglass-not-done"
      title="No past routines yet"
      message="Once a routine has been on the schedule, you can use it again from here in one tap."
      action={{
        label: 'New routine',
        icon: 'add',
        onPress: () => router.replace(`/learner/${learner.id}/new-routine`),
      }}
    />
  );

  return (
    <>
      <ListScreen
        header={<ScreenHeader title="Reuse past routine" />}
        data={pastRoutines}
        keyExtractor={({ entry_id }) => entry_id}
        renderItem={({ item }) => (
          <PastRoutineCard pastRoutine={item} onScheduled={showEntry} onChooseDate={() => setSelectedRoutine(item)} />
        )}
        onRefresh={query.refetch}
        // After a failure only "Try again" retries: each change of the footer's height fires onEndReached again.
        onEndReached={nextPageRequest?.error === null ? () => nextPageRequest.runAction() : undefined}
        ListHeaderComponent={
          pastRoutines?.length ? (
            <>
              <OfflineNotice />
              <Text variant="caption" color="textSecondary" isCentered>
                The same cards, with all checks cleared.
              </Text>
            </>
          ) : null
        }
        ListEmptyComponent={pastRoutines ? emptyState : <QueryPlaceholder query={query} />}
        ListFooterComponent={nextPageRequest && <NextPageStatus request={nextPageRequest} />}
      />
      {selectedRoutine && (
        <ScheduleSheet
          title={selectedRoutine.snapshot.title}
          source={{ source_entry_id: selectedRoutine.entry_id }}
          initialDate={date}
          initialStartTime={selectedRoutine.start_time}
          onScheduled={showEntry}
          onClose={() => setSelectedRoutine(null)}
        />
      )}
    </>
  );
}

function NextPageStatus({ request }: { request: Action<[]> }): ReactNode {
  if (!request.error) return <Skeleton rowCount={1} />;
  return (
    <Notice
      tone="error"
      title="Couldn’t load older routines"
      message={request.error.message}
      actions={[{ label: 'Try again', onPress: request.runAction }]}
    />
  );
}
