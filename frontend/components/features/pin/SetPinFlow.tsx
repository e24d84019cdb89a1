import { useState, type ReactNode } from 'react';

import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/services/api/errors';
import { useAppDispatch } from '@/store/hooks';
import { savePin } from '@/store/thunks/learners';

import { PinPad } from './PinPad';

interface SetPinFlowProps {
  learnerId: string;
  isReplacement: boolean;
  footer?: ReactNode;
  onSaved: () => void;
  onClose: () => void;
}

/** Asks for a PIN twice and saves it. */
export function SetPinFlow({ learnerId, isReplacement, footer, onSaved, onClose }: SetPinFlowProps): ReactNode {
  const dispatch = useAppDispatch();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const confirmation = useAction(async (pin: string) => {
    setHasMismatch(pin !== firstPin);
    if (pin !== firstPin) return setFirstPin(null);
    await dispatch(savePin(learnerId, pin));
    onSaved();
  });

  if (firstPin === null) {
    return (
      <PinPad
        title={isReplacement ? 'Choose a new code' : 'Choose a secret code'}
        hint="You’ll need these 4 digits to leave learner mode."
        error={hasMismatch ? 'The two codes were different. Start again.' : undefined}
        footer={footer}
        onComplete={setFirstPin}
        onClose={onClose}
      />
    );
  }
  return (
    <PinPad
      title="Enter the code again"
      hint="To leave learner mode, hold the lock in the corner."
      error={confirmation.error ? getErrorMessage(confirmation.error) : undefined}
      isLoading={confirmation.isRunning}
      footer={footer}
      onComplete={confirmation.runAction}
      onClose={onClose}
    />
  );
}
