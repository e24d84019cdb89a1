import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/services/api/errors';

/** Shows a failed action's message, or nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
