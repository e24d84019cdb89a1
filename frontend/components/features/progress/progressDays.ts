import {
  isApprovedEntry,
  isRewardEarned,
  mergeDayEntries,
  type ApprovedEntry,
  type LocalSchedule,
} from '@/components/features/schedule/entries/dayEntries';
import type { ProgressDay, ProgressRoutine, ScheduleEntry } from '@/services/api/generated';
import { shiftDate } from '@/utils/dates';
import { getEntryProgress } from '@/utils/progress';

export const PROGRESS_DAY_COUNT = 30;

/** Returns the dates that Progress covers, oldest first. */
export function getProgressDates(today: string): string[] {
  return Array.from({ length: PROGRESS_DAY_COUNT }, (_, index) => shiftDate(today, index + 1 - PROGRESS_DAY_COUNT));
}

function toProgressRoutine(entry: ApprovedEntry): ProgressRoutine {
  const { doneCount, totalCount } = getEntryProgress(entry.snapshot.cards, entry.completions);
  return {
    entry_id: entry.id,
    title: entry.title,
    done_count: doneCount,
    total_count: totalCount,
    is_reward_earned: isRewardEarned(entry),
  };
}

interface DaySources {
  /** From `getProgress`. */
  serverDay: ProgressDay | undefined;
  /** From `listSchedule`, when that date is loaded. */
  listedEntries: ScheduleEntry[] | undefined;
  localSchedule: LocalSchedule;
}

/** Recounts `date` when this phone has its entries, so that unsent checks count. Returns undefined for an unknown date. */
export function buildProgressDay(
  date: string,
  { serverDay, listedEntries, localSchedule }: DaySources,
): ProgressDay | undefined {
  // While offline, listedEntries is a stored response that can be older than serverDay.
  const hasQueuedChecks = listedEntries?.some(({ id }) => localSchedule.queue.some((item) => item.scheduled_id === id));
  const prefersServerDay = localSchedule.isOffline && serverDay !== undefined && !hasQueuedChecks;
  const entries = mergeDayEntries(date, prefersServerDay ? undefined : listedEntries, localSchedule);
  return entries ? { date, routines: entries.filter(isApprovedEntry).map(toProgressRoutine) } : serverDay;
}
