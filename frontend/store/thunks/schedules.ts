import { api } from '@/services/api/generated';

import { learnerCacheCleared, scheduleSynced } from '../actions';
import { selectCachedSchedule } from '../selectors';
import type { AppThunk } from '../types';
import { downloadScheduledPhotos } from './photos';

/** Downloads a learner's changes since the cached cursor. Resolves to false when it should be retried. */
export function syncSchedule(learnerId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const since = selectCachedSchedule(getState(), learnerId)?.cursor;
    const { data, error } = await dispatch(api.endpoints.getSync.initiate({ learnerId, since }, { track: false }));

    // The cache can be cleared during the request, by a sign-out or an eviction.
    if (!getState().session.cachedLearnerIds.includes(learnerId)) return true;
    if (selectCachedSchedule(getState(), learnerId)?.cursor !== since) return false;

    if (error?.code === 'access_revoked') {
      dispatch(learnerCacheCleared({ learnerId, isAccessRevoked: true }));
      return true;
    }
    if (!data) return false;
    dispatch(scheduleSynced(data));
    void dispatch(downloadScheduledPhotos());
    return true;
  };
}
