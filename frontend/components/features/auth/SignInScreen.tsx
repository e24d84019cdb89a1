import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startAccountSession } from '@/store/thunks/session';

import { AuthScreen } from './AuthScreen';
import { PasswordSignInForm } from './forms/PasswordSignInForm';

function renderAlternatives(email: string): ReactNode {
  return (
    <>
      <Button
        label="Email me a sign-in link"
        variant="secondary"
        icon="mail-outline"
        onPress={() => router.navigate({ pathname: '/email-sign-in', params: { email } })}
      />
      <Button
        label="Forgot password?"
        variant="plain"
        onPress={() => router.navigate({ pathname: '/forgot-password', params: { email } })}
      />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const expiredAccount = useAppSelector((state) => state.session.account);
  return (
    <AuthScreen title="Sign in" description="Good to see you again.">
      <PasswordSignInForm
        initialEmail={expiredAccount?.email}
        onSignedIn={(session) => dispatch(startAccountSession(session))}
        renderAlternatives={renderAlternatives}
      />
    </AuthScreen>
  );
}
