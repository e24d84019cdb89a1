import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

export function EmailSentCard({ email, instruction }: { email: string; instruction: string }): ReactNode {
  return <Notice icon="mail" title={`We sent an email to ${email}`} message={instruction} />;
}
