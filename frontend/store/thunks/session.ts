import { toRequestError, toThrowable, type RequestError } from '@/services/api/errors';
import { api, type DeviceSession, type Session } from '@/services/api/generated';

import { deviceLinked, learnerCacheCleared, localDataCleared, signedIn, temporarySessionEnded } from '../actions';
import { selectOwnerId } from '../selectors';
import { completionQueueDiscarded } from '../slices/completionQueueSlice';
import { temporaryTokenReceived } from '../slices/credentialsSlice';
import { learnerModeLocked, learnerModeUnlocked, temporarySessionStarted } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { deleteUnusedPhotos } from './photos';

/** Runs once, after the stored state is read. */
export function restoreSession(): AppThunk {
  return (dispatch, getState) => {
    const { linkedLearnerId } = getState().session;
    // The iOS keychain survives a reinstall and the session slice does not, so it serves as the installation marker.
    if (selectOwnerId(getState()) === null) dispatch(localDataCleared());
    if (linkedLearnerId !== null) {
      dispatch(learnerModeLocked(linkedLearnerId));
      // No sign-in restores a device token that secure storage lost, so the phone must be linked again.
      if (getState().credentials.token === null) {
        dispatch(learnerCacheCleared({ learnerId: linkedLearnerId, isAccessRevoked: true }));
      }
    }
    dispatch(deleteUnusedPhotos());
  };
}

export function startAccountSession(session: Session): AppThunk {
  return (dispatch, getState) => {
    if (selectOwnerId(getState()) !== session.account.id) dispatch(localDataCleared());
    dispatch(signedIn(session));
  };
}

export function startDeviceSession(deviceSession: DeviceSession): AppThunk {
  return (dispatch) => {
    dispatch(localDataCleared());
    dispatch(deviceLinked(deviceSession));
  };
}

/** Removes the account or device link from this phone, with its unsent checks. */
export function clearSession(): AppThunk {
  return (dispatch, getState) => {
    dispatch(completionQueueDiscarded({ ownerId: selectOwnerId(getState()) }));
    dispatch(localDataCleared());
  };
}

/** Revokes the token if the server is reachable, and signs out locally either way. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.signOut.initiate());
    dispatch(clearSession());
  };
}

export function endTemporarySession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { temporaryToken } = getState().credentials;
    if (temporaryToken === null) return;
    await dispatch(api.endpoints.signOut.initiate());
    if (getState().credentials.temporaryToken === temporaryToken) dispatch(temporarySessionEnded());
  };
}

const NOT_A_MEMBER_ERROR: RequestError = {
  code: 'access_revoked',
  message: 'This account isn’t one of this learner’s members. Sign in with one that is.',
  fields: {},
  reason: null,
};

/** Starts a temporary session. Rejects with a RequestError unless the account is a member for `learnerId`. */
export function signInAsMember(session: Session, learnerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(temporaryTokenReceived(session.token));
    const { error } = await dispatch(
      api.endpoints.listMembers.initiate({ id: learnerId }, { subscribe: false, forceRefetch: true }),
    );
    if (error) {
      await dispatch(endTemporarySession());
      throw toThrowable(error.code === 'access_revoked' ? NOT_A_MEMBER_ERROR : toRequestError(error));
    }
    // endTemporarySession can run during the request.
    if (getState().credentials.temporaryToken === session.token) dispatch(temporarySessionStarted(session.account));
  };
}

/**
 * Leaves Learner mode after `signInAsMember`. A linked phone keeps the temporary session. A shared phone
 * continues as the member who signed in, so that one member never gets into another's account.
 */
export function unlockAsMember(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    if (getState().session.linkedLearnerId === null) {
      dispatch(temporarySessionEnded());
      await services.syncEngine?.flushCompletionQueue();
      await dispatch(api.endpoints.signOut.initiate());
      dispatch(startAccountSession(session));
    }
    dispatch(learnerModeUnlocked());
  };
}
