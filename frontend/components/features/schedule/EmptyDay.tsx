import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { EmptyState } from '@/components/ui/EmptyState';

import { formatInlineDate } from './scheduleText';

export function EmptyDay({ date }: { date: string }): ReactNode {
  const { learner, today } = useLearner();
  const isPast = date < today;
  return (
    <EmptyState
      symbolId="spiral-calendar"
      title={isPast ? 'Nothing was planned' : `Nothing planned for ${formatInlineDate(date, today)}`}
      message={
        isPast
          ? `${learner.nickname} had no routines on this day.`
          : `Describe a task, and it becomes picture cards for ${learner.nickname}.`
      }
      action={{
        label: 'New routine',
        icon: 'add',
        onPress: () => router.navigate(`/learner/${learner.id}/new-routine`),
      }}
    />
  );
}
