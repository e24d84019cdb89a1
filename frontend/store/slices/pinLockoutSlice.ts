import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDataCleared } from '../actions';
import { learnerModeUnlocked } from './sessionSlice';

export const MAX_PIN_ATTEMPT_COUNT = 5;
const PIN_LOCKOUT_MS = 60_000;

export interface PinLockoutState {
  failedAttemptCount: number;
  /** A duration, not a deadline, so that changing the clock cannot end the lockout. */
  remainingLockoutMs: number;
}

const initialState: PinLockoutState = { failedAttemptCount: 0, remainingLockoutMs: 0 };

export const pinLockoutSlice = createSlice({
  name: 'pinLockout',
  initialState,
  reducers: {
    pinRejected({ failedAttemptCount }) {
      return failedAttemptCount + 1 >= MAX_PIN_ATTEMPT_COUNT
        ? { failedAttemptCount: 0, remainingLockoutMs: PIN_LOCKOUT_MS }
        : { failedAttemptCount: failedAttemptCount + 1, remainingLockoutMs: 0 };
    },
    lockoutTimeElapsed(state, { payload: elapsedMs }: PayloadAction<number>) {
      state.remainingLockoutMs = Math.max(0, state.remainingLockoutMs - elapsedMs);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(learnerModeUnlocked, () => initialState).addCase(localDataCleared, () => initialState),
});

export const { pinRejected, lockoutTimeElapsed } = pinLockoutSlice.actions;
