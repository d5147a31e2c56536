/** A weight is chosen by file: `fontWeight` would make Android fall back to the system face. */
export const fonts = {
  regular: 'NotoSansMono-Regular',
  medium: 'NotoSansMono-Medium',
  bold: 'NotoSansMono-Bold',
} as const;

export const lettering = {
  tag: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  title: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  amount: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  hero: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
} as const;

/** The limit of the system font scale. Larger variants grow less, so the size order is kept. */
export const maxFontScales: Record<keyof typeof lettering, number> = {
  tag: 1.5,
  caption: 1.6,
  body: 1.6,
  title: 1.5,
  heading: 1.3,
  amount: 1.25,
  display: 1.15,
  hero: 1.1,
};

/** The limit for text that shares its row with other controls. */
export const NARROW_MAX_FONT_SCALE = 1.2;
