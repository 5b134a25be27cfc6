/** Lets the screen's own transition finish. */
const START_DELAY_MS = 450;
const MAX_STEP_MS = 520;
/** Many stars share this time, so that a large figure takes no longer than a small one. */
const MAX_DRAWING_MS = 1_900;
const FINALE_DELAY_MS = 350;

export const FLARE_DURATION_MS = 1_300;
export const FINALE_DURATION_MS = 1_800;

/** When each part of a lighting animation happens, in milliseconds from its start. */
export interface LightingTimeline {
  /** The time that a line takes to reach its star. */
  stepMs: number;
  /** When the star at `starIndex` lights; negative for a star that was already lit. */
  getIgnitionMs(starIndex: number): number;
  /** When a finished figure glows as a whole. */
  finaleMs: number;
  durationMs: number;
}

/** The stars from `firstNewIndex` up to `litStarCount` light one after another. */
export function createLightingTimeline(
  firstNewIndex: number,
  litStarCount: number,
): LightingTimeline {
  const newStarCount = litStarCount - firstNewIndex;
  const stepMs = Math.min(MAX_STEP_MS, MAX_DRAWING_MS / newStarCount);
  const finaleMs = START_DELAY_MS + newStarCount * stepMs + FINALE_DELAY_MS;
  return {
    stepMs,
    getIgnitionMs: (starIndex) =>
      starIndex < firstNewIndex
        ? -FLARE_DURATION_MS
        : START_DELAY_MS + (starIndex - firstNewIndex + 1) * stepMs,
    finaleMs,
    durationMs: newStarCount > 0 ? finaleMs + FINALE_DURATION_MS : 0,
  };
}

/** Returns how much of an interval has passed at `elapsedMs`, from 0 to 1. */
export function getIntervalFraction(
  elapsedMs: number,
  startMs: number,
  durationMs: number,
): number {
  'worklet';
  return Math.min(1, Math.max(0, (elapsedMs - startMs) / durationMs));
}
