import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { AccessCodeForm } from '@/components/features/access-codes/AccessCodeForm';
import { LINK_CODE_LENGTH } from '@/components/features/access-codes/accessCodes';
import { AuthScreen } from '@/components/features/auth/AuthScreen';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useClaimLinkMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startDeviceSession } from '@/store/thunks/session';

const STEPS = ['Open Pictostep on the caregiver’s phone.', 'Choose the learner.', 'Tap “Link learner phone”.'];

export function ClaimLinkScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [claimLink] = useClaimLinkMutation();
  const [deviceId] = useState(() => randomUUID());

  async function linkPhone(code: string): Promise<void> {
    dispatch(startDeviceSession(await claimLink({ claimLinkRequest: { code, device_id: deviceId } }).unwrap()));
  }

  return (
    <AuthScreen
      title="Learner phone"
      description="This phone will show one learner’s cards. It doesn’t need an account."
    >
      <AccessCodeForm
        label="Link code"
        codeLength={LINK_CODE_LENGTH}
        submitLabel="Link this phone"
        expiredHint="Check each character, or get a new code on the caregiver’s phone. A code works once, for 10 minutes."
        onSubmit={linkPhone}
      />
      <SectionTitle>Where to find the code</SectionTitle>
      <NumberedSteps steps={STEPS} />
    </AuthScreen>
  );
}
