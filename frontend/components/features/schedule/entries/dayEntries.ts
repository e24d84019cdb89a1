import type { ScheduleEntry, Snapshot, SyncEntry } from '@/services/api/generated';
import { mergeCompletions, type QueuedCompletion } from '@/services/sync/completionQueue';
import type { CachedSchedule } from '@/store/slices/schedulesSlice';
import { shiftDate } from '@/utils/dates';
import { getEntriesOnDate, getEntryProgress } from '@/utils/progress';

/** The sync window runs from yesterday through six days ahead. */
const SYNC_WINDOW_DAY_COUNT = 8;

/** An entry known only from the schedule cache has no routine ID and no repeat fields. */
export type DayEntry = Pick<ScheduleEntry, keyof SyncEntry | 'title'> & Partial<ScheduleEntry>;
export type ApprovedEntry = DayEntry & { snapshot: Snapshot };

export interface LocalSchedule {
  cache: Pick<CachedSchedule, 'windowEnd' | 'entries'> | undefined;
  queue: readonly QueuedCompletion[];
  isOffline: boolean;
}

export function isApprovedEntry(entry: DayEntry): entry is ApprovedEntry {
  return entry.snapshot !== null;
}

/** `reward_earned_at` stays null until the final check is uploaded. */
export function isRewardEarned({ snapshot, completions, reward_earned_at }: SyncEntry): boolean {
  const { doneCount, totalCount } = getEntryProgress(snapshot.cards, completions);
  return reward_earned_at !== null || doneCount === totalCount;
}

function getCachedEntries({ cache }: LocalSchedule, date: string): SyncEntry[] | undefined {
  if (!cache || date > cache.windowEnd || date <= shiftDate(cache.windowEnd, -SYNC_WINDOW_DAY_COUNT)) return undefined;
  return getEntriesOnDate(cache.entries, date);
}

/** Adds what sync leaves out: the caregiver-only fields and the entries that wait for review. */
function extendCachedEntries(cachedEntries: SyncEntry[], listedEntries: readonly ScheduleEntry[]): DayEntry[] {
  const entryById = new Map<string, DayEntry>(
    listedEntries.filter(({ snapshot }) => snapshot === null).map((entry) => [entry.id, entry]),
  );
  for (const entry of cachedEntries) {
    const listedEntry = listedEntries.find(({ id }) => id === entry.id);
    entryById.set(entry.id, { ...listedEntry, ...entry, title: entry.snapshot.title });
  }
  return [...entryById.values()];
}

/**
 * Combines the `listSchedule` response for `date` with the schedule cache and the completion queue. While offline the
 * cache takes precedence, because a stored response can be days older. Returns undefined when no source has `date`.
 */
export function mergeDayEntries(
  date: string,
  listedEntries: readonly ScheduleEntry[] | undefined,
  localSchedule: LocalSchedule,
): DayEntry[] | undefined {
  const cachedEntries = getCachedEntries(localSchedule, date);
  const entries: readonly DayEntry[] | undefined =
    cachedEntries && (localSchedule.isOffline || !listedEntries)
      ? getEntriesOnDate(extendCachedEntries(cachedEntries, listedEntries ?? []), date)
      : listedEntries;

  return entries?.map((entry) => ({
    ...entry,
    completions: mergeCompletions(listedEntries?.find(({ id }) => id === entry.id)?.completions ?? [], [
      ...(cachedEntries?.find(({ id }) => id === entry.id)?.completions ?? []),
      ...localSchedule.queue.filter(({ scheduled_id }) => scheduled_id === entry.id),
    ]),
  }));
}
