import { calculateDistance } from './geometry';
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

/** Either support of `upper` may match, since pose models swap left and right. */
function isSupportStationary(upper: LimbSample, bottom: LimbSample): boolean {
  const maxDistance = MAX_SUPPORT_DRIFT * (upper.height - bottom.height);
  return upper.visibleLimbs.some(
    ({ support }) => calculateDistance(support, bottom.support) < maxDistance,
  );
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

/**
 * Returns the cycle that ends at the last of `samples`, if any. Searching backward from each new
 * sample leaves no stored top to go stale when the user moves nearer to the camera or away.
 */
export function findCycle(samples: LimbSample[]): Cycle | null {
  const end = samples.at(-1);
  if (!end) return null;
  const start =
    samples.findLast((sample) => sample !== end && sample.height >= end.height) ??
    samples[0] ??
    end;
  const dip = samples.slice(samples.lastIndexOf(start));
  const bottom = dip.reduceRight((lowest, sample) =>
    sample.height < lowest.height ? sample : lowest,
  );
  if (bottom === end) return null;

  // The descent began before it passed the height of `end`, and earlier still in a slow rep.
  const earliestTopMs = start.timestampMs - (end.timestampMs - start.timestampMs);
  const topCandidates = samples.filter(
    (sample) =>
      sample.timestampMs >= earliestTopMs &&
      sample.timestampMs < bottom.timestampMs &&
      isSupportStationary(sample, bottom),
  );
  if (topCandidates.length === 0 || !isSupportStationary(end, bottom)) return null;
  const top = topCandidates.reduce((highest, sample) =>
    sample.height > highest.height ? sample : highest,
  );
  const middleHeight = (top.height + bottom.height) / 2;
  return { top, bottom, end, lowerHalfDurationMs: measureDurationBelow(dip, bottom, middleHeight) };
}
