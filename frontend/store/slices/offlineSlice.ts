import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { learnerCacheCleared, localDataCleared } from '../actions';

/** Android reads about 2 MB per AsyncStorage entry; persistence escapes this JSON twice more. */
const MAX_CACHED_CHARACTER_COUNT = 500_000;

export interface CachedResponse {
  requestKey: string;
  json: string;
}

export interface OfflineState {
  /** Whether the last request failed to reach the server. */
  isOffline: boolean;
  /** The latest GET responses, newest first, which caregiver screens show while offline. */
  responses: CachedResponse[];
}

const initialState: OfflineState = { isOffline: false, responses: [] };

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = payload.isOffline;
    },
    responseCached(state, { payload }: PayloadAction<CachedResponse>) {
      const candidates = [payload, ...state.responses.filter(({ requestKey }) => requestKey !== payload.requestKey)];
      let remainingCharacterCount = MAX_CACHED_CHARACTER_COUNT;
      state.responses = [];
      for (const response of candidates) {
        const characterCount = response.requestKey.length + response.json.length;
        if (characterCount > remainingCharacterCount) continue;
        remainingCharacterCount -= characterCount;
        state.responses.push(response);
      }
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(learnerCacheCleared, localDataCleared), (state) => {
      state.responses = [];
    }),
});

export const { reachabilityChanged, responseCached } = offlineSlice.actions;
