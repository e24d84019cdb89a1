import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useUnsentChecksWarning } from '@/hooks/useUnsentChecksWarning';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clearSession, signOut } from '@/store/thunks/session';

/** The PIN is gone with the learner, so leaving signs out: the account's other learners stay out of reach. */
export function AccessRevokedScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isLinkedPhone = useAppSelector((state) => state.session.linkedLearnerId !== null);
  const confirmUnsentChecks = useUnsentChecksWarning();

  const exit = useAction(async () => {
    if (!(await confirmUnsentChecks('Continue anyway'))) return;
    if (isLinkedPhone) dispatch(clearSession());
    else await dispatch(signOut());
  });

  return (
    <ScrollScreen>
      <EmptyState
        symbolId="ask-for-help"
        title={isLinkedPhone ? 'This phone is no longer linked' : 'This phone no longer has access'}
        message="Ask a caregiver to set it up again."
        action={{ label: 'Go to Welcome', isLoading: exit.isRunning, onPress: exit.runAction }}
      />
    </ScrollScreen>
  );
}
