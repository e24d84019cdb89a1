import { useEffect, useRef, useState, type ReactNode } from 'react';

import { AuthScreen } from '@/components/features/auth/AuthScreen';
import { CredentialsSignIn } from '@/components/features/auth/forms/CredentialsSignIn';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import type { Session } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { endTemporarySession, signInAsMember, unlockAsMember } from '@/store/thunks/session';

import { SetPinFlow } from './SetPinFlow';

interface ForgottenPinFlowProps {
  learnerId: string;
  onClose: () => void;
}

/** Unlocks Learner mode with a member's fresh sign-in, and offers a new PIN first. */
export function ForgottenPinFlow({ learnerId, onClose }: ForgottenPinFlowProps): ReactNode {
  const dispatch = useAppDispatch();
  const [memberSession, setMemberSession] = useState<Session | null>(null);
  const unlocking = useAction((session: Session) => dispatch(unlockAsMember(session)));
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function verifyMembership(session: Session): Promise<void> {
    await dispatch(signInAsMember(session, learnerId));
    // A slow sign-in can complete after the flow was closed; its session must not outlive the flow.
    if (isMounted.current) setMemberSession(session);
    else await dispatch(endTemporarySession());
  }

  if (memberSession) {
    const unlockPhone = (): Promise<void> => unlocking.runAction(memberSession);
    return (
      <SetPinFlow
        learnerId={learnerId}
        isReplacement
        footer={
          <Button label="Keep the old code" variant="plain" isLoading={unlocking.isRunning} onPress={unlockPhone} />
        }
        onSaved={unlockPhone}
        onClose={onClose}
      />
    );
  }
  return (
    <AuthScreen
      title="Forgot the code?"
      description="Sign in as one of this learner’s caregivers. Then you can choose a new code."
      header={<ScreenHeader dismissal="close" onDismiss={onClose} />}
    >
      <CredentialsSignIn onSignedIn={verifyMembership} />
    </AuthScreen>
  );
}
