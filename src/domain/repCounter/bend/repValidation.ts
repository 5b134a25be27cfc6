import { SIDES } from '../body';
import { calculateDistance } from '../geometry';
import { hasSupportNear, type Cycle } from './cycle';
import { estimateScale, type LimbSample } from './limbSample';
import { calculateSpanAngle, estimateView, estimateViewDegrees, type LimbModel } from './repGrade';

/**
 * `unclear` is a dip that may be a shallow rep whose bend or depth the view hides. `pulse` is one
 * between two positions that are both too low to be a top.
 */
export type DescentKind = 'bend' | 'unclear' | 'pulse' | 'other';

/** Fraction of the way back to the user's top at which a rep counts without delay. */
const MIN_RETURN_FRACTION = 0.65;

/** A 0.7 s rep spends twice this in its lower half; an outlier at 8 fps, 125 ms. */
const MIN_LOWER_HALF_DURATION_MS = 150;

/** Leaves 10° for jitter below a tired top of 130°, and excludes pulsing at the bottom. */
const MIN_TOP_DEGREES = 120;

/** In limb lengths. A limb that carries the body is taller; a forearm plank measures 0.5. */
const MIN_TOP_HEIGHT = 0.6;

/** Fraction of the top height that a bend must take off. A dip from 160° to 130° takes about 0.07. */
const MIN_HEIGHT_LOSS = 0.065;

/** Head-on, perspective hides part of that loss. A smaller dip is not examined at all. */
const MIN_DIP_HEIGHT_LOSS = 0.04;

/** Between a dip of 10°, which is no rep, and a tired rep from 130° to 100°. */
const MIN_SPAN_BEND_DEGREES = 20;

/** A descent is a bend if the angle in the image falls by this much. */
const MIN_BEND_DEGREES = 25;

/** So is one that shortens the limb by this fraction. Walking and jumping take up to 0.2. */
const MIN_SPAN_LOSS = 0.25;

/** Over planted supports, the image has to show only this fraction of the bend, as at 78° of flare. */
const MIN_VISIBLE_BEND_FRACTION = 0.2;
const MIN_VISIBLE_BEND_DEGREES = 6;

/** Head-on, no bend may be visible. A tired rep from 130° to 100° shortens the limb by 0.15. */
const MIN_HEAD_ON_SPAN_LOSS = 0.13;

/** How far a planted hand or foot may move, as a fraction of the change in limb height. */
const MAX_PLANTED_DRIFT = 0.3;

/** In spans. A limb that leans further has rocked back, which also lowers the body. */
const MIN_PLANTED_HEIGHT = 0.9;

/** As a fraction of the change in limb height. Shoulders that sag leave the elbows still. */
const MIN_HINGE_TRAVEL = 0.05;

/** From this estimated view on, perspective can hide the loss of height of a shallow rep. */
const MIN_OBLIQUE_VIEW_DEGREES = 30;

function calculateSpanBend(upper: LimbSample, bottom: LimbSample, limbLength: number): number {
  return calculateSpanAngle(upper, limbLength) - calculateSpanAngle(bottom, limbLength);
}

function isRepSpan(upper: LimbSample, bottom: LimbSample, limbLength: number): boolean {
  return (
    calculateSpanAngle(upper, limbLength) >= MIN_TOP_DEGREES &&
    calculateSpanBend(upper, bottom, limbLength) >= MIN_SPAN_BEND_DEGREES
  );
}

/** The angle has to fall and rise again, which jitter seldom imitates. */
function isBendVisible({ top, bottom, end }: Cycle, limbLength: number): boolean {
  return [top, end].every(
    (upper) =>
      upper.meanAngleDegrees - bottom.meanAngleDegrees >=
      Math.max(
        MIN_VISIBLE_BEND_DEGREES,
        MIN_VISIBLE_BEND_FRACTION * calculateSpanBend(upper, bottom, limbLength),
      ),
  );
}

