import { createBendDetector } from '../repCounter/bend/bendDetector';
import { measureLimbs, type LimbJoints, type LimbSample } from '../repCounter/bend/limbSample';
import type { LimbModel } from '../repCounter/bend/repGrade';
import { findMidpoint, type Body } from '../repCounter/body';
import { calculateTilt, MAX_UPRIGHT_TILT_DEGREES } from '../repCounter/geometry';
import type { Movement } from '../repCounter/movement';

/** How far perspective and jitter can put a joint below the hands of a plank, in arm lengths. */
const FLOOR_TOLERANCE = 0.3;

/** In arm lengths. An upright torso measures about 1; that of a plank seen head-on, under 0.8. */
const MAX_PLANK_TORSO_HEIGHT = 0.9;

/** Below this elbow angle, the wrists need not be under the shoulders. */
const MIN_STRAIGHT_ARM_DEGREES = 140;

/** In arm lengths. A torso that extends this far across the image is level. */
const MIN_LEVEL_TORSO_WIDTH = 0.8;

const ARM_JOINTS: LimbJoints = ['Shoulder', 'Elbow', 'Wrist'];
const ARM_MODEL: LimbModel = {
  shoulderWidth: 0.64,
  flareDegrees: 45,
  canBendSideways: true,
  fullRepHeightLoss: 0.39,
};

/** Uses only the joints that are visible: from the front, the torso hides the hips and legs. */
function isPushupPosture(body: Body, arm: LimbSample): boolean {
  const shoulder = findMidpoint(body, 'Shoulder') ?? arm.root;
  const floorY = arm.support.y + FLOOR_TOLERANCE * arm.length;

  function isUprightBelow(joint: 'Hip' | 'Knee', limitY: number): boolean {
    const point = findMidpoint(body, joint);
    return !!point && point.y > limitY && calculateTilt(shoulder, point) < MAX_UPRIGHT_TILT_DEGREES;
  }

  return (
    shoulder.y < floorY &&
    !isUprightBelow('Knee', floorY) &&
    !isUprightBelow('Hip', Math.min(floorY, shoulder.y + MAX_PLANK_TORSO_HEIGHT * arm.length))
  );
}

/** Straight arms that carry the body are vertical. Those of a body that lies flat do not count. */
function measureArmTilt(body: Body): number | null {
  const shoulder = findMidpoint(body, 'Shoulder');
  const wrist = findMidpoint(body, 'Wrist');
  if (!shoulder || !wrist) return null;
  const tiltDegrees = calculateTilt(shoulder, wrist);
  if (tiltDegrees < MAX_UPRIGHT_TILT_DEGREES) return tiltDegrees;

  const arm = measureLimbs(ARM_JOINTS, body, 0);
  if (!arm || arm.meanAngleDegrees < MIN_STRAIGHT_ARM_DEGREES) return null;
  const hip = findMidpoint(body, 'Hip') ?? shoulder;
  const isLyingFlat = Math.abs(hip.x - shoulder.x) > MIN_LEVEL_TORSO_WIDTH * arm.length;
  return isLyingFlat ? null : tiltDegrees;
}

export const pushupMovement: Movement<LimbSample> = {
  measureBody(body, timestampMs) {
    const arm = measureLimbs(ARM_JOINTS, body, timestampMs);
    if (!arm) return findMidpoint(body, 'Shoulder') ? 'armsHidden' : 'shouldersHidden';
    return isPushupPosture(body, arm) ? arm : 'outOfPosition';
  },
  measureRoll: measureArmTilt,
  createDetector: () => createBendDetector(ARM_MODEL),
};
