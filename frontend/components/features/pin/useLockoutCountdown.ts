import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { lockoutTimeElapsed } from '@/store/slices/pinLockoutSlice';

const TICK_INTERVAL_MS = 1000;

/** Counts a PIN lockout down on the monotonic clock, which the phone's date setting does not affect. */
export function useLockoutCountdown(): void {
  const dispatch = useAppDispatch();
  const isLockedOut = useAppSelector((state) => state.pinLockout.remainingLockoutMs > 0);

  useEffect(() => {
    if (!isLockedOut) return;
    let previousTickAt = performance.now();
    const timer = setInterval(() => {
      const tickAt = performance.now();
      dispatch(lockoutTimeElapsed(tickAt - previousTickAt));
      previousTickAt = tickAt;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isLockedOut]);
}
