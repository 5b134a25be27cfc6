import * as fc from 'fast-check';

import { CONSTELLATION_IDS } from '../constellations';
import { FIGURES } from '../figures.generated';
import { getConstellation, getSkyProgress, listConstellations, TOTAL_STAR_COUNT } from '../sky';

const FULL_SKY_LIGHT = 76_700;

function countLitStars(light: number) {
  return listConstellations(light).reduce((count, { litStarCount }) => count + litStarCount, 0);
}

it.each([
  [0, 0, 100],
  [99, 0, 1],
  [100, 1, 100],
  [1_962, 19, 38],
])('has, at %i light, %i stars and %i light to the next', (light, starCount, remainingLight) => {
  expect([countLitStars(light), getSkyProgress(light).remainingLight]).toEqual([
    starCount,
    remainingLight,
  ]);
});

it('fills one constellation at a time', () => {
  expect(listConstellations(1_962).slice(0, 5)).toEqual([
    { id: 'Ari', starCount: 4, litStarCount: 4 },
    { id: 'Cas', starCount: 5, litStarCount: 5 },
    { id: 'Lyr', starCount: 6, litStarCount: 6 },
    { id: 'UMi', starCount: 7, litStarCount: 4 },
    { id: 'Cru', starCount: 4, litStarCount: 0 },
  ]);
});

it('moves to the next constellation with the last star of the current one', () => {
  expect(getSkyProgress(400)).toMatchObject({
    finishedCount: 1,
    current: { id: 'Cas', litStarCount: 0 },
  });
});

it('never loses a star as light grows', () => {
  fc.assert(
    fc.property(fc.nat(90_000), fc.nat(2_000), (light, gain) => {
      const later = listConstellations(light + gain);
      return listConstellations(light).every(
        ({ litStarCount }, index) => litStarCount <= later[index].litStarCount,
      );
    }),
  );
});

it('rejects an index beyond the last constellation', () => {
  expect(() => getConstellation(0, 88)).toThrow('received 88');
});

describe('after the last star', () => {
  it('is complete', () => {
    expect(getSkyProgress(FULL_SKY_LIGHT - 1).isComplete).toBe(false);
    expect(getSkyProgress(FULL_SKY_LIGHT)).toMatchObject({
      isComplete: true,
      finishedCount: 88,
      shootingStarCount: 0,
      current: { id: 'Eri' },
    });
  });

  it.each([
    [1, 'Ari'],
    [2, 'Cas'],
    [89, 'Ari'],
  ])('sends shooting star %i across %s', (shootingStarCount, id) => {
    expect(getSkyProgress(FULL_SKY_LIGHT + 100 * shootingStarCount)).toMatchObject({
      shootingStarCount,
      current: { id },
    });
  });
});

describe('the figures', () => {
  it('are 88, with 767 stars', () => {
    expect([new Set(CONSTELLATION_IDS).size, TOTAL_STAR_COUNT]).toEqual([88, 767]);
  });

  it('join every star to a line', () => {
    const idsWithLoneStar = CONSTELLATION_IDS.filter(
      (id) => new Set(FIGURES[id].lines.flat()).size !== FIGURES[id].stars.length,
    );

    expect(idsWithLoneStar).toEqual([]);
  });
});
