import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

interface IdleTimeoutOptions {
  timeoutMs: number;
  isEnabled: boolean;
  /** Must be stable: a new function restarts the timeout. */
  onTimeout: () => void;
}

/** Calls `onTimeout` after `timeoutMs` without activity. Returns the function that records activity. */
export function useIdleTimeout({ timeoutMs, isEnabled, onTimeout }: IdleTimeoutOptions): () => void {
  const lastActivityAt = useRef(0);

  useEffect(() => {
    if (!isEnabled) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkIdleTime(): void {
      clearTimeout(timer);
      const idleMs = Date.now() - lastActivityAt.current;
      // A negative `idleMs` means that the clock was set back, which must not extend the timeout.
      if (idleMs < 0 || idleMs >= timeoutMs) onTimeout();
      else timer = setTimeout(checkIdleTime, timeoutMs - idleMs);
    }

    lastActivityAt.current = Date.now();
    checkIdleTime();
    // Timers are suspended in the background, so the wall clock is read again on return.
    const subscription = AppState.addEventListener('change', checkIdleTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isEnabled, timeoutMs, onTimeout]);

  return function recordActivity() {
    lastActivityAt.current = Date.now();
  };
}
