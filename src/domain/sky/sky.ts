import { CONSTELLATION_IDS, type ConstellationId } from './constellations';
import { FIGURES } from './figures.generated';

export const LIGHT_PER_STAR = 100;

export interface ConstellationProgress {
  id: ConstellationId;
  starCount: number;
  litStarCount: number;
}

export interface SkyProgress {
  finishedCount: number;
  isComplete: boolean;
  /** The constellation being lit; in a complete sky, the one that the last shooting star crossed. */
  current: ConstellationProgress;
  /** The stars earned beyond the last constellation. */
  shootingStarCount: number;
  /** Light to the next star or shooting star, from 1 to `LIGHT_PER_STAR`. */
  remainingLight: number;
}

export const TOTAL_STAR_COUNT = Object.values(FIGURES).reduce(
  (count, figure) => count + figure.stars.length,
  0,
);

/** Includes shooting stars. */
export function countEarnedStars(light: number): number {
  return Math.floor(light / LIGHT_PER_STAR);
}

export function isFinished({ starCount, litStarCount }: ConstellationProgress): boolean {
  return litStarCount === starCount;
}

/** Returns all 88 constellations, in the order in which they fill. */
export function listConstellations(light: number): ConstellationProgress[] {
  let unassignedStarCount = countEarnedStars(light);
  return CONSTELLATION_IDS.map((id) => {
    const starCount = FIGURES[id].stars.length;
    const litStarCount = Math.min(starCount, unassignedStarCount);
    unassignedStarCount -= litStarCount;
    return { id, starCount, litStarCount };
  });
}

export function getConstellation(light: number, index: number): ConstellationProgress {
  const constellation = listConstellations(light)[index];
  if (!constellation) {
    throw new RangeError(`index must be 0 to ${CONSTELLATION_IDS.length - 1}, received ${index}`);
  }
  return constellation;
}

export function countFinishedConstellations(light: number): number {
  return listConstellations(light).filter(isFinished).length;
}

export function getSkyProgress(light: number): SkyProgress {
  const finishedCount = countFinishedConstellations(light);
  const isComplete = finishedCount === CONSTELLATION_IDS.length;
  const shootingStarCount = Math.max(0, countEarnedStars(light) - TOTAL_STAR_COUNT);
  const currentIndex = isComplete
    ? (finishedCount - 1 + shootingStarCount) % CONSTELLATION_IDS.length
    : finishedCount;
  return {
    finishedCount,
    isComplete,
    current: getConstellation(light, currentIndex),
    shootingStarCount,
    remainingLight: LIGHT_PER_STAR - (light % LIGHT_PER_STAR),
  };
}
