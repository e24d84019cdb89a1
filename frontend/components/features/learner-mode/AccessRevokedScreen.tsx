import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useUnsentChecksWarning } from '@/hooks/useUnsentChecksWarning';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnLinkedPhone } from '@/store/selectors';
import { clearSession, signOut } from '@/store/thunks/session';

/** The PIN is gone with the learner, so leaving signs out: the account's other learners stay out of reach. */
export function AccessRevokedScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isOnLinkedPhone = useAppSelector(selectIsOnLinkedPhone);
  const confirmUnsentChecks = useUnsentChecksWarning();

  const exitAction = useAction(async () => {
    if (!(await confirmUnsentChecks('Continue anyway'))) return;
    if (isOnLinkedPhone) dispatch(clearSession());
    else await dispatch(signOut());
  });

  return (
    <ScrollScreen>
      <EmptyState
        symbolId="ask-for-help"
        title={isOnLinkedPhone ? 'This phone is no longer linked' : 'This phone no longer has access'}
        message="Ask a caregiver to set it up again."
        action={{ label: 'Go to Welcome', isLoading: exitAction.isRunning, onPress: exitAction.runAction }}
      />
    </ScrollScreen>
  );
}
