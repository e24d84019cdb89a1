import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { learnerCacheCleared, localDataCleared } from '../actions';

export interface FormDraftsState {
  /** The key of a learner's draft contains the learner ID, so that losing access removes the draft. */
  valuesByKey: Record<string, unknown>;
}

const initialState: FormDraftsState = { valuesByKey: {} };

export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState,
  reducers: {
    formDraftSaved(state, { payload }: PayloadAction<{ key: string; values: unknown }>) {
      state.valuesByKey[payload.key] = payload.values;
    },
    formDraftDiscarded(state, { payload: key }: PayloadAction<string>) {
      delete state.valuesByKey[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(learnerCacheCleared, (state, { payload: { learnerId, isAccessRevoked } }) => {
        for (const key of Object.keys(state.valuesByKey)) {
          if (isAccessRevoked && key.includes(learnerId)) delete state.valuesByKey[key];
        }
      })
      .addCase(localDataCleared, () => initialState),
});

export const { formDraftSaved, formDraftDiscarded } = formDraftsSlice.actions;
