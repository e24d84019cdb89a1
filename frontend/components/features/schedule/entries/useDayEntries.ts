import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import type { QueryStatus } from '@/services/api/baseApi';
import { useListScheduleQuery } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectCachedSchedule, selectIsOffline, selectQueuedCompletions } from '@/store/selectors';

import { mergeDayEntries, type DayEntry, type LocalSchedule } from './dayEntries';

export const selectLocalSchedule = createSelector(
  [selectCachedSchedule, selectQueuedCompletions, selectIsOffline],
  (cache, queue, isOffline): LocalSchedule => ({ cache, queue, isOffline }),
);

/** Returns the open learner's entries on `date`, including the checks that only this phone has. */
export function useDayEntries(date: string): { entries: DayEntry[] | undefined; query: QueryStatus } {
  const { learner } = useLearner();
  const query = useListScheduleQuery({ learnerId: learner.id, date });
  const localSchedule = useAppSelector((state) => selectLocalSchedule(state, learner.id));
  const listedEntries = query.currentData;
  const entries = useMemo(
    () => mergeDayEntries(date, listedEntries, localSchedule),
    [date, listedEntries, localSchedule],
  );
  // The cache lacks entries that wait for review, so it neither hides a server error nor proves a loading day empty.
  const isCacheSufficient = query.error ? query.error.code === 'network_error' : entries?.length !== 0;
  return { entries: listedEntries || isCacheSufficient ? entries : undefined, query };
}
