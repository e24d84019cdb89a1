import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Session } from '@/services/api/generated';

import { EmailCodeSignIn } from './EmailCodeSignIn';
import { PasswordSignInForm } from './PasswordSignInForm';

interface CredentialsSignInProps {
  /** A RequestError thrown here is shown in the form. */
  onSignedIn: (session: Session) => void | Promise<void>;
}

/** Signs in by password or emailed code, without navigating. The parent spaces its children. */
export function CredentialsSignIn({ onSignedIn }: CredentialsSignInProps): ReactNode {
  const [method, setMethod] = useState<'password' | 'emailCode'>('password');
  const [initialEmail, setInitialEmail] = useState('');

  function switchToEmailCode(email: string): void {
    setInitialEmail(email);
    setMethod('emailCode');
  }

  if (method === 'emailCode') {
    return (
      <>
        <EmailCodeSignIn initialEmail={initialEmail} onSignedIn={onSignedIn} />
        <Button label="Use my password instead" variant="plain" onPress={() => setMethod('password')} />
      </>
    );
  }
  return (
    <PasswordSignInForm
      initialEmail={initialEmail}
      onSignedIn={onSignedIn}
      renderAlternatives={(email) => (
        <Button label="Email me a code instead" variant="plain" onPress={() => switchToEmailCode(email)} />
      )}
    />
  );
}
