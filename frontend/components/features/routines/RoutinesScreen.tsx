import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LearnerHeader } from '@/components/features/learners/LearnerHeader';
import { useLearner } from '@/components/features/learners/useLearner';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ListScreen } from '@/components/layout/ListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useListRepeatRulesQuery, useListRoutinesQuery, type RepeatRule, type Routine } from '@/services/api/generated';

import { RoutineCard } from './list/RoutineCard';
import { RoutineMenu } from './list/RoutineMenu';

export function RoutinesScreen(): ReactNode {
  const { learner } = useLearner();
  const routinesQuery = useListRoutinesQuery({ learnerId: learner.id });
  const rulesQuery = useListRepeatRulesQuery({ learnerId: learner.id });
  const [menuRoutineId, setMenuRoutineId] = useState<string | null>(null);
  const routines = [...(routinesQuery.currentData ?? [])].sort(
    (first, second) => Number(second.is_waiting_for_review) - Number(first.is_waiting_for_review),
  );
  const menuRoutine = routines.find(({ id }) => id === menuRoutineId);

  function getRepeatRules(routine: Routine): RepeatRule[] {
    return rulesQuery.currentData?.filter(({ routine_id }) => routine_id === routine.id) ?? [];
  }

  function openRoutine(routine: Routine): void {
    setMenuRoutineId(null);
    router.navigate(`/learner/${learner.id}/routine/${routine.id}`);
  }

  const emptyState = (
    <EmptyState
      symbolId="clipboard"
      title="No routines yet"
      message={`Describe a task, and Pictostep turns it into picture cards for ${learner.nickname}.`}
      action={{
        label: 'New routine',
        icon: 'add',
        onPress: () => router.navigate(`/learner/${learner.id}/new-routine`),
      }}
    />
  );

  return (
    <>
      <ListScreen
        header={<LearnerHeader learner={learner} />}
        data={routines}
        keyExtractor={({ id }) => id}
        initialNumToRender={5}
        renderItem={({ item: routine, index }) => (
          <View style={styles.item}>
            {routine.is_waiting_for_review !== routines[index - 1]?.is_waiting_for_review && (
              <SectionTitle>{routine.is_waiting_for_review ? 'Waiting for review' : 'Approved'}</SectionTitle>
            )}
            <RoutineCard
              routine={routine}
              repeatRules={getRepeatRules(routine)}
              onOpen={() => openRoutine(routine)}
              onOpenMenu={() => setMenuRoutineId(routine.id)}
            />
          </View>
        )}
        onRefresh={() => Promise.all([routinesQuery.refetch(), rulesQuery.refetch()])}
        ListHeaderComponent={
          <>
            <Text role="heading" variant="title">
              Routines
            </Text>
            {routinesQuery.currentData && <OfflineNotice />}
            {routinesQuery.currentData?.length !== 0 && (
              <RowGroup>
                <Row
                  label="Reuse past routine"
                  icon="repeat"
                  onPress={() => router.navigate(`/learner/${learner.id}/reuse`)}
                />
              </RowGroup>
            )}
          </>
        }
        ListEmptyComponent={routinesQuery.currentData ? emptyState : <QueryPlaceholder query={routinesQuery} />}
      />
      {menuRoutine && (
        <RoutineMenu
          routine={menuRoutine}
          repeatRules={getRepeatRules(menuRoutine)}
          onEdit={() => openRoutine(menuRoutine)}
          onClose={() => setMenuRoutineId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.small },
});
