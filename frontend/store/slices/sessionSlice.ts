import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Account } from '@/services/api/generated';

import { deviceLinked, learnerCacheCleared, localDataCleared, signedIn, temporarySessionEnded } from '../actions';

export interface SessionState {
  /** Kept after a 401, so that the same account resumes with its cache and queue. */
  account: Account | null;
  temporaryAccount: Account | null;
  requiresSecurityReview: boolean;
  /** The learner that this phone is paired with. */
  linkedLearnerId: string | null;
  /** The learner whose Learner mode is on. */
  lockedLearnerId: string | null;
  /** The learners whose schedules are cached, last opened first. */
  cachedLearnerIds: string[];
  /** Every learner of the account; the socket joins their rooms. */
  listedLearnerIds: string[];
}

const initialState: SessionState = {
  account: null,
  temporaryAccount: null,
  requiresSecurityReview: false,
  linkedLearnerId: null,
  lockedLearnerId: null,
  cachedLearnerIds: [],
  listedLearnerIds: [],
};

const { getAccount, updateAccount, verifyEmail, changePassword, listLearners } = api.endpoints;
const isAccountResponse = isAnyOf(
  getAccount.matchFulfilled,
  updateAccount.matchFulfilled,
  verifyEmail.matchFulfilled,
  changePassword.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    temporarySessionStarted(state, { payload }: PayloadAction<Account>) {
      state.temporaryAccount = payload;
    },
    learnerOpened(state, { payload: learnerId }: PayloadAction<string>) {
      state.cachedLearnerIds = [...new Set([learnerId, ...state.cachedLearnerIds])];
    },
    learnerModeLocked(state, { payload: learnerId }: PayloadAction<string>) {
      state.lockedLearnerId = learnerId;
    },
    learnerModeUnlocked(state) {
      state.lockedLearnerId = null;
    },
    securityReviewFinished(state) {
      state.requiresSecurityReview = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.account = payload.account;
        state.requiresSecurityReview ||= payload.requires_security_review;
      })
      .addCase(deviceLinked, (state, { payload: { learner } }) => {
        state.linkedLearnerId = learner.id;
        state.lockedLearnerId = learner.id;
        state.cachedLearnerIds = [learner.id];
      })
      .addCase(temporarySessionEnded, (state) => {
        state.temporaryAccount = null;
      })
      .addCase(learnerCacheCleared, (state, { payload: { learnerId } }) => {
        state.cachedLearnerIds = state.cachedLearnerIds.filter((id) => id !== learnerId);
        state.listedLearnerIds = state.listedLearnerIds.filter((id) => id !== learnerId);
      })
      .addCase(localDataCleared, () => initialState)
      .addMatcher(listLearners.matchFulfilled, (state, { payload }) => {
        if (!state.temporaryAccount) state.listedLearnerIds = payload.map(({ id }) => id);
      })
      .addMatcher(isAccountResponse, (state, { payload }) => {
        if (state.account?.id === payload.id) state.account = payload;
      }),
});

export const {
  temporarySessionStarted,
  learnerOpened,
  learnerModeLocked,
  learnerModeUnlocked,
  securityReviewFinished,
} = sessionSlice.actions;
