import type { NavigationProp } from '@react-navigation/native';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import * as z from 'zod/mini';

import { useLearner } from '@/components/features/learners/useLearner';

type DateParameters = { date?: string };

const dateSchema = z.iso.date();

/** Keeps the selected date in the route's `date` parameter. It defaults to today, and returns to today at midnight. */
export function useSelectedDate(): { date: string; selectDate: (date: string) => void } {
  const { today } = useLearner();
  const navigation = useNavigation<NavigationProp<Record<string, DateParameters>>>();
  const parameters = useLocalSearchParams<DateParameters>();
  const previousToday = useRef(today);

  useEffect(() => {
    if (previousToday.current !== today) navigation.setParams({ date: undefined });
    previousToday.current = today;
  }, [navigation, today]);

  return {
    date: dateSchema.safeParse(parameters.date).data ?? today,
    selectDate: (date) => navigation.setParams({ date }),
  };
}

/** Returns from a screen above the learner's tabs to the Today tab, with `date` selected. */
export function showScheduleDate(learnerId: string, date: string): void {
  router.dismissTo(`/learner/${learnerId}/today?date=${date}`);
}
