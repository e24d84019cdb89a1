import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useUnsentChecksWarning } from '@/hooks/useUnsentChecksWarning';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/thunks/session';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out?',
  message: 'This phone’s copy of your routines is removed. Everything you saved stays in your account.',
  confirmLabel: 'Sign out',
};

export function useSignOut(): Action<[]> {
  const dispatch = useAppDispatch();
  const { dialogs } = useAdapters();
  const confirmUnsentChecks = useUnsentChecksWarning();

  return useAction(async () => {
    if (!(await dialogs.requestConfirmation(SIGN_OUT_CONFIRMATION))) return;
    if (await confirmUnsentChecks('Sign out anyway')) await dispatch(signOut());
  });
}
