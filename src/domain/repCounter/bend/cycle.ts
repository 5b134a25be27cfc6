import { calculateDistance, type Point } from '../geometry';
import type { LimbSample } from './limbSample';

/** A fall and rise of limb height over a stationary support. */
export interface Cycle {
  top: LimbSample;
  bottom: LimbSample;
  end: LimbSample;
  /** Time spent in the lower half of the movement. */
  lowerHalfDurationMs: number;
}

/**
 * How far a hand or foot may move, as a fraction of the change in limb height. A curl, a row, a
 * step or a jump moves it by the whole change or more.
 */
const MAX_SUPPORT_DRIFT = 0.7;

/** Either support of `sample` may match, since pose models swap left and right. */
export function hasSupportNear(sample: LimbSample, point: Point, maxDistance: number): boolean {
  return sample.visibleLimbs.some(({ support }) => calculateDistance(support, point) < maxDistance);
}

function isSupportStationary(upper: LimbSample, bottom: LimbSample): boolean {
  return hasSupportNear(upper, bottom.support, MAX_SUPPORT_DRIFT * (upper.height - bottom.height));
}

function getHighestRootY({ visibleLimbs }: LimbSample): number {
  return Math.min(...visibleLimbs.map(({ root }) => root.y));
}

/** False if the taller limb only left the floor, so that `bottom` measures the other one. */
function hasBodyDropped(top: LimbSample, bottom: LimbSample): boolean {
  const dropPixels = getHighestRootY(bottom) - getHighestRootY(top);
  return dropPixels >= (1 - MAX_SUPPORT_DRIFT) * (top.height - bottom.height);
}

/** Returns the duration of the unbroken run of samples below `height` that includes `bottom`. */
function measureDurationBelow(samples: LimbSample[], bottom: LimbSample, height: number): number {
  let startMs: number | null = null;
  for (const sample of samples) {
    if (sample.height < height) startMs ??= sample.timestampMs;
    else if (sample.timestampMs < bottom.timestampMs) startMs = null;
    else if (startMs !== null) return sample.timestampMs - startMs;
  }
  return 0;
}

/** Returns the highest sample from `earliestMs` to `bottom` that shares its support. */
function findTop(samples: LimbSample[], bottom: LimbSample, earliestMs: number): LimbSample | null {
  let top: LimbSample | null = null;
  const startIndex = samples.findLastIndex(({ timestampMs }) => timestampMs < earliestMs) + 1;
  for (const sample of samples.slice(startIndex, samples.lastIndexOf(bottom))) {
    const isHigher = sample.height > (top ?? bottom).height;
    if (isHigher && isSupportStationary(sample, bottom)) {
      top = sample;
    }
  }
  return top;
}

/**
 * Returns the cycle that `end` closes, if any. Searching backward from each new sample leaves no
 * stored top to go stale when the user moves toward the camera or away from it.
 */
export function findCycle(history: LimbSample[], end: LimbSample): Cycle | null {
  const lastHigherIndex = history.findLastIndex(({ height }) => height >= end.height);
  const dip = [...history.slice(Math.max(0, lastHigherIndex)), end];
  const bottom = dip.reduce(
    (lowest, sample) => (sample.height < lowest.height ? sample : lowest),
    end,
  );
  if (bottom === end || !isSupportStationary(end, bottom)) return null;

  // The descent began before it passed the height of `end`, and earlier still in a slow rep.
  const dipStartMs = (dip[0] ?? end).timestampMs;
  const top = findTop(history, bottom, dipStartMs - (end.timestampMs - dipStartMs));
  if (!top || !hasBodyDropped(top, bottom)) return null;

  const middleHeight = (top.height + bottom.height) / 2;
  return { top, bottom, end, lowerHalfDurationMs: measureDurationBelow(dip, bottom, middleHeight) };
}
