import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

/** `subject` names the text that is sent. */
export function PrivacyNotice({ subject }: { subject: string }): ReactNode {
  return (
    <Notice
      icon="shield-checkmark"
      message={`${subject} may be sent to an AI to make the steps. Leave out names, phone numbers and addresses.`}
    />
  );
}
