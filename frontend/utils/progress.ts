import type { Completion, SnapshotCard, SyncEntry } from '@/services/api/generated';

export interface CardProgress {
  card: SnapshotCard;
  /** The card's earliest check that is not undone. */
  completion: Completion | null;
}

export interface EntryProgress {
  cards: CardProgress[];
  doneCount: number;
  totalCount: number;
}

export function compareCheckTimes(first: Completion, second: Completion): number {
  return Date.parse(first.checked_at) - Date.parse(second.checked_at);
}

export function getEntryProgress(
  snapshotCards: readonly SnapshotCard[],
  completions: readonly Completion[],
): EntryProgress {
  const activeCompletions = completions.filter(({ undone }) => !undone).sort(compareCheckTimes);
  const cards = snapshotCards.map((card) => ({
    card,
    completion: activeCompletions.find(({ card_id }) => card_id === card.id) ?? null,
  }));
  return { cards, doneCount: cards.filter(({ completion }) => completion).length, totalCount: cards.length };
}

/** Sorts after every `HH:MM` value. */
const UNTIMED_SORT_KEY = '99:99';

/** Returns a date's entries in the day's order: timed ones by time, then untimed ones as they were added. */
export function getEntriesOnDate<Entry extends Pick<SyncEntry, 'date' | 'start_time' | 'created_at'>>(
  entries: readonly Entry[],
  date: string,
): Entry[] {
  return entries
    .filter((entry) => entry.date === date)
    .sort(
      (first, second) =>
        (first.start_time ?? UNTIMED_SORT_KEY).localeCompare(second.start_time ?? UNTIMED_SORT_KEY) ||
        Date.parse(first.created_at) - Date.parse(second.created_at),
    );
}
