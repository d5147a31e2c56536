/** Pairs meant for small text keep a contrast of 4.5. `brand` is for bands, icons and large text. */
export const palette = {
  brand: '#FF4700',
  button: '#DA3D00',
  brandText: '#CC3900',
  brandTint: '#FFF0EB',
  brandWash: '#FFF6F2',
  brandEdge: '#FFD9CC',
  ink: '#1A1A1A',
  muted: '#6B6B6B',
  white: '#FFFFFF',
  page: '#FAFAFA',
  well: '#F8FAFC',
  chip: '#F3F4F6',
  track: '#F1F5F9',
  line: '#E5E7EB',
  handle: '#D1D5DB',
  fieldEdge: '#8A8A8A',
  skeleton: '#E2E8F0',
  green: '#2E7D32',
  greenDeep: '#1B5E20',
  greenTint: '#DCFCE7',
  red: '#B91C1C',
  redFill: '#DC2626',
  redTint: '#FEF2F2',
  amber: '#92400E',
  amberTint: '#FEF3C7',
  driver: '#FDE047',
  star: '#FBBF24',
  cream: '#FFFDD0',
  hairline: 'rgba(0, 0, 0, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  sheen: 'rgba(255, 255, 255, 0.4)',
  clear: 'transparent',
} as const;

export type PaletteColor = keyof typeof palette;

/** Brand: act or under way. Green: open or paid. Amber: cash or a note. Red: refused. */
export const tones = {
  brand: {
    text: 'brandText',
    tint: palette.brandTint,
    wash: palette.brandWash,
    edge: palette.brandEdge,
  },
  green: { text: 'green', tint: palette.greenTint, wash: '#F0FDF4', edge: '#BBF7D0' },
  amber: { text: 'amber', tint: palette.amberTint, wash: '#FFFBEB', edge: '#FDE68A' },
  red: { text: 'red', tint: palette.redTint, wash: palette.redTint, edge: '#FECACA' },
  neutral: { text: 'muted', tint: palette.chip, wash: palette.chip, edge: palette.line },
} as const;

export type Tone = keyof typeof tones;

export const pastels = {
  restaurant: '#FFF3E0',
  grocery: '#E8F5E9',
  pharmacy: '#E3F2FD',
  other: '#F3E5F5',
} as const;

export const gradients = {
  signIn: ['#FFF8F0', palette.cream, '#FFF5E6'],
  wordmark: [palette.brand, '#FF8A65'],
};
