export const ANIMATION_DURATION_MS = 300;

/** A critically damped spring: it settles without overshoot. */
export const springConfig = { duration: ANIMATION_DURATION_MS, dampingRatio: 1 } as const;
