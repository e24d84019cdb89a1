import type { Completion } from '@/services/api/generated';

export const UNDO_WINDOW_MS = 5000;
export const MAX_BATCH_SIZE = 500;

export interface QueuedCompletion extends Completion {
  scheduled_id: string;
  /** Epoch milliseconds before which the item is not uploaded; 0 uploads at once. */
  heldUntil: number;
}

/** A hold longer than the undo window means that the clock was set back, so it counts as elapsed. */
export function getRemainingHoldMs({ heldUntil }: QueuedCompletion, now: number): number {
  const remainingMs = heldUntil - now;
  return remainingMs > 0 && remainingMs <= UNDO_WINDOW_MS ? remainingMs : 0;
}

/** Returns the union by ID. `undone` only goes from false to true, so arrival order does not matter. */
export function mergeCompletions(existing: readonly Completion[], incoming: readonly Completion[]): Completion[] {
  const completionById = new Map(existing.map((completion) => [completion.id, completion]));
  for (const { id, card_id, checked_at, undone } of incoming) {
    completionById.set(id, { id, card_id, checked_at, undone: undone || completionById.get(id)?.undone === true });
  }
  return [...completionById.values()];
}
