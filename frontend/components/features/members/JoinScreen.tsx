import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccessCodeForm } from '@/components/features/access-codes/AccessCodeForm';
import { INVITE_CODE_LENGTH } from '@/components/features/access-codes/accessCodes';
import { AuthScreen } from '@/components/features/auth/AuthScreen';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useJoinByCodeMutation } from '@/services/api/generated';

const STEPS = ['Open the learner in Pictostep.', 'Tap “Members”, then “Invite”.', 'Send you the code.'];

export function JoinScreen(): ReactNode {
  const [joinByCode] = useJoinByCodeMutation();

  async function joinLearner(code: string): Promise<void> {
    const learner = await joinByCode({ joinByCodeRequest: { code } }).unwrap();
    router.dismissTo('/learners');
    router.navigate(`/learner/${learner.id}/today`);
  }

  return (
    <AuthScreen title="Join by code" description="Type the code you were sent, or paste the whole invitation.">
      <AccessCodeForm
        label="Invite code"
        codeLength={INVITE_CODE_LENGTH}
        submitLabel="Join"
        expiredHint="Check each character, or ask for a new invite. A code works once, for 48 hours."
        onSubmit={joinLearner}
      />
      <SectionTitle>No code yet? Ask a caregiver to do this</SectionTitle>
      <NumberedSteps steps={STEPS} />
    </AuthScreen>
  );
}
