// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

import type { DeviceSession, Session, Sync } from '@/services/api/generated';
import type { QueuedCompletion } from '@/services/sync/completionQueue';

export const signedIn = createAction<Session>('app/signedIn');
export const deviceLinked = createAction<DeviceSession>('app/deviceLinked');
export const sessionExpired = createAction('app/sessionExpired');

/** A temporary session is a sign-in held in memory only, on top of the phone's own session. */
export const temporarySessionEnded = createAction('app/temporarySessionEnded');

/** Removes everything that the current account or device link stored, except its completion queue. */
export const localDataCleared = createAction('app/localDataCleared');

export const learnerCacheCleared = createAction<{ learnerId: string; isAccessRevoked: boolean }>(
  'app/learnerCacheCleared',
);
export const scheduleSynced = createAction<Sync>('app/scheduleSynced');

export const completionsAnswered = createAction<{ accepted: QueuedCompletion[]; rejected: QueuedCompletion[] }>(
  'app/completionsAnswered',
);
