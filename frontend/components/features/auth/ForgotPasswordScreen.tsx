import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Session } from '@/services/api/generated';

import { AuthScreen } from './AuthScreen';
import { EmailCodeSignIn } from './forms/EmailCodeSignIn';
import { PasswordResetStep } from './PasswordResetStep';

export function ForgotPasswordScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [session, setSession] = useState<Session | null>(null);

  if (session) return <PasswordResetStep session={session} />;
  return (
    <AuthScreen title="Forgot password" description="Get a link to choose a new one.">
      <EmailCodeSignIn initialEmail={email} canOpenLink isPasswordReset onSignedIn={setSession} />
    </AuthScreen>
  );
}
