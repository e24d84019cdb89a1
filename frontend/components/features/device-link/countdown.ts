interface Countdown {
  durationSeconds: number;
  /** Epoch milliseconds on this phone's clock, as is `now`, so an offset from the server's clock has no effect. */
  startedAt: number;
  now: number;
}

export function getRemainingSeconds({ durationSeconds, startedAt, now }: Countdown): number {
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  return Math.max(0, durationSeconds - elapsedSeconds);
}

/** `formatCountdown(65)` returns "1:05". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
