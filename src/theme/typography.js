// Each name is the font's file name (Android) and its PostScript name (iOS).
// No style sets fontWeight: Android would then fall back to the system font.
export const fonts = {
  regular: 'Poppins-Regular',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
  mono: 'JetBrainsMono-Regular',
};

export const MAX_FONT_SCALE = 2;
/** For text in a box that cannot grow, such as a tab label or a calendar day. */
export const MAX_FIXED_FONT_SCALE = 1.25;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 25 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  // The font file has no ligatures, which would draw "!=" in a secret as one glyph.
  mono: {
    fontFamily: fonts.mono,
    fontSize: 13,
    lineHeight: 20,
  },
};
