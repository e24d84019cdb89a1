import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignInMutation, type Session } from '@/services/api/generated';

const signInSchema = z.object({
  email: z.pipe(z.string().check(z.trim()), z.email('Enter an email address like name@example.com.')),
  password: z.string().check(z.minLength(1, 'Enter your password.')),
});

interface PasswordSignInFormProps {
  onSignedIn: (session: Session) => void | Promise<void>;
}

export function PasswordSignInForm({ onSignedIn }: PasswordSignInFormProps): ReactNode {
  const [signIn] = useSignInMutation();
  const form = useForm({ resolver: standardSchemaResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const submission = useFormSubmit(form, async (signInRequest) => onSignedIn(await signIn({ signInRequest }).unwrap()));

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={() => submission.runAction()}
      />
      <ErrorNotice error={submission.error} />
      <Button label="Sign in" isLoading={submission.isRunning} onPress={submission.runAction} />
    </>
  );
}
