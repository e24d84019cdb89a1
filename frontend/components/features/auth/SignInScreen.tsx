import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/store/hooks';
import { startAccountSession } from '@/store/thunks/session';

import { PasswordSignInForm } from './PasswordSignInForm';

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <Text role="heading" variant="title">
        Sign in
      </Text>
      <PasswordSignInForm onSignedIn={(session) => dispatch(startAccountSession(session))} />
    </ScrollScreen>
  );
}
