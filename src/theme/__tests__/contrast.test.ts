import { processColor } from 'react-native';

import {
  darkPalette,
  elevatedPalette,
  fixedColors,
  gradients,
  hillColors,
  lightPalette,
  nightPalette,
} from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Composites `colors`, bottom first, and returns the red, green and blue channels from 0 to 1. */
function compositeColors(colors) {
  return colors.map(processColor).reduce(
    (channels, argb) => {
      const [alpha, ...layer] = [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255);
      return channels.map((channel, index) => channel * (1 - alpha) + layer[index] * alpha);
    },
    [0, 0, 0],
  );
}

function calculateLuminance(colors) {
  const [red, green, blue] = compositeColors(colors).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function calculateContrast(textColor, surfaceColors) {
  const ratio =
    (calculateLuminance([...surfaceColors, textColor]) + 0.05) /
    (calculateLuminance(surfaceColors) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function listPairs(firstValues, secondValues) {
  return firstValues.flatMap((first) => secondValues.map((second) => [first, second]));
}

const TEXT_TOKENS = ['text', 'secondaryText', 'tint', 'highlight', 'steps', 'danger'];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
  ['elevated', elevatedPalette],
])('the %s palette', (_, palette) => {
  it.each([
    ...listPairs(TEXT_TOKENS, ['background', 'card']),
    ...listPairs(['text', 'secondaryText'], ['fill', 'highlightFill', 'dangerFill']),
    ['steps', 'stepsFill'],
    ['segmentThumbText', 'segmentThumb'],
    ['highlight', 'highlightFill'],
  ])('has readable %s on %s', (textToken, surfaceToken) => {
    expect(calculateContrast(palette[textToken], [palette[surfaceToken]])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

it.each(listPairs(TEXT_TOKENS, gradients.night.colors))(
  'has readable night %s on a card over %s',
  (textToken, skyColor) => {
    expect(
      calculateContrast(nightPalette[textToken], [skyColor, nightPalette.card]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it.each([
  ...listPairs([fixedColors.onAmber], [...gradients.primaryButton.colors, fixedColors.amber]),
  ...listPairs(
    [nightPalette.text],
    [...gradients.workoutCard.colors, ...gradients.resetCard.colors, ...gradients.dawn.colors],
  ),
  ...listPairs(
    [nightPalette.secondaryText],
    [...gradients.nightCard.colors, hillColors.nearMiddle],
  ),
  [fixedColors.ink, fixedColors.white],
])('has readable %s on %s', (textColor, surfaceColor) => {
  expect(calculateContrast(textColor, [surfaceColor])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
