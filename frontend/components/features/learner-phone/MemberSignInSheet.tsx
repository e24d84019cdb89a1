import type { ReactNode } from 'react';

import { CredentialsSignIn } from '@/components/features/auth/forms/CredentialsSignIn';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import type { LearnerSettings, Session } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { selectAppMode } from '@/store/selectors';
import { endTemporarySession, signInAsMember } from '@/store/thunks/session';
import type { AppThunk } from '@/store/types';

function startEditingSession(session: Session, learnerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(signInAsMember(session, learnerId));
    // A slow sign-in can complete after Learner mode has started.
    if (selectAppMode(getState()) === 'learner') await dispatch(endTemporarySession());
  };
}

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
      <CredentialsSignIn onSignedIn={(session) => dispatch(startEditingSession(session, learner.id))} />
    </Sheet>
  );
}
