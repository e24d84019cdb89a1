import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import { SubmitButton } from '@/components/features/requests/SubmitButton';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignInMutation, type Session } from '@/services/api/generated';

import { emailSchema } from './accountSchemas';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1, 'Enter your password.')),
});

interface PasswordSignInFormProps {
  initialEmail?: string;
  onSignedIn: (session: Session) => void | Promise<void>;
  /** Renders the other ways to sign in, which start from the typed `email`. */
  renderAlternatives: (email: string) => ReactNode;
}

export function PasswordSignInForm({
  initialEmail = '',
  onSignedIn,
  renderAlternatives,
}: PasswordSignInFormProps): ReactNode {
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const email = useWatch({ control: form.control, name: 'email' });
  const submission = useFormSubmit(form, async (signInRequest) => onSignedIn(await signIn({ signInRequest }).unwrap()));

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submission.runAction()}
      />
      <SubmitButton label="Sign in" action={submission} />
      {renderAlternatives(email)}
    </>
  );
}
