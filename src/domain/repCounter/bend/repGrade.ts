import type { RepGrade } from '../../records';
import { DEGREES_PER_RADIAN } from '../geometry';
import type { RepResult } from '../movement';
import type { LimbSample } from './limbSample';

/** The proportions that grade a bend of the arms, or of the legs. */
export interface LimbModel {
  /** The distance between the shoulders, in limb lengths. */
  shoulderWidth: number;
  /** How far the elbows or knees commonly turn out of the sagittal plane. */
  flareDegrees: number;
  /** A rep that loses this fraction of the top height is full, whatever angle the image shows. */
  fullRepHeightLoss: number;
}

const TARGET_BOTTOM_DEGREES = 90;
const FULL_REP_TOLERANCE_DEGREES = 20;

/** From the front, perspective can make a full rep measure up to this angle. */
const MAX_UNCERTAIN_DEGREES = 120;

/** Bounds of the angle between the camera's direction and the side view. */
const MAX_SIDE_VIEW_DEGREES = 12;
const MIN_FRONT_VIEW_DEGREES = 45;

/** If no limb looks more bent than this, the bend may point straight at the camera. */
const MAX_VISIBLE_BEND_DEGREES = 125;

/**
 * Returns the angle at which two equal segments of `limbLength` in total have the span of `sample`.
 * The span is nearly vertical, so no view foreshortens it.
 */
export function calculateSpanAngle(sample: LimbSample, limbLength: number): number {
  return 2 * Math.asin(Math.min(1, sample.span / limbLength)) * DEGREES_PER_RADIAN;
}

/** The shoulders overlap from the side, and show their full width from the front. */
export function estimateView(sample: LimbSample, limbLength: number, model: LimbModel) {
  const viewSine = Math.min(1, sample.shoulderWidth / (model.shoulderWidth * limbLength));
  const viewDegrees = Math.asin(viewSine) * DEGREES_PER_RADIAN;
  if (viewDegrees <= MAX_SIDE_VIEW_DEGREES) return 'side';
  return viewDegrees >= MIN_FRONT_VIEW_DEGREES ? 'front' : 'diagonal';
}

/** Returns the true angle of a limb that shows `imageDegrees` while turned by `flareDegrees`. */
function undoFlare(imageDegrees: number, flareDegrees: number): number {
  const halfAngleTangent = Math.tan(imageDegrees / 2 / DEGREES_PER_RADIAN);
  const flareCosine = Math.cos(flareDegrees / DEGREES_PER_RADIAN);
  return 2 * Math.atan(halfAngleTangent * flareCosine) * DEGREES_PER_RADIAN;
}

/**
 * Returns the true angle of the limb. A limb that bends toward the camera looks straighter than it
 * is, so the span corrects the angle in the image. On recordings the span overstates the depth, so a
 * side view that shows the bend is corrected only for the common flare.
 */
function correctAngle(sample: LimbSample, limbLength: number, model: LimbModel): number {
  const { visibleLimbs, meanAngleDegrees } = sample;
  const isSeenClearly =
    estimateView(sample, limbLength, model) === 'side' &&
    visibleLimbs.some(({ angleDegrees }) => angleDegrees <= MAX_VISIBLE_BEND_DEGREES);
  const minDegrees = isSeenClearly ? undoFlare(meanAngleDegrees, model.flareDegrees) : 0;
  return Math.min(meanAngleDegrees, Math.max(calculateSpanAngle(sample, limbLength), minDegrees));
}

/** Grades a rep by its corrected bottom angle, where 180° is a straight limb. */
export function classifyRep(bottomDegrees: number): RepGrade {
  return bottomDegrees > TARGET_BOTTOM_DEGREES + FULL_REP_TOLERANCE_DEGREES ? 'partial' : 'full';
}

/** Grades the rep whose lowest sample is `bottom`. `limbLength` is in pixels. */
export function gradeBottom(bottom: LimbSample, limbLength: number, model: LimbModel): RepResult {
  const bottomDegrees = correctAngle(bottom, limbLength, model);
  const completedRep = classifyRep(bottomDegrees);
  const isUncertain =
    completedRep === 'partial' &&
    bottomDegrees < MAX_UNCERTAIN_DEGREES &&
    estimateView(bottom, limbLength, model) === 'front';
  return isUncertain ? { completedRep, repProblem: 'depthHidden' } : { completedRep };
}
