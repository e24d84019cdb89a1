import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useToday } from '@/hooks/useToday';
import { useGetLearnerQuery } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCachedSchedule } from '@/store/selectors';
import { openLearner } from '@/store/thunks/learners';
import { endTemporarySession } from '@/store/thunks/session';
import { getDeviceTimeZone } from '@/utils/dates';

import { LearnerContext } from './useLearner';

/** Loads the route's learner for the screens below it. A linked phone shows only its own learner. */
export function LearnerNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const parameters = useLocalSearchParams<{ learnerId: string }>();
  const linkedLearnerId = useAppSelector((state) => state.session.linkedLearnerId);
  const learnerId = linkedLearnerId ?? parameters.learnerId;
  const query = useGetLearnerQuery({ id: learnerId });
  const isAccessRevoked = query.error?.code === 'access_revoked';
  const learner = isAccessRevoked ? undefined : query.currentData;
  const cachedTimeZone = useAppSelector((state) => selectCachedSchedule(state, learnerId)?.learner.time_zone);
  const today = useToday(learner?.time_zone ?? cachedTimeZone ?? getDeviceTimeZone());
  const contextValue = useMemo(() => learner && { learner, today }, [learner, today]);
  const isLoaded = learner !== undefined;

  useEffect(() => {
    if (isLoaded) dispatch(openLearner(learnerId));
  }, [dispatch, isLoaded, learnerId]);

  function leaveLearner(): void {
    if (linkedLearnerId === null) router.dismissTo('/learners');
    else void dispatch(endTemporarySession());
  }

  if (contextValue) {
    return (
      <LearnerContext value={contextValue}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="new-routine" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </LearnerContext>
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader onDismiss={leaveLearner} />}>
      {isAccessRevoked ? (
        <EmptyState
          symbolId="locked"
          title="You no longer have access"
          message="This learner was deleted, or you are no longer one of their members."
          action={{ label: 'OK', onPress: leaveLearner }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollScreen>
  );
}
