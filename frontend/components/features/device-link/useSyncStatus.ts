import { useLearner } from '@/components/features/learners/useLearner';
import { useNow } from '@/hooks/useNow';
import { api } from '@/services/api/generated';

import { getSyncStatus, type SyncStatus } from './syncStatus';

const POLLING_INTERVAL_MS = 60_000;

/** Returns when the open learner's phone last synced, or null without a linked phone. */
export function useSyncStatus(): SyncStatus | null {
  const { id, device } = useLearner().learner;
  const now = useNow();
  // A sync publishes no socket event, so `last_synced_at` is polled.
  api.endpoints.getLearner.useQuerySubscription({ id }, { pollingInterval: POLLING_INTERVAL_MS, skip: !device });
  return device && getSyncStatus(device, now);
}
