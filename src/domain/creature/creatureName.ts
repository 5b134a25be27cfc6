import * as v from 'valibot';

/** In grapheme clusters, which are the characters that a user perceives. */
export const MAX_NAME_LENGTH = 16;

/** Fits 16 of the longest emoji, and bounds a cluster with any number of combining marks. */
const MAX_NAME_CODE_UNITS = 256;

/**
 * Hermes has no `Intl.Segmenter`, so this follows Unicode's UAX #29: a flag, or one code point with
 * the Indic conjuncts, joined emoji, marks, modifiers, tags and Hangul jamo that extend it.
 */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D]\u200D?\p{L}|\u200D\p{Extended_Pictographic}|\p{Grapheme_Extend}|\p{Mc}|\p{Emoji_Modifier}|\u200D|[\u0E33\u0EB3\u1160-\u11FF])*/gu;

/** Whitespace, control characters, and the bidirectional controls that reorder adjacent text. */
const SEPARATOR_PATTERN = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{M}\p{Default_Ignorable_Code_Point}]/u;

export function countGraphemes(text: string): number {
  return text.match(GRAPHEME_PATTERN)?.length ?? 0;
}

/** Returns `text` as one trimmed line, or null when it has no visible character. */
export function normalizeName(text: string): string | null {
  const name = text.replace(SEPARATOR_PATTERN, ' ').trim();
  return VISIBLE_CHARACTER_PATTERN.test(name) ? name : null;
}

export const creatureNameSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_NAME_CODE_UNITS),
  v.check((name) => normalizeName(name) === name, 'name must be one trimmed, visible line'),
  v.check(
    (name) => countGraphemes(name) <= MAX_NAME_LENGTH,
    `name must have at most ${MAX_NAME_LENGTH} grapheme clusters`,
  ),
);
