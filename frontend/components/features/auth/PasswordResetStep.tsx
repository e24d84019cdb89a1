import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useChangePasswordMutation, type ChangePasswordRequest, type Session } from '@/services/api/generated';
import { temporarySessionEnded } from '@/store/actions';
import { useAppDispatch } from '@/store/hooks';
import { temporaryTokenReceived } from '@/store/slices/credentialsSlice';
import { startAccountSession } from '@/store/thunks/session';

import { AuthScreen } from './AuthScreen';
import { NewPasswordForm } from './forms/NewPasswordForm';

/** Sets a password with a magic link's `session`. Starting that session unmounts this route, so it comes last. */
export function PasswordResetStep({ session }: { session: Session }): ReactNode {
  const dispatch = useAppDispatch();
  const [changePassword] = useChangePasswordMutation();

  async function resetPassword(changePasswordRequest: ChangePasswordRequest): Promise<void> {
    dispatch(temporaryTokenReceived(session.token));
    const account = await changePassword({ changePasswordRequest })
      .unwrap()
      .finally(() => dispatch(temporarySessionEnded()));
    dispatch(startAccountSession({ ...session, account }));
  }

  return (
    <AuthScreen title="New password" description={`Choose one for ${session.account.email}.`}>
      <NewPasswordForm onSubmit={resetPassword} />
      {!session.requires_security_review && (
        <Button label="Not now" variant="plain" onPress={() => dispatch(startAccountSession(session))} />
      )}
    </AuthScreen>
  );
}