function hasHingeMoved({ top, bottom }: Cycle): boolean {
  const minDistance = MIN_HINGE_TRAVEL * (top.height - bottom.height);
  return bottom.visibleLimbs.some(({ hinge }) =>
    top.visibleLimbs.every((limb) => calculateDistance(limb.hinge, hinge) >= minDistance),
  );
}

/**
 * True if elbows that turn straight out can explain a dip that shows no bend. A diagonal view shows
 * the bend of the nearer arm, so one that shortens there alone is a shift of weight.
 */
function canFlareHideBend(cycle: Cycle, limbLength: number, model: LimbModel): boolean {
  const { bottom } = cycle;
  const isPlausibleView =
    bottom.visibleLimbs.length === SIDES.length ||
    estimateView(bottom, limbLength, model) === 'side';
  return model.canBendSideways && isPlausibleView && hasHingeMoved(cycle);
}

/** True if the body went straight down over supports that did not move. */
function isPlanted({ top, bottom, end }: Cycle): boolean {
  if (bottom.height < MIN_PLANTED_HEIGHT * bottom.span) return false;
  const maxDrift = MAX_PLANTED_DRIFT * (top.height - bottom.height);
  return bottom.visibleLimbs.every(
    ({ support }) =>
      hasSupportNear(top, support, maxDrift) && hasSupportNear(end, support, maxDrift),
  );
}

function hasTop({ top, end }: Cycle): boolean {
  // Either end will do, so that an outlier of the elbow or knee at `top` loses no rep.
  const hasStraightened = Math.max(top.angleDegrees, end.angleDegrees) >= MIN_TOP_DEGREES;
  return hasStraightened && top.height >= MIN_TOP_HEIGHT * top.length;
}

function isPulse(cycle: Cycle, limbLength: number): boolean {
  const { top, bottom, end } = cycle;
  const lowerEnd = top.span < end.span ? top : end;
  return (
    isPlanted(cycle) && calculateSpanBend(lowerEnd, bottom, limbLength) >= MIN_SPAN_BEND_DEGREES
  );
}

/** `limbLength` is in pixels. */
export function classifyDescent(cycle: Cycle, limbLength: number, model: LimbModel): DescentKind {
  const { top, bottom } = cycle;
  if (1 - bottom.height / top.height < MIN_DIP_HEIGHT_LOSS) return 'other';
  if (cycle.lowerHalfDurationMs < MIN_LOWER_HALF_DURATION_MS) return 'other';
  if (!hasTop(cycle)) return isPulse(cycle, limbLength) ? 'pulse' : 'other';

  const isPlantedDip = isRepSpan(top, bottom, limbLength) && isPlanted(cycle);
  const isHeadOnDip = isPlantedDip && estimateView(top, limbLength, model) === 'front';
  const scale = estimateScale(top, bottom);
  const hasSunk = 1 - bottom.height / (scale * top.height) >= MIN_HEIGHT_LOSS;
  const spanLoss = 1 - bottom.span / (scale * top.span);
  const hasBent =
    top.meanAngleDegrees - bottom.meanAngleDegrees >= MIN_BEND_DEGREES ||
    spanLoss >= (isHeadOnDip ? MIN_HEAD_ON_SPAN_LOSS : MIN_SPAN_LOSS) ||
    (isPlantedDip && isBendVisible(cycle, limbLength)) ||
    (isPlantedDip && !isHeadOnDip && canFlareHideBend(cycle, limbLength, model));
  if (hasSunk && hasBent) return 'bend';
  const isOblique = estimateViewDegrees(top, limbLength, model) >= MIN_OBLIQUE_VIEW_DEGREES;
  return isHeadOnDip || (isPlantedDip && hasBent && isOblique) ? 'unclear' : 'other';
}

/** `topHeight` is the user's recent top, in pixels. */
export function hasReturnedToTop({ bottom, end }: Cycle, topHeight: number): boolean {
  return end.height - bottom.height >= MIN_RETURN_FRACTION * (topHeight - bottom.height);
}

/** True if the rise is that of a rep, however far it stays below the user's earlier top. */
export function hasReachedTiredTop({ bottom, end }: Cycle, limbLength: number): boolean {
  return isRepSpan(end, bottom, limbLength);
}
