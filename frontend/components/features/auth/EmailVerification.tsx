import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useGetAccountQuery, useResendVerificationMutation, useVerifyEmailMutation } from '@/services/api/generated';

import { EmailCodeForm } from './forms/EmailCodeForm';

/** Offers to confirm an unverified email address. Renders nothing for a verified one. */
export function EmailVerification(): ReactNode {
  const { data: account } = useGetAccountQuery();
  const [verifyEmail, verification] = useVerifyEmailMutation();
  const [resendVerification] = useResendVerificationMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (verification.isSuccess) return <Notice tone="success" message="Your email is confirmed." />;
  if (!account || account.is_email_verified) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon="mail-unread"
          label="Confirm your email"
          description="Type the code we sent you."
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title="Confirm your email" onClose={() => setIsSheetOpen(false)}>
          <EmailCodeForm
            email={account.email}
            instruction="Type its code here. It works for 24 hours."
            submitLabel="Confirm"
            onSubmitCode={(code) => verifyEmail({ verifyEmailRequest: { code } }).unwrap()}
            onResend={() => resendVerification().unwrap()}
          />
        </Sheet>
      )}
    </>
  );
}
