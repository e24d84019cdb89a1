import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useLearner } from '@/components/features/learners/useLearner';
import { selectLocalSchedule } from '@/components/features/schedule/entries/useDayEntries';
import type { QueryStatus } from '@/services/api/baseApi';
import { api, useGetProgressQuery, type ProgressDay } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectQueuedCompletions } from '@/store/selectors';

import { buildProgressDay, getProgressDates } from './progressDays';

/** Loads the entries of each day with unsent checks, which can be older than the schedule cache. */
function useQueuedDaySubscriptions(learnerId: string, serverDays: ProgressDay[] | undefined): void {
  const dispatch = useAppDispatch();
  const queue = useAppSelector(selectQueuedCompletions);

  useEffect(() => {
    const queuedEntryIds = new Set(queue.map(({ scheduled_id }) => scheduled_id));
    const subscriptions = serverDays
      ?.filter(({ routines }) => routines.some(({ entry_id }) => queuedEntryIds.has(entry_id)))
      .map(({ date }) => dispatch(api.endpoints.listSchedule.initiate({ learnerId, date })));
    return () => subscriptions?.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, learnerId, queue, serverDays]);
}

/** Returns the last 30 days, oldest first. While offline, days that this phone never loaded are left out. */
export function useProgressDays(): { days: ProgressDay[] | undefined; query: QueryStatus } {
  const { learner, today } = useLearner();
  const learnerId = learner.id;
  const query = useGetProgressQuery({ learnerId });
  const serverDays = query.currentData?.days;
  const localSchedule = useAppSelector((state) => selectLocalSchedule(state, learnerId));
  useQueuedDaySubscriptions(learnerId, serverDays);

  const dates = useMemo(() => getProgressDates(today), [today]);
  const daySelectors = useMemo(
    () => dates.map((date) => api.endpoints.listSchedule.select({ learnerId, date })),
    [dates, learnerId],
  );
  const listedDays = useAppSelector((state) => daySelectors.map((selectDay) => selectDay(state).data), shallowEqual);

  const days = useMemo(
    () =>
      dates.flatMap((date, index) => {
        const serverDay = serverDays?.find((day) => day.date === date);
        return buildProgressDay(date, { serverDay, listedEntries: listedDays[index], localSchedule }) ?? [];
      }),
    [dates, serverDays, listedDays, localSchedule],
  );

  const hasOfflineData = query.error?.code === 'network_error' && days.some(({ routines }) => routines.length > 0);
  return { days: serverDays || hasOfflineData ? days : undefined, query };
}
