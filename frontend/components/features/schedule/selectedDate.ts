// The selected date is the route's `date` parameter. Without one, the selection follows today across midnight.
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import { useLearner } from '@/components/features/learners/useLearner';

const dateSchema = z.iso.date();

export function useSelectedDate(): { date: string; selectDate: (date: string) => void } {
  const { today } = useLearner();
  const parameters = useLocalSearchParams<{ date?: string }>();
  return {
    date: dateSchema.safeParse(parameters.date).data ?? today,
    selectDate: (date) => router.setParams({ date: date === today ? undefined : date }),
  };
}

/** Returns to the learner's Today tab with `date` selected. */
export function showScheduleDate(learnerId: string, date: string): void {
  router.dismissTo(`/learner/${learnerId}/today?date=${date}`);
}
