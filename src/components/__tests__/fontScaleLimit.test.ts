import { calculateFontScaleLimit } from '../fontScaleLimit';

it.each(['', 'Pip', 'Wolfgang Amadeus'])('lets "%s" grow to 53 points', (text) => {
  expect(28 * calculateFontScaleLimit('title', text)).toBeCloseTo(53);
});

it('limits a word of 16 letters to about 32 points', () => {
  expect(28 * calculateFontScaleLimit('title', 'Rumpelstiltskins')).toBeCloseTo(32, 0);
});

it('limits a sentence by its longest word', () => {
  expect(calculateFontScaleLimit('body', 'El almacenamiento no responde')).toBe(
    calculateFontScaleLimit('body', 'almacenamiento'),
  );
});

it('limits capitals more than lowercase letters', () => {
  expect(calculateFontScaleLimit('body', 'STARLIGHTER')).toBeLessThan(
    calculateFontScaleLimit('body', 'starlighter'),
  );
});

it('never goes below the default size', () => {
  expect(calculateFontScaleLimit('largeTitle', 'W'.repeat(16))).toBe(1);
});
