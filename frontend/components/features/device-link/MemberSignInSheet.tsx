import type { ReactNode } from 'react';

import { CredentialsSignIn } from '@/components/features/auth/CredentialsSignIn';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import type { LearnerSettings } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signInAsMember } from '@/store/thunks/session';

interface MemberSignInSheetProps {
  learner: LearnerSettings;
  onClose: () => void;
}

export function MemberSignInSheet({ learner, onClose }: MemberSignInSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Sheet title="Sign in to edit" onClose={onClose}>
      <Notice
        icon="shield-checkmark"
        message={`Only ${learner.nickname}’s routines will show. You’re signed out when learner mode starts, or after 5 minutes without a touch.`}
      />
      <CredentialsSignIn onSignedIn={(session) => dispatch(signInAsMember(session, learner.id))} />
    </Sheet>
  );
}
