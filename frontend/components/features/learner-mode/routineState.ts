import type { PictureSource } from '@/components/features/pictures/Picture';
import type { Completion, SnapshotCard, SyncEntry } from '@/services/api/generated';
import type { ManualStart } from '@/store/slices/learnerActivitySlice';
import { compareCheckTimes, getEntryProgress, type EntryProgress } from '@/utils/progress';

export interface RoutineState extends EntryProgress {
  entry: SyncEntry;
  /** The first unchecked card; -1 when the routine is finished. */
  currentCardIndex: number;
  /** The last check of a finished routine; null while a card is left. */
  finishingCompletion: Completion | null;
  /** Epoch milliseconds of each manual start and check, latest first. */
  activityTimes: number[];
  /** 0 without any activity. */
  lastActivityAt: number;
}

export function getRoutineState(entry: SyncEntry, manualStarts: readonly ManualStart[]): RoutineState {
  const progress = getEntryProgress(entry.snapshot.cards, entry.completions);
  const checks = progress.cards.flatMap(({ completion }) => completion ?? []).sort(compareCheckTimes);
  const activityTimes = [
    ...(entry.started_at === null ? [] : [Date.parse(entry.started_at)]),
    ...manualStarts.filter(({ entryId }) => entryId === entry.id).map(({ startedAt }) => startedAt),
    ...entry.completions.map(({ checked_at }) => Date.parse(checked_at)),
  ].sort((first, second) => second - first);
  return {
    ...progress,
    entry,
    currentCardIndex: progress.cards.findIndex(({ completion }) => completion === null),
    finishingCompletion: checks[progress.totalCount - 1] ?? null,
    activityTimes,
    lastActivityAt: activityTimes[0] ?? 0,
  };
}

export function getCurrentCard({ entry, currentCardIndex }: RoutineState): SnapshotCard {
  const card = entry.snapshot.cards[currentCardIndex];
  if (!card) throw new Error(`entry ${entry.id} has no unchecked card`);
  return card;
}

export function formatStepPosition({ currentCardIndex, totalCount }: RoutineState): string {
  return `Step ${currentCardIndex + 1} of ${totalCount}`;
}

/** Routines often begin and end alike ("Go to the sink"), so the middle card represents one best. */
export function getCoverPicture({ entry: { snapshot } }: RoutineState): PictureSource {
  return snapshot.cards[Math.floor((snapshot.cards.length - 1) / 2)] ?? snapshot.reward;
}
