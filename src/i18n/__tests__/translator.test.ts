import { formatCountdown } from '../formatters';
import { createCatalog, getTranslator } from '../translator';

function getSystemTranslator(languageTag, uses24HourClock = false) {
  return getTranslator('system', { languageTags: [languageTag], uses24HourClock });
}

it.each([
  ['en-US', 10, '10'],
  ['en-US', 1_284.5, '1,284.5'],
  ['es-ES', 7.75, '7,75'],
  ['es-MX', 7.75, '7.75'],
])('formats a number in %s: %d is "%s"', (languageTag, value, expected) => {
  expect(getSystemTranslator(languageTag).formatNumber(value)).toBe(expected);
});

it.each([
  [0, '0 pasos'],
  [1, '1 paso'],
  [12_000, '12.000 pasos'],
])('selects the plural for count %i', (count, expected) => {
  expect(getSystemTranslator('es-ES').getText('home.steps.count', { count })).toBe(expected);
});

it.each(['%{minutes}', '%{formName}', '{{name}}', '$&', "$'", '_#$#_'])(
  'inserts the value %s as text',
  (name) => {
    const { getText } = getSystemTranslator('en-US');

    expect(getText('celebration.becomes', { name, formName: 'Nova' })).toBe(`${name} is now Nova`);
  },
);

it("follows the phone's 24-hour clock setting", () => {
  expect(getSystemTranslator('en-US', true).formatTime(new Date('2027-01-09T21:56:00Z'))).toBe(
    '21:56',
  );
});

it('falls back to English for a key that Spanish lacks', () => {
  const catalog = createCatalog({ en: { greeting: 'Hello' }, es: {} });

  expect(catalog.translate('greeting', { locale: 'es' })).toBe('Hello');
});

it('never falls back to Spanish for a key that English lacks', () => {
  const catalog = createCatalog({ en: {}, es: { greeting: 'Hola' } });

  expect(catalog.translate('greeting', { locale: 'en' })).not.toContain('Hola');
});

it.each([
  [-1_000, '0:00'],
  [37_200, '0:38'],
  [702_000, '11:42'],
  [3_605_000, '1:00:05'],
])('formats a countdown of %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
