import type { Cycle } from './cycle';
import { calculateDistance } from '../geometry';

/** Fraction of the way back to the top. Tired arms that stop at 140° pass it; halfway does not. */
const MIN_RETURN_FRACTION = 0.65;

/** A 0.7 s rep spends twice this in its lower half; an outlier at 8 fps, 125 ms. */
const MIN_LOWER_HALF_DURATION_MS = 150;

/** Leaves 20° for jitter below a tired top of 140°, and excludes pulsing at the bottom. */
const MIN_TOP_DEGREES = 120;

/** In limb lengths. A limb that carries the body is taller; a forearm plank measures 0.5. */
const MIN_TOP_HEIGHT = 0.6;

/** Midway between a dip of 10°, which is no rep, and one of 40°, which is a partial rep. */
const MIN_BEND_DEGREES = 25;

/** Fraction of the top height that a bend must take off. A dip from 170° to 130° takes 0.09. */
const MIN_HEIGHT_LOSS = 0.06;

/**
 * A limb that shortens by this fraction has bent, even if the view hides the angle. Walking and
 * jumping shorten a leg by up to 0.2.
 */
const MIN_SPAN_LOSS = 0.25;

/**
 * Returns the body's size at the bottom relative to the top: below 1 if it moved away from the
 * camera. Foreshortening only shrinks a rigid part, so the part that shrank least is the estimate.
 */
function estimateScale({ top, bottom }: Cycle): number {
  const lowerSegmentScale =
    calculateDistance(bottom.hinge, bottom.support) / calculateDistance(top.hinge, top.support);
  const torsoScale = top.torsoSize > 0 ? bottom.torsoSize / top.torsoSize : 0;
  return Math.min(1, Math.max(lowerSegmentScale, torsoScale));
}

function hasLimbBent(cycle: Cycle): boolean {
  const { top, bottom } = cycle;
  const scale = estimateScale(cycle);
  const bottomSpan = calculateDistance(bottom.root, bottom.support);
  const spanLoss = 1 - bottomSpan / (scale * calculateDistance(top.root, top.support));
  const heightLoss = 1 - bottom.height / (scale * top.height);
  const bendDegrees = top.meanAngleDegrees - bottom.meanAngleDegrees;
  return (
    heightLoss >= MIN_HEIGHT_LOSS && (bendDegrees >= MIN_BEND_DEGREES || spanLoss >= MIN_SPAN_LOSS)
  );
}

/** `topHeight` is the user's recent top, in pixels. */
export function isCompletedRep(cycle: Cycle, topHeight: number): boolean {
  const { top, bottom, end, lowerHalfDurationMs } = cycle;
  const hasStartedAtTop = top.height >= MIN_TOP_HEIGHT * top.length;
  // Either end will do, so that an outlier of the elbow or knee at `top` loses no rep.
  const hasStraightened = Math.max(top.angleDegrees, end.angleDegrees) >= MIN_TOP_DEGREES;
  const hasReturnedToTop =
    end.height - bottom.height >= MIN_RETURN_FRACTION * (topHeight - bottom.height);
  return (
    hasStartedAtTop &&
    hasStraightened &&
    hasReturnedToTop &&
    lowerHalfDurationMs >= MIN_LOWER_HALF_DURATION_MS &&
    hasLimbBent(cycle)
  );
}
