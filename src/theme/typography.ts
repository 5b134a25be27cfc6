import type { TextStyle } from 'react-native';

/** PostScript names of the files in assets/fonts. */
export const fontNames = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  displayRegular: 'InterDisplay-Regular',
  displayBold: 'InterDisplay-Bold',
} as const;

const BODY = { fontSize: 17, lineHeight: 22, letterSpacing: -0.41 };
const SUBHEAD = { fontSize: 15, lineHeight: 20, letterSpacing: -0.24 };
const FOOTNOTE = { fontSize: 13, lineHeight: 18, letterSpacing: -0.08 };

export const textStyles = {
  repCount: {
    fontFamily: fontNames.displayBold,
    fontSize: 148,
    lineHeight: 160,
    letterSpacing: -4,
  },
  timer: { fontFamily: fontNames.displayRegular, fontSize: 48, lineHeight: 56 },
  largeTitle: { fontFamily: fontNames.displayBold, fontSize: 34, lineHeight: 41 },
  title: { fontFamily: fontNames.displayBold, fontSize: 28, lineHeight: 34 },
  smallTitle: { fontFamily: fontNames.displayBold, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: fontNames.semibold, ...BODY },
  body: { fontFamily: fontNames.regular, ...BODY },
  subheadStrong: { fontFamily: fontNames.semibold, ...SUBHEAD },
  subhead: { fontFamily: fontNames.regular, ...SUBHEAD },
  footnoteStrong: { fontFamily: fontNames.semibold, ...FOOTNOTE },
  footnote: { fontFamily: fontNames.regular, ...FOOTNOTE },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Size in points of iOS's body style at the largest accessibility setting. */
const MAX_SCALED_FONT_SIZE = 53;

/** Dynamic Type enlarges small text more than large text, as the system's own styles do. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize);
}

/** The Dynamic Type limit for bars, banners and the camera view, which must fit unscrolled. */
export const BAR_MAX_FONT_SCALE = 1.35;
