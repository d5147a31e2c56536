export const motion = {
  quickMs: 200,
  calmMs: 300,
  sweepMs: 1500,
  /** How long a removed row keeps its position in a list. */
  removalMs: 1500,
  toastMs: 2500,
  pressScale: 0.95,
  spring: { damping: 15, stiffness: 100, mass: 1 },
} as const;
