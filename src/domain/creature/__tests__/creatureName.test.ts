import * as v from 'valibot';

import { countGraphemes, creatureNameSchema, normalizeName } from '../creatureName';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

it.each([
  ['Latin with a combining accent', 'Jose\u0301'],
  ['Japanese', 'ひかり𠮷ｶﾞ'],
  ['Hangul syllables', '별빛'],
  ['Hangul jamo', '별빛'.normalize('NFD')],
  ['Arabic with vowel marks', 'نُور'],
  ['Hebrew with vowel marks', 'אוֹר'],
  ['Devanagari with a conjunct', 'ज्योति'],
  ['Tamil', 'நிலா'],
  ['Thai', 'น้ำค้าง'],
  ['joined emoji', `${FAMILY_EMOJI}🏳️‍🌈👩🏽‍🚀`],
  ['flags', '🇪🇸🇲🇽🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ['a keycap', '7️⃣'],
])('counts %s as Intl.Segmenter does', (_, text) => {
  expect(countGraphemes(text)).toBe([...new Intl.Segmenter().segment(text)].length);
});

it.each([
  ['  Pip  ', 'Pip'],
  ['Sir\n\tPip', 'Sir Pip'],
  ['\u202EPip', 'Pip'],
  ['', null],
  [' \u200B\u3164 ', null],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

it.each([
  ['one letter', 'P', true],
  ['16 letters', 'a'.repeat(16), true],
  ['16 joined emoji', FAMILY_EMOJI.repeat(16), true],
  ['17 letters', 'a'.repeat(17), false],
  ['no letter', '', false],
  ['a letter with 300 marks', `a${'\u0301'.repeat(300)}`, false],
])('validates a name of %s', (_, name, isValid) => {
  expect(v.is(creatureNameSchema, name)).toBe(isValid);
});
