import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  deviceLinked,
  learnerCacheCleared,
  localDataCleared,
  scheduleSynced,
  sessionExpired,
  signedIn,
  temporarySessionEnded,
} from '../actions';

/** Persisted in secure storage, except `temporaryToken`. */
export interface CredentialsState {
  /** The account's token, or the device token on a linked phone. */
  token: string | null;
  temporaryToken: string | null;
  pinHashByLearnerId: Record<string, string>;
}

const initialState: CredentialsState = { token: null, temporaryToken: null, pinHashByLearnerId: {} };

export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState,
  reducers: {
    temporaryTokenReceived(state, { payload }: PayloadAction<string>) {
      state.temporaryToken = payload;
    },
    pinHashChanged(state, { payload }: PayloadAction<{ learnerId: string; pinHash: string }>) {
      state.pinHashByLearnerId[payload.learnerId] = payload.pinHash;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.token = payload.token;
      })
      .addCase(deviceLinked, (state, { payload }) => {
        state.token = payload.token;
      })
      .addCase(sessionExpired, (state) => {
        state.token = null;
      })
      .addCase(temporarySessionEnded, (state) => {
        state.temporaryToken = null;
      })
      .addCase(scheduleSynced, (state, { payload: { learner, pin_hash } }) => {
        if (pin_hash !== null) state.pinHashByLearnerId[learner.id] = pin_hash;
      })
      .addCase(learnerCacheCleared, (state, { payload }) => {
        delete state.pinHashByLearnerId[payload.learnerId];
      })
      .addCase(localDataCleared, () => initialState),
});

export const { temporaryTokenReceived, pinHashChanged } = credentialsSlice.actions;
