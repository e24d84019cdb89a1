import type { ReactNode } from 'react';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import type { RequestError } from '@/services/api/errors';

const FAILURE_TITLE = 'Couldn’t make steps, try again or add cards yourself';
const DEFAULT_HINT = 'The step maker isn’t answering right now.';

const hintByReason: Partial<Record<string, string>> = {
  too_many_actions: 'That is more than 10 steps. Split it into two routines.',
  too_few_actions: 'Say a little more, or list at least three things to do.',
  refused: 'Describe a safe, everyday task in plain English.',
  no_suggestion: 'No other step seems to fit this routine.',
};

/** Explains a failed generation request, or shows nothing without an error. */
export function GenerationErrorNotice({ error }: { error: RequestError | null }): ReactNode {
  if (error?.code === 'step_generation_failed') {
    return <Notice tone="error" title={FAILURE_TITLE} message={hintByReason[error.reason ?? ''] ?? DEFAULT_HINT} />;
  }
  if (error?.code === 'network_error') {
    return (
      <Notice
        tone="error"
        icon="cloud-offline"
        title="You’re offline"
        message="This needs a connection. What you wrote is kept on this phone."
      />
    );
  }
  return <ErrorNotice error={error} />;
}
