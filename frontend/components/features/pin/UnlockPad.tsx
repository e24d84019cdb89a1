import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { MAX_PIN_ATTEMPT_COUNT, pinRejected } from '@/store/slices/pinLockoutSlice';
import { learnerModeUnlocked } from '@/store/slices/sessionSlice';
import { verifyPin } from '@/utils/pin';
import { formatCount } from '@/utils/text';

import { PinPad } from './PinPad';

/** A learner who opened the pad by accident gets the cards back without reading anything. */
const PAD_IDLE_TIMEOUT_MS = 45_000;

interface UnlockPadProps {
  learnerId: string;
  onForgotPin: () => void;
  onClose: () => void;
}

export function UnlockPad({ learnerId, onForgotPin, onClose }: UnlockPadProps): ReactNode {
  const dispatch = useAppDispatch();
  const pinHash = useAppSelector((state) => state.credentials.pinHashByLearnerId[learnerId]);
  const { failedAttemptCount, remainingLockoutMs } = useAppSelector((state) => state.pinLockout);
  const isLockedOut = remainingLockoutMs > 0;
  const remainingAttemptCount = MAX_PIN_ATTEMPT_COUNT - failedAttemptCount;

  useEffect(() => {
    if (isLockedOut) return;
    const timer = setTimeout(onClose, PAD_IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLockedOut, failedAttemptCount, onClose]);

  async function submitPin(pin: string): Promise<void> {
    if (pinHash !== undefined) dispatch((await verifyPin(pin, pinHash)) ? learnerModeUnlocked() : pinRejected());
  }

  function getHint(): string | undefined {
    if (isLockedOut) return `Try again in ${formatCount(Math.ceil(remainingLockoutMs / 1000), 'second')}.`;
    return pinHash === undefined ? 'This phone needs a connection once before it knows the code.' : undefined;
  }

  return (
    <PinPad
      title={isLockedOut ? 'Too many tries' : 'Enter the secret code'}
      icon={isLockedOut ? 'hourglass' : 'lock-closed'}
      hint={getHint()}
      error={
        failedAttemptCount > 0
          ? `That’s not the code. ${remainingAttemptCount} ${remainingAttemptCount === 1 ? 'try' : 'tries'} left.`
          : undefined
      }
      isDisabled={isLockedOut || pinHash === undefined}
      footer={<Button label="Forgot the code? Sign in" variant="plain" onPress={onForgotPin} />}
      onComplete={submitPin}
      onClose={onClose}
    />
  );
}
