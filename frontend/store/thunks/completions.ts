import { randomUUID } from 'expo-crypto';

import { api } from '@/services/api/generated';
import { UNDO_WINDOW_MS, type QueuedCompletion } from '@/services/sync/completionQueue';

import { completionsAnswered } from '../actions';
import { selectOwnerId, selectQueuedCompletions } from '../selectors';
import { completionHoldsReleased, completionQueued } from '../slices/completionQueueSlice';
import type { AppThunk } from '../types';

interface CardCheck {
  entryId: string;
  cardId: string;
  /** The check that finishes a routine earns the reward, so it waits for its undo window. */
  isFinalCard: boolean;
}

function queueCompletion(completion: QueuedCompletion): AppThunk {
  return (dispatch, getState, services) => {
    const ownerId = selectOwnerId(getState());
    if (ownerId === null) throw new Error(`cannot queue completion ${completion.id} without a session`);
    dispatch(completionQueued({ ...completion, ownerId }));
    // The timer lets the next card render before the request is built.
    setTimeout(() => void services.syncEngine?.flushCompletionQueue());
  };
}

export function checkCard({ entryId, cardId, isFinalCard }: CardCheck): AppThunk<QueuedCompletion> {
  return (dispatch) => {
    const completion = {
      id: randomUUID(),
      scheduled_id: entryId,
      card_id: cardId,
      checked_at: new Date().toISOString(),
      undone: false,
      heldUntil: isFinalCard ? Date.now() + UNDO_WINDOW_MS : 0,
    };
    dispatch(queueCompletion(completion));
    return completion;
  };
}

export function undoCheck(completion: QueuedCompletion): AppThunk {
  return queueCompletion({ ...completion, undone: true, heldUntil: 0 });
}

/** Resolves to the number of completions that remain queued. */
export function flushCompletionQueue(): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { syncEngine }) => {
    await syncEngine?.flushCompletionQueue();
    return selectQueuedCompletions(getState()).length;
  };
}

/** Uploads the queue without waiting for an undo window. */
export function uploadHeldCompletions(): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(completionHoldsReleased());
    void services.syncEngine?.flushCompletionQueue();
  };
}

/** Resolves to whether the server answered every item. */
export function uploadCompletions(batch: QueuedCompletion[]): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const completions = batch.map(({ id, scheduled_id, card_id, checked_at, undone }) => ({
      id,
      scheduled_id,
      card_id,
      checked_at,
      undone,
    }));
    const { data } = await dispatch(
      api.endpoints.uploadCompletions.initiate({ uploadCompletionsRequest: { completions } }, { track: false }),
    );
    if (!data) return false;

    const statusById = new Map(data.results.map(({ id, status }) => [id, status]));
    const accepted = batch.filter(({ id }) => statusById.get(id) === 'accepted');
    const rejected = batch.filter(({ id }) => statusById.get(id) === 'rejected');
    dispatch(completionsAnswered({ accepted, rejected }));
    return accepted.length + rejected.length === batch.length;
  };
}
