import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared } from '../actions';

const MAX_RECORD_COUNT = 100;

export interface ManualStart {
  entryId: string;
  startedAt: number;
}

/** Learner mode choices that stay on this phone. */
export interface LearnerActivityState {
  manualStarts: ManualStart[];
  /** The IDs of the finishing completions whose reward screen was left with Next. */
  dismissedRewardIds: string[];
}

const initialState: LearnerActivityState = { manualStarts: [], dismissedRewardIds: [] };

export const learnerActivitySlice = createSlice({
  name: 'learnerActivity',
  initialState,
  reducers: {
    routineStarted(state, { payload }: PayloadAction<ManualStart>) {
      state.manualStarts = [payload, ...state.manualStarts].slice(0, MAX_RECORD_COUNT);
    },
    rewardDismissed(state, { payload }: PayloadAction<string>) {
      state.dismissedRewardIds = [payload, ...state.dismissedRewardIds].slice(0, MAX_RECORD_COUNT);
    },
  },
  extraReducers: (builder) => builder.addCase(localDataCleared, () => initialState),
});

export const { routineStarted, rewardDismissed } = learnerActivitySlice.actions;
