import { isAnyOf, isFulfilled, type TypedStartListening, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '@/services/api/generated';

import { learnerCacheCleared, localDataCleared, temporarySessionEnded } from './actions';
import { deleteUnusedPhotos } from './thunks/photos';
import { joinLearnerRooms, restartSyncEngine, resumeSync } from './thunks/syncEngine';
import type { AppDispatch, RootState, StoreServices } from './types';

// getSync is declared as a mutation only to bypass the query cache.
function isSuccessfulWrite(action: UnknownAction): boolean {
  const isMutation = action.type.startsWith(`${api.reducerPath}/executeMutation`);
  return isMutation && isFulfilled(action) && !api.endpoints.getSync.matchFulfilled(action);
}

/** Registers the side effects that follow from state changes. */
export function addListeners(startListening: TypedStartListening<RootState, AppDispatch, StoreServices>): void {
  startListening({
    predicate: (_action, state, previousState) => state.credentials.token !== previousState.credentials.token,
    effect: (_action, { dispatch }) => dispatch(restartSyncEngine()),
  });

  startListening({
    predicate: (_action, state, previousState) => state.session !== previousState.session,
    effect: (_action, { dispatch }) => dispatch(joinLearnerRooms()),
  });

  startListening({
    predicate: isSuccessfulWrite,
    effect: (_action, { extra }) => extra.syncEngine?.handleLocalWrite(),
  });

  // The list can predate a learner that was just added, so a sync confirms the revocation before the cache is cleared.
  startListening({
    matcher: api.endpoints.listLearners.matchFulfilled,
    effect: (_action, listenerApi) => {
      const { cachedLearnerIds, listedLearnerIds } = listenerApi.getState().session;
      return listenerApi.extra.syncEngine?.syncSchedules(
        cachedLearnerIds.filter((id) => !listedLearnerIds.includes(id)),
      );
    },
  });

  startListening({
    actionCreator: learnerCacheCleared,
    effect: (_action, { dispatch }) => dispatch(resumeSync()),
  });

  startListening({
    matcher: isAnyOf(localDataCleared, learnerCacheCleared, temporarySessionEnded),
    effect: (_action, { dispatch }) => dispatch(deleteUnusedPhotos()),
  });

  startListening({
    matcher: isAnyOf(localDataCleared, temporarySessionEnded),
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
}
