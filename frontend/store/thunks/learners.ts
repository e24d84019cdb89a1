import { NETWORK_ERROR, toThrowable } from '@/services/api/errors';
import { api } from '@/services/api/generated';
import { hashPin } from '@/utils/pin';

import { learnerCacheCleared } from '../actions';
import { pinHashChanged } from '../slices/credentialsSlice';
import { learnerModeLocked, learnerOpened } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { endTemporarySession } from './session';

/** Bounds the schedule cache, and keeps the PIN hashes within secure storage's 2 KB value size. */
const MAX_CACHED_LEARNER_COUNT = 10;

export function requestScheduleSync(learnerId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => services.syncEngine?.syncSchedules([learnerId]);
}

/** Starts caching a learner's schedule, so that Learner mode opens without the network. */
export function openLearner(learnerId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(learnerOpened(learnerId));
    for (const evictedId of getState().session.cachedLearnerIds.slice(MAX_CACHED_LEARNER_COUNT)) {
      dispatch(learnerCacheCleared({ learnerId: evictedId, isAccessRevoked: false }));
    }
    void dispatch(requestScheduleSync(learnerId));
  };
}

/** Rejects when the PIN hash is not on this phone and cannot be downloaded: the lock could not be opened offline. */
export function ensurePinHash(learnerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const hasPinHash = (): boolean => learnerId in getState().credentials.pinHashByLearnerId;
    if (!hasPinHash()) await dispatch(requestScheduleSync(learnerId));
    if (!hasPinHash()) throw toThrowable(NETWORK_ERROR);
  };
}

export function enterLearnerMode(learnerId: string): AppThunk {
  return (dispatch) => {
    dispatch(learnerModeLocked(learnerId));
    void dispatch(endTemporarySession());
  };
}

/** Rejects with a RequestError when the server does not store the PIN. */
export function savePin(learnerId: string, pin: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const pinHash = await hashPin(pin);
    await dispatch(
      api.endpoints.updateLearner.initiate({ id: learnerId, patchedUpdateLearnerRequest: { pin_hash: pinHash } }),
    ).unwrap();
    dispatch(pinHashChanged({ learnerId, pinHash }));
  };
}
