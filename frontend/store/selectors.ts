import { createSelector } from '@reduxjs/toolkit';

import type { Account, SyncEntry } from '@/services/api/generated';
import { mergeCompletions } from '@/services/sync/completionQueue';

import type { CachedSchedule } from './slices/schedulesSlice';
import type { RootState } from './types';

/** Which group of routes is mounted. */
type AppMode = 'signedOut' | 'learner' | 'linkedReadOnly' | 'linkedEditing' | 'securityReview' | 'caregiver';

export function selectAppMode({ session, credentials }: RootState): AppMode {
  if (session.lockedLearnerId !== null) return 'learner';
  if (session.linkedLearnerId !== null) return session.temporaryAccount ? 'linkedEditing' : 'linkedReadOnly';
  if (!session.account || credentials.token === null) return 'signedOut';
  return session.requiresSecurityReview ? 'securityReview' : 'caregiver';
}

/** The account that caregiver requests are made as. */
export function selectActiveAccount({ session }: RootState): Account | null {
  return session.temporaryAccount ?? session.account;
}

export function selectActiveToken({ credentials }: RootState): string | null {
  return credentials.temporaryToken ?? credentials.token;
}

/** The account or device link that owns the stored data. */
export function selectOwnerId({ session }: RootState): string | null {
  return session.linkedLearnerId ?? session.account?.id ?? null;
}

export function selectIsOnLinkedPhone({ session }: RootState): boolean {
  return session.linkedLearnerId !== null;
}

export function selectIsOffline({ offline }: RootState): boolean {
  return offline.isOffline;
}

export function selectAreAlertsOn({ preferences, notifications }: RootState): boolean {
  return preferences.areAlertsEnabled === true && notifications.permission === 'granted';
}

export const selectQueuedCompletions = createSelector(
  [(state: RootState) => state.completionQueue.items, selectOwnerId],
  (items, ownerId) => items.filter((item) => item.ownerId === ownerId),
);

export function selectCachedSchedule(state: RootState, learnerId: string): CachedSchedule | undefined {
  return state.schedules.byLearnerId[learnerId];
}

/** The schedule of the learner that this phone is paired with; undefined once it is unlinked. */
export function selectLinkedSchedule(state: RootState): CachedSchedule | undefined {
  const { linkedLearnerId } = state.session;
  return linkedLearnerId === null ? undefined : selectCachedSchedule(state, linkedLearnerId);
}

/** The cached entries, overlaid with the completions that wait for upload. */
export const selectLocalEntries = createSelector(
  [selectCachedSchedule, selectQueuedCompletions],
  (schedule, queue): SyncEntry[] =>
    (schedule?.entries ?? []).map((entry) => {
      const queuedCompletions = queue.filter(({ scheduled_id }) => scheduled_id === entry.id);
      if (queuedCompletions.length === 0) return entry;
      return { ...entry, completions: mergeCompletions(entry.completions, queuedCompletions) };
    }),
);
