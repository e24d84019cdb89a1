import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { SubmitButton } from '@/components/features/requests/SubmitButton';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { typography } from '@/constants/typography';
import { useAction } from '@/hooks/useAction';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { toRequestError } from '@/services/api/errors';

import { emailCodeSchema } from './accountSchemas';

const codeFormSchema = z.object({ code: emailCodeSchema });

interface EmailCodeFormProps {
  email: string;
  instruction: string;
  submitLabel: string;
  onSubmitCode: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** Takes the code from a sign-in or verification email, and offers a new one. */
export function EmailCodeForm({
  email,
  instruction,
  submitLabel,
  onSubmitCode,
  onResend,
}: EmailCodeFormProps): ReactNode {
  const [isResent, setIsResent] = useState(false);
  const form = useForm({ resolver: standardSchemaResolver(codeFormSchema), defaultValues: { code: '' } });

  const submission = useFormSubmit(form, async ({ code }) => {
    setIsResent(false);
    try {
      await onSubmitCode(code);
    } catch (error) {
      // The server answers a mistyped code with code_expired too.
      if (toRequestError(error).code !== 'code_expired') throw error;
      form.setError('code', { message: 'Code expired or mistyped. Check the newest email, or send a new one.' });
    }
  });

  const resend = useAction(async () => {
    setIsResent(false);
    await onResend();
    form.resetField('code');
    setIsResent(true);
  });

  return (
    <>
      <Notice
        tone={isResent ? 'success' : 'info'}
        icon="mail"
        title={`We sent ${isResent ? 'a new' : 'an'} email to ${email}`}
        message={isResent ? `${instruction} Earlier codes no longer work.` : instruction}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={() => submission.runAction()}
        style={styles.code}
      />
      <SubmitButton label={submitLabel} action={submission} />
      <ErrorNotice error={resend.error} />
      <Button label="Send a new email" variant="plain" isLoading={resend.isRunning} onPress={resend.runAction} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
