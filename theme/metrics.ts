export const space = { tight: 4, gap: 8, wide: 12, gutter: 16, section: 20 } as const;

export const radius = { badge: 8, field: 14, button: 16, card: 18, chip: 20, sheet: 22, round: 999 } as const;

export const sizes = { touch: 44, control: 52, column: 480 } as const;

/** Reanimated skips these by itself when the system asks for reduced motion. */
export const springs = {
  firm: { duration: 200, dampingRatio: 1 },
  lively: { duration: 230, dampingRatio: 0.55 },
} as const;
