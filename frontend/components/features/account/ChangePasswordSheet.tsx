import { useState, type ReactNode } from 'react';

import { EmailCodeSignIn } from '@/components/features/auth/forms/EmailCodeSignIn';
import { NewPasswordForm } from '@/components/features/auth/forms/NewPasswordForm';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import {
  useChangePasswordMutation,
  type Account,
  type ChangePasswordRequest,
  type Session,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startAccountSession } from '@/store/thunks/session';

interface ChangePasswordSheetProps {
  title: string;
  account: Account;
  onSaved: () => void;
  onClose: () => void;
}

export function ChangePasswordSheet({ title, account, onSaved, onClose }: ChangePasswordSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const [changePassword] = useChangePasswordMutation();
  const [step, setStep] = useState<'change' | 'emailCode' | 'reset'>(account.has_password ? 'change' : 'reset');

  async function savePassword(changePasswordRequest: ChangePasswordRequest): Promise<void> {
    await changePassword({ changePasswordRequest }).unwrap();
    onSaved();
  }

  // Only a magic link's token can set a password without the current one.
  function startReset(session: Session): void {
    dispatch(startAccountSession(session));
    setStep('reset');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {step === 'emailCode' ? (
        <EmailCodeSignIn initialEmail={account.email} isEmailEditable={false} isPasswordReset onSignedIn={startReset} />
      ) : (
        <>
          <NewPasswordForm requiresCurrentPassword={step === 'change'} onSubmit={savePassword} />
          <Text variant="caption" isCentered color="textSecondary">
            This signs you out on your other phones.{'\n'}Learner phones stay linked.
          </Text>
        </>
      )}
      {step === 'change' && <Button label="Forgot password?" variant="plain" onPress={() => setStep('emailCode')} />}
    </Sheet>
  );
}
