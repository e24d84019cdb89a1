import { api } from '@/services/api/generated';
import { SyncEngine } from '@/services/sync/SyncEngine';

import { selectQueuedCompletions } from '../selectors';
import type { AppThunk } from '../types';
import { uploadCompletions } from './completions';
import { syncSchedule } from './schedules';

export function joinLearnerRooms(): AppThunk {
  return (_dispatch, getState, services) => {
    const { cachedLearnerIds, listedLearnerIds } = getState().session;
    services.syncEngine?.setRooms([...new Set([...cachedLearnerIds, ...listedLearnerIds])]);
  };
}

/** Replaces the engine with one for the current token. Without a token, nothing syncs. */
export function restartSyncEngine(): AppThunk {
  return (dispatch, getState, services) => {
    services.syncEngine?.stopSync();
    services.syncEngine = null;
    const { token } = getState().credentials;
    if (token === null) return;

    services.syncEngine = new SyncEngine(
      {
        getQueuedCompletions: () => selectQueuedCompletions(getState()),
        uploadCompletions: (batch) => dispatch(uploadCompletions(batch)),
        getCachedLearnerIds: () => getState().session.cachedLearnerIds,
        syncSchedule: (learnerId) => dispatch(syncSchedule(learnerId)),
        refetchQueries: () =>
          dispatch(api.util.invalidateTags(['Learners', 'Members', 'Routines', 'Schedule', 'Notifications'])),
      },
      { url: services.httpClient.getUri({ url: '/ws' }).replace(/^http/, 'ws'), token },
    );
    dispatch(joinLearnerRooms());
    services.syncEngine.startSync();
  };
}

/** Reconnects, syncs and refetches: on foreground, on a network change and on a date change. */
export function resumeSync(): AppThunk {
  return (_dispatch, _getState, services) => services.syncEngine?.resumeSync();
}
