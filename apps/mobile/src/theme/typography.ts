import type { TextStyle } from 'react-native';

/** Android cannot select a weight within a custom family, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

const { regular, medium, semibold, bold } = fontFamilies;

export const textVariants = {
  numeral: { fontFamily: bold, fontSize: 54, lineHeight: 68, letterSpacing: -1 },
  display: { fontFamily: bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: semibold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: semibold, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 24 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  rowLabel: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 18 },
  section: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The most that text grows in a bar that does not scroll, or in a control of fixed width. */
export const COMPACT_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof textVariants;
