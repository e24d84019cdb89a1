import { useAppDispatch } from '@/store/hooks';
import { flushCompletionQueue } from '@/store/thunks/completions';
import { formatCount } from '@/utils/text';

import { useAdapters } from './useAdapters';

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
