import type { ProgressRoutine } from '@/services/api/generated';

interface ProgressTotals {
  doneCount: number;
  totalCount: number;
  rewardCount: number;
  /** 0 only with no card done, and 100 only with every card done. */
  percent: number;
}

function getPercent(doneCount: number, totalCount: number): number {
  if (doneCount === 0) return 0;
  if (doneCount === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * doneCount) / totalCount)));
}

export function sumProgress(routines: readonly ProgressRoutine[]): ProgressTotals {
  const doneCount = routines.reduce((sum, routine) => sum + routine.done_count, 0);
  const totalCount = routines.reduce((sum, routine) => sum + routine.total_count, 0);
  const rewardCount = routines.filter((routine) => routine.is_reward_earned).length;
  return { doneCount, totalCount, rewardCount, percent: getPercent(doneCount, totalCount) };
}
