import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { shallowEqual } from 'react-redux';

import type { LearnerSettings, Sync, SyncEntry } from '@/services/api/generated';
import { mergeCompletions } from '@/services/sync/completionQueue';

import { completionsAnswered, learnerCacheCleared, localDataCleared, scheduleSynced } from '../actions';

export interface CachedSchedule {
  cursor: string;
  learner: LearnerSettings;
  /** The last date that `entries` covers. */
  windowEnd: string;
  entries: SyncEntry[];
}

export interface SchedulesState {
  byLearnerId: Record<string, CachedSchedule>;
}

const initialState: SchedulesState = { byLearnerId: {} };

// A response can predate an upload that was answered first, so cached completions are merged, not replaced.
function applySync(cachedEntries: SyncEntry[], sync: Sync): SyncEntry[] {
  const cachedEntryById = new Map(cachedEntries.map((entry) => [entry.id, entry]));
  const entryById = new Map(sync.is_full ? [] : cachedEntryById);
  for (const entryId of sync.removed_entry_ids) entryById.delete(entryId);
  for (const entry of sync.entries) {
    const cachedEntry = cachedEntryById.get(entry.id);
    const completions = mergeCompletions(cachedEntry?.completions ?? [], entry.completions);
    // Unchanged cards keep their identity, so their memoized pictures do not render again.
    entryById.set(entry.id, copyWithStructuralSharing(cachedEntry, { ...entry, completions }));
  }
  return [...entryById.values()];
}

function isUnchanged(cached: CachedSchedule, sync: Sync): boolean {
  const changeCount = sync.entries.length + sync.removed_entry_ids.length;
  return (
    !sync.is_full && changeCount === 0 && cached.cursor === sync.cursor && shallowEqual(cached.learner, sync.learner)
  );
}

export const schedulesSlice = createSlice({
  name: 'schedules',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(scheduleSynced, (state, { payload: sync }) => {
        const cached = original(state)?.byLearnerId[sync.learner.id];
        if (cached && isUnchanged(cached, sync)) return;
        state.byLearnerId[sync.learner.id] = {
          cursor: sync.cursor,
          learner: sync.learner,
          windowEnd: sync.window_end,
          entries: applySync(cached?.entries ?? [], sync),
        };
      })
      .addCase(completionsAnswered, (state, { payload: { accepted } }) => {
        for (const entry of Object.values(state.byLearnerId).flatMap(({ entries }) => entries)) {
          const completions = accepted.filter(({ scheduled_id }) => scheduled_id === entry.id);
          if (completions.length > 0) entry.completions = mergeCompletions(entry.completions, completions);
        }
      })
      .addCase(learnerCacheCleared, (state, { payload }) => {
        delete state.byLearnerId[payload.learnerId];
      })
      .addCase(localDataCleared, () => initialState),
});
