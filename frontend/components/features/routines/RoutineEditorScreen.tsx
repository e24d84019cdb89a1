import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { navigateBack, ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGetRoutineQuery } from '@/services/api/generated';

import { RoutineEditorView } from './editor/RoutineEditorView';

/** Review cards for a draft, and Edit routine once it is approved. */
export function RoutineEditorScreen(): ReactNode {
  const { learner } = useLearner();
  const { routineId } = useLocalSearchParams<{ routineId: string }>();
  const query = useGetRoutineQuery({ id: routineId });
  const routine = query.currentData;

  // A link can pair this learner with another learner's routine, which a linked phone must not show.
  if (routine?.learner_id === learner.id) {
    return <RoutineEditorView key={routine.id} routine={routine} refetchRoutine={() => query.refetch().unwrap()} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {routine || query.error?.code === 'not_found' ? (
        <EmptyState
          symbolId="magnifying-glass-tilted-left"
          title="Routine not found"
          message={`This isn’t one of ${learner.nickname}’s routines.`}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryPlaceholder query={query} rowCount={5} />
      )}
    </ScrollScreen>
  );
}
