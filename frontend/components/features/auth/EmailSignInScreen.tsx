import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { startAccountSession } from '@/store/thunks/session';

import { AuthScreen } from './AuthScreen';
import { EmailCodeSignIn } from './forms/EmailCodeSignIn';

export function EmailSignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return (
    <AuthScreen title="Sign in by email" description="No password needed.">
      <EmailCodeSignIn
        initialEmail={email}
        canOpenLink
        onSignedIn={(session) => dispatch(startAccountSession(session))}
      />
    </AuthScreen>
  );
}
