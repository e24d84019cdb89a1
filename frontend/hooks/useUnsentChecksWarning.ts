import { useAppDispatch } from '@/store/hooks';
import { selectQueuedCompletions } from '@/store/selectors';
import type { AppThunk } from '@/store/types';
import { formatCount } from '@/utils/text';

import { useAdapters } from './useAdapters';

/** Resolves to the number of completions that remain queued. */
function flushCompletionQueue(): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { syncEngine }) => {
    await syncEngine?.flushCompletionQueue();
    return selectQueuedCompletions(getState()).length;
  };
}

/**
 * Returns a function that uploads the completion queue and asks for confirmation if items remain.
 * It resolves to whether the action named by `confirmLabel` may continue.
 */
export function useUnsentChecksWarning(): (confirmLabel: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { dialogs } = useAdapters();

  return async function confirmUnsentChecks(confirmLabel) {
    const unsentCount = await dispatch(flushCompletionQueue());
    if (unsentCount === 0) return true;
    return dialogs.requestConfirmation({
      title: `${formatCount(unsentCount, 'check')} not sent yet`,
      message:
        'Some progress is saved only on this phone and could be lost. To keep it, connect to the internet first.',
      confirmLabel,
      isDestructive: true,
    });
  };
}
