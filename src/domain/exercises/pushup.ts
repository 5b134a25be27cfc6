import { createBendDetector } from '../repCounter/bend/bendDetector';
import { measureLimbs, type LimbSample } from '../repCounter/bend/limbSample';
import { calculateTilt, MAX_UPRIGHT_TILT_DEGREES } from '../repCounter/geometry';
import { findMidpoint, type Body } from '../repCounter/jointFilter';
import type { Movement } from '../repCounter/movement';

/** How far perspective and jitter can put a joint below the hands of a plank, in arm lengths. */
const FLOOR_TOLERANCE = 0.3;

/** In arm lengths. An upright torso measures about 1; that of a plank seen head-on, under 0.8. */
const MAX_PLANK_TORSO_HEIGHT = 0.9;

/** Fraction of its height that an arm has lost at 90°: the forearm stays vertical. */
const HEIGHT_LOSS_AT_TARGET = 0.5;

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

export const pushupMovement: Movement<LimbSample> = {
  measureBody(body, timestampMs) {
    const arm = measureLimbs(['Shoulder', 'Elbow', 'Wrist'], body, timestampMs);
    if (!arm) return findMidpoint(body, 'Shoulder') ? 'armsHidden' : 'shouldersHidden';
    return isPushupPosture(body, arm) ? arm : 'outOfPosition';
  },
  createDetector: () => createBendDetector(HEIGHT_LOSS_AT_TARGET),
};
