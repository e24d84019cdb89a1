export const durations = { fast: 150, normal: 220, slow: 300 } as const;

/** A critically damped spring: it settles without overshoot. */
export const springConfig = { duration: durations.slow, dampingRatio: 1 } as const;
