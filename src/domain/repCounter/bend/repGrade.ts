import type { RepGrade } from '../../records';
import type { LimbSample } from './limbSample';

const STRAIGHT_DEGREES = 180;
const TARGET_BOTTOM_DEGREES = 90;
const FULL_REP_TOLERANCE_DEGREES = 20;

/**
 * Returns the bottom angle in degrees. A limb that bends toward the camera looks straighter than it
 * is, so the angle in the image is capped by the angle that the loss of height implies.
 */
export function correctBottomAngle(
  heightLossAtTarget: number,
  bottom: LimbSample,
  topHeight: number,
): number {
  const progressToTarget = (1 - bottom.height / topHeight) / heightLossAtTarget;
  const impliedDegrees =
    STRAIGHT_DEGREES - progressToTarget * (STRAIGHT_DEGREES - TARGET_BOTTOM_DEGREES);
  return Math.min(bottom.meanAngleDegrees, impliedDegrees);
}

/** Grades a rep by its corrected bottom angle, where 180° is a straight limb. */
export function classifyRep(bottomDegrees: number): RepGrade {
  return bottomDegrees > TARGET_BOTTOM_DEGREES + FULL_REP_TOLERANCE_DEGREES ? 'partial' : 'full';
}
