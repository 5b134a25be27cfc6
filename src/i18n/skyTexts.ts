import { isFinished, type ConstellationProgress, type SkyProgress } from '../domain/sky/sky';
import type { Translator } from './translator';

/** For example "5 of 7 stars", or "7 stars" once all are lit. */
export function describeStarCount(
  { getText }: Translator,
  constellation: ConstellationProgress,
): string {
  const { starCount, litStarCount: litCount } = constellation;
  return getText(isFinished(constellation) ? 'sky.starCount' : 'sky.starProgress', {
    starCount,
    litCount,
  });
}

/** For example "Ursa Minor · 5 of 7 stars". */
export function describeConstellation(
  translator: Translator,
  constellation: ConstellationProgress,
): string {
  const name = translator.getText(`constellations.${constellation.id}.name`);
  return `${name} · ${describeStarCount(translator, constellation)}`;
}

/** For example "Pip lit a new star". */
export function describeNewStars(
  { getText }: Translator,
  sky: SkyProgress,
  name: string,
  count: number,
): string {
  const key = sky.shootingStarCount >= count ? 'shootingStars' : 'newStars';
  return getText(`celebration.${key}`, { name, count });
}
