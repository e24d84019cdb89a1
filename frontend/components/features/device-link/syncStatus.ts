import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { LinkedDevice } from '@/services/api/generated';

/** The server records at most one sync a minute, so a smaller age is not meaningful. */
const RECENT_AGE_MS = 2 * 60_000;
/** A phone in use syncs at least at each date change. */
const STALE_AGE_MS = 48 * 60 * 60_000;

export interface SyncStatus {
  /** For example "just now" or "3 hours ago". */
  ageText: string;
  isStale: boolean;
}

export function getSyncStatus(device: LinkedDevice, now: number): SyncStatus {
  const syncedAt = Date.parse(device.last_synced_at ?? device.linked_at);
  const ageMs = now - syncedAt;
  const distanceText = formatDistanceStrict(syncedAt, now, { addSuffix: true, roundingMethod: 'floor' });
  return { ageText: ageMs < RECENT_AGE_MS ? 'just now' : distanceText, isStale: ageMs >= STALE_AGE_MS };
}
