import { getTranslator } from '../../../i18n/translator';
import {
  describeComparison,
  describeFailedMonths,
  formatAmount,
  formatBarValue,
} from '../activityTexts';

const translator = getTranslator('en', { languageTags: ['en-US'], uses24HourClock: false });

it.each([
  [43, '9 min less than the week before'],
  [30, '4 min more than the week before'],
  [34, 'The same as the week before'],
  [null, null],
])('compares an average of 34 with %s as "%s"', (previousAverageMinutes, expectedText) => {
  const report = { period: { kind: 'week' }, averageMinutes: 34, previousAverageMinutes };

  expect(describeComparison(translator, report)).toBe(expectedText);
});

it.each([
  [179.75, '179.75 min'],
  [180, '180 min (3\u00a0h)'],
  [1_234.5, '1,235 min (21\u00a0h)'],
])('formats an amount of %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatAmount(translator, minutes)).toBe(expectedText);
});

it.each([
  ['week', 0, null],
  ['week', 0.25, '0.3'],
  ['week', 38.5, '39'],
  ['year', 90, '1.5h'],
  ['year', 1, '0.1h'],
])('labels a bar of a %s with %d minutes as "%s"', (kind, minutes, expectedText) => {
  expect(formatBarValue(translator, kind, minutes)).toBe(expectedText);
});

it('counts more than three failed months in place of naming them', () => {
  expect(describeFailedMonths(translator, ['2026-01', '2026-02', '2026-03', '2026-04'])).toBe(
    'Some activity from 4 months did not load.',
  );
});
