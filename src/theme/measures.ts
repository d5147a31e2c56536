export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export type Space = keyof typeof space;

export const radius = { tag: 8, photo: 12, card: 16, tile: 20, sheet: 24, round: 999 } as const;

/** Heights are minimums, so that large system text can grow them. */
export const size = {
  inlineIcon: 14,
  smallIcon: 16,
  icon: 20,
  tabIcon: 24,
  chip: 36,
  disc: 40,
  touch: 44,
  button: 52,
  field: 56,
  header: 56,
  tabBar: 62,
  logo: 60,
  dialog: 340,
} as const;
