import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueuedCompletion } from '@/services/sync/completionQueue';

import { completionsAnswered, learnerCacheCleared } from '../actions';

export interface OwnedCompletion extends QueuedCompletion {
  /** The account ID, or the learner ID on a linked phone. Only that session shows and uploads the item. */
  ownerId: string;
}

export interface CompletionQueueState {
  items: OwnedCompletion[];
}

const initialState: CompletionQueueState = { items: [] };

function releaseHolds(state: CompletionQueueState): void {
  for (const item of state.items) item.heldUntil = 0;
}

export const completionQueueSlice = createSlice({
  name: 'completionQueue',
  initialState,
  reducers: {
    completionQueued(state, { payload }: PayloadAction<OwnedCompletion>) {
      state.items = [...state.items.filter(({ id }) => id !== payload.id), payload];
    },
    completionHoldsReleased: releaseHolds,
    completionQueueDiscarded(state, { payload }: PayloadAction<{ ownerId: string | null }>) {
      state.items = state.items.filter(({ ownerId }) => ownerId !== payload.ownerId);
    },
  },
  extraReducers: (builder) =>
    builder
      // An item that was undone during its upload has no answer yet and stays.
      .addCase(completionsAnswered, (state, { payload: { accepted, rejected } }) => {
        const undoneByAnsweredId = new Map([...accepted, ...rejected].map(({ id, undone }) => [id, undone]));
        state.items = state.items.filter(({ id, undone }) => undoneByAnsweredId.get(id) !== undone);
      })
      // An unlinked phone is allowed one last upload, which must include a held item.
      .addCase(learnerCacheCleared, releaseHolds),
});

export const { completionQueued, completionHoldsReleased, completionQueueDiscarded } = completionQueueSlice.actions;
