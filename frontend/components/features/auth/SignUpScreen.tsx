import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { PrivacyPolicySheet } from '@/components/features/about/PrivacySheets';
import { SubmitButton } from '@/components/features/requests/SubmitButton';
import { Button } from '@/components/ui/Button';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSignUpMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startAccountSession } from '@/store/thunks/session';

import { AuthScreen } from './AuthScreen';
import { displayNameSchema, emailSchema, newPasswordSchema, PASSWORD_RULE } from './forms/accountSchemas';
import { DisplayNameField } from './forms/DisplayNameField';
import { EmailField } from './forms/EmailField';
import { PasswordField } from './forms/PasswordField';

const signUpSchema = z.object({ display_name: displayNameSchema, email: emailSchema, password: newPasswordSchema });

export function SignUpScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const [isPolicyOpen, setIsPolicyOpen] = useState(false);
  const form = useForm({
    resolver: standardSchemaResolver(signUpSchema),
    defaultValues: { display_name: '', email: '', password: '' },
  });
  const submission = useFormSubmit(form, async (signUpRequest) => {
    dispatch(startAccountSession(await signUp({ signUpRequest }).unwrap()));
  });

  return (
    <AuthScreen title="Create account" description="For parents, caregivers and teachers. Learners never sign in.">
      <DisplayNameField
        control={form.control}
        name="display_name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint={PASSWORD_RULE}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submission.runAction()}
      />
      <SubmitButton label="Create account" action={submission} />
      <Button label="Privacy policy" variant="plain" onPress={() => setIsPolicyOpen(true)} />
      {isPolicyOpen && <PrivacyPolicySheet onClose={() => setIsPolicyOpen(false)} />}
    </AuthScreen>
  );
}
