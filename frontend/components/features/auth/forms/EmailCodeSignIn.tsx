import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { SubmitButton } from '@/components/features/requests/SubmitButton';
import { Button } from '@/components/ui/Button';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRedeemMagicLinkMutation, useRequestMagicLinkMutation, type Session } from '@/services/api/generated';

import { emailSchema } from './accountSchemas';
import { EmailCodeForm } from './EmailCodeForm';
import { EmailField } from './EmailField';

const requestSchema = z.object({ email: emailSchema });

interface EmailCodeSignInProps {
  initialEmail: string;
  isEmailEditable?: boolean;
  /** The email's link is routed only while signed out; elsewhere the code must be typed. */
  canOpenLink?: boolean;
  isPasswordReset?: boolean;
  onSignedIn: (session: Session) => void | Promise<void>;
}

/** Requests a magic link, then takes its typed code. */
export function EmailCodeSignIn({
  initialEmail,
  isEmailEditable = true,
  canOpenLink = false,
  isPasswordReset = false,
  onSignedIn,
}: EmailCodeSignInProps): ReactNode {
  const [requestMagicLink] = useRequestMagicLinkMutation();
  const [redeemMagicLink] = useRedeemMagicLinkMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({ resolver: standardSchemaResolver(requestSchema), defaultValues: { email: initialEmail } });
  const submission = useFormSubmit(form, ({ email }) => sendEmail(email));

  async function sendEmail(email: string): Promise<void> {
    await requestMagicLink({ magicLinkRequest: { email, is_password_reset: isPasswordReset } }).unwrap();
    setRecipient(email);
  }

  async function redeemCode(email: string, code: string): Promise<void> {
    await onSignedIn(await redeemMagicLink({ redeemMagicLinkRequest: { email, code } }).unwrap());
  }

  if (recipient === null) {
    return (
      <>
        <EmailField
          control={form.control}
          name="email"
          readOnly={!isEmailEditable}
          enterKeyHint="send"
          onSubmitEditing={() => submission.runAction()}
        />
        <SubmitButton label={canOpenLink ? 'Send link' : 'Send code'} action={submission} />
      </>
    );
  }
  return (
    <>
      <EmailCodeForm
        email={recipient}
        instruction={`${canOpenLink ? 'Open its link on this phone, or type' : 'Type'} its code here. It works for 10 minutes.`}
        submitLabel="Continue"
        onSubmitCode={(code) => redeemCode(recipient, code)}
        onResend={() => sendEmail(recipient)}
      />
      {isEmailEditable && <Button label="Use another address" variant="plain" onPress={() => setRecipient(null)} />}
    </>
  );
}
