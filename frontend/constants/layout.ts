export const spacing = { tiny: 4, small: 8, gap: 12, card: 18, screen: 20, section: 32 } as const;

export const radius = { tile: 14, field: 20, card: 24, button: 28, learnerCard: 40, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  doneButton: 92,
  tabBar: 62,
  tabletMinSide: 600,
  /** Caregiver content is centered at this width on tablets. */
  contentMaxWidth: 640,
} as const;
