import { formatCountdown, getRemainingSeconds } from './countdown';

describe('getRemainingSeconds', () => {
  it.each([
    [-5000, 600],
    [999, 600],
    [1000, 599],
    [600_000, 0],
    [900_000, 0],
  ])('%i ms after the start returns %i', (now, expectedSeconds) => {
    expect(getRemainingSeconds({ durationSeconds: 600, startedAt: 0, now })).toBe(expectedSeconds);
  });
});

describe('formatCountdown', () => {
  it.each([
    [600, '10:00'],
    [65, '1:05'],
    [9, '0:09'],
  ])('formats %i seconds as %s', (seconds, expectedText) => {
    expect(formatCountdown(seconds)).toBe(expectedText);
  });
});
