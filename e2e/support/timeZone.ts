import { expect, test } from '@playwright/test';

const hoursBehindUtc = new Date().getUTCHours() - 12;

/** A zone where it is now about noon, so that no test crosses midnight. Etc/GMT+n is n hours behind UTC. */
export const NOON_TIME_ZONE = `Etc/GMT${hoursBehindUtc >= 0 ? '+' : ''}${hoursBehindUtc}`;

function formatDate(instant: number, timeZone: string): string {
  return new Date(instant).toLocaleDateString('en-CA', { timeZone });
}

export function getDate(daysFromToday = 0, timeZone = NOON_TIME_ZONE): string {
  return formatDate(Date.now() + daysFromToday * 86_400_000, timeZone);
}

/** For a test that needs a fixed zone: waits for midnight in `timeZone` if the test could otherwise cross it. */
export async function waitForStableDate(timeZone: string): Promise<void> {
  const { timeout } = test.info();
  test.setTimeout(2 * timeout);
  await expect
    .poll(() => formatDate(Date.now(), timeZone), { timeout: 2 * timeout })
    .toBe(formatDate(Date.now() + timeout, timeZone));
}
