const hoursBehindUtc = new Date().getUTCHours() - 12;

/** A zone where it is now about noon, so that no test crosses midnight. Etc/GMT+n is n hours behind UTC. */
export const NOON_TIME_ZONE = `Etc/GMT${hoursBehindUtc >= 0 ? '+' : ''}${hoursBehindUtc}`;

export function getDate(daysFromToday = 0): string {
  return new Date(Date.now() + daysFromToday * 86_400_000).toLocaleDateString('en-CA', { timeZone: NOON_TIME_ZONE });
}
