import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { SubmitButton } from '@/components/features/requests/SubmitButton';
import { Notice } from '@/components/ui/Notice';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ChangePasswordRequest } from '@/services/api/generated';

import { newPasswordSchema, PASSWORD_RULE } from './accountSchemas';
import { PasswordField } from './PasswordField';

const passwordFormSchema = z.object({ current_password: z.string(), new_password: newPasswordSchema });

interface NewPasswordFormProps {
  requiresCurrentPassword?: boolean;
  onSubmit: (request: ChangePasswordRequest) => Promise<unknown>;
}

export function NewPasswordForm({ requiresCurrentPassword = false, onSubmit }: NewPasswordFormProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(passwordFormSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const submission = useFormSubmit(form, onSubmit);
  // The server requires current_password again 15 minutes after a magic link.
  const isResetExpired = !requiresCurrentPassword && form.formState.errors.current_password !== undefined;

  return (
    <>
      {requiresCurrentPassword && (
        <PasswordField
          control={form.control}
          name="current_password"
          label="Current password"
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="new_password"
        label="New password"
        hint={PASSWORD_RULE}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submission.runAction()}
      />
      {isResetExpired && (
        <Notice
          tone="error"
          message="The 15 minutes for choosing a password are over. Go back and ask for a new email."
        />
      )}
      <SubmitButton label="Save password" action={submission} />
    </>
  );
}
