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
  /** True for elbows, which can turn straight out and so hide their whole bend from the side. */
  canBendSideways: boolean;
  /** A rep that loses this fraction of the top height is full, whatever angle the image shows. */
  fullRepHeightLoss: number;
}

/** The lowest point of a rep, with what its set has shown of the limb. */
interface RepBottom {
  sample: LimbSample;
  /** In pixels. */
  limbLength: number;
  /** The smallest angle that the image has shown at the bottom of the set's reps. */
  minImageDegrees: number;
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

/** A rep that looks this bent shows that the view can confirm this user's depth. */
const MAX_FOLDED_DEGREES = 70;

/**
 * Returns the angle at which two equal segments of `limbLength` in total have the span of `sample`.
 * The span is nearly vertical, so no view foreshortens it.
 */
export function calculateSpanAngle(sample: LimbSample, limbLength: number): number {
  return 2 * Math.asin(Math.min(1, sample.span / limbLength)) * DEGREES_PER_RADIAN;
}

/** The shoulders overlap from the side, and show their full width from the front. */
export function estimateViewDegrees(sample: LimbSample, limbLength: number, model: LimbModel) {
  const viewSine = Math.min(1, sample.shoulderWidth / (model.shoulderWidth * limbLength));
  return Math.asin(viewSine) * DEGREES_PER_RADIAN;
}

export function estimateView(sample: LimbSample, limbLength: number, model: LimbModel) {
  const viewDegrees = estimateViewDegrees(sample, limbLength, model);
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
 * The span can overstate the depth, so a bend that a side view shows is the better measure. A flared
 * elbow can show too little of its bend, so the span decides until a rep of the set has looked folded.
 */
function isImageAnglePreferred(bottom: RepBottom, model: LimbModel): boolean {
  const { sample, limbLength, minImageDegrees } = bottom;
  return (
    (!model.canBendSideways || minImageDegrees <= MAX_FOLDED_DEGREES) &&
    estimateView(sample, limbLength, model) === 'side' &&
    sample.visibleLimbs.some(({ angleDegrees }) => angleDegrees <= MAX_VISIBLE_BEND_DEGREES)
  );
}

/**
 * Returns the true angle of the limb. A limb that bends toward the camera looks straighter than it
 * is, so the span corrects the angle in the image: by the common flare only, if that is preferred.
 */
function correctAngle(bottom: RepBottom, model: LimbModel): number {
  const imageDegrees = bottom.sample.meanAngleDegrees;
  const spanDegrees = calculateSpanAngle(bottom.sample, bottom.limbLength);
  const minDegrees = isImageAnglePreferred(bottom, model)
    ? undoFlare(imageDegrees, model.flareDegrees)
    : 0;
  return Math.min(imageDegrees, Math.max(spanDegrees, minDegrees));
}

/** Grades a rep by its corrected bottom angle, where 180° is a straight limb. */
export function classifyRep(bottomDegrees: number): RepGrade {
  return bottomDegrees > TARGET_BOTTOM_DEGREES + FULL_REP_TOLERANCE_DEGREES ? 'partial' : 'full';
}

export function gradeBottom(bottom: RepBottom, model: LimbModel): RepResult {
  const bottomDegrees = correctAngle(bottom, model);
  const completedRep = classifyRep(bottomDegrees);
  const isUncertain =
    completedRep === 'partial' &&
    bottomDegrees < MAX_UNCERTAIN_DEGREES &&
    estimateView(bottom.sample, bottom.limbLength, model) === 'front';
  return isUncertain ? { completedRep, repProblem: 'depthHidden' } : { completedRep };
}
