import { useRef, useState } from 'react';

import { toRequestError, type RequestError } from '@/services/api/errors';

export interface Action<Arguments extends unknown[]> {
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
  error: RequestError | null;
}

/** Runs a submit handler once at a time, so that a double tap sends one request, and keeps its error. */
export function useAction<Arguments extends unknown[]>(
  handler: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<RequestError | null>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await handler(...actionArguments);
    } catch (caughtError) {
      setError(toRequestError(caughtError));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, error };
}
