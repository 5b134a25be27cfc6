import { getMaxFontScale, textStyles, type TextVariant } from '../theme/typography';

/** The narrowest column of running text, in points: a notice in a card on a 375-point screen. */
const COLUMN_WIDTH = 287;

/** Inter's mean glyph widths, in ems. */
const GLYPH_WIDTH = 0.54;
const WIDE_GLYPH_WIDTH = 0.7;
const WIDE_GLYPHS = /[A-Zmw]/g;

/** Returns the width of `word` in ems. */
function estimateWordWidth(word: string): number {
  const wideCount = word.match(WIDE_GLYPHS)?.length ?? 0;
  return wideCount * WIDE_GLYPH_WIDTH + (word.length - wideCount) * GLYPH_WIDTH;
}

/** Returns the variant's Dynamic Type limit, lowered until each word of `text` fits on one line. */
export function calculateFontScaleLimit(variant: TextVariant, text: string): number {
  const maxWordWidth = Math.max(...text.split(/[ \n]/).map(estimateWordWidth));
  const fittingScale = COLUMN_WIDTH / (maxWordWidth * textStyles[variant].fontSize);
  // React Native ignores a `maxFontSizeMultiplier` below 1.
  return Math.max(1, Math.min(getMaxFontScale(variant), fittingScale));
}
