import { createBendDetector } from '../repCounter/bend/bendDetector';
import { measureLimbs, type LimbSample } from '../repCounter/bend/limbSample';
import { calculateTilt, MAX_UPRIGHT_TILT_DEGREES } from '../repCounter/geometry';
import { findMidpoint, type Body } from '../repCounter/jointFilter';
import type { Movement } from '../repCounter/movement';

/** The shin leans up to about 50° in a deep squat, and lies flat in a lunge or when kneeling. */
const MAX_SHIN_TILT_DEGREES = 65;

/** In leg lengths above the ankles. Lower hands are on the floor, as in a plank seen head-on. */
const MIN_SQUAT_HAND_HEIGHT = 0.1;

/** Fraction of its height that a leg has lost at 90°: the thigh is not yet level. */
const HEIGHT_LOSS_AT_TARGET = 0.35;

function isSquatPosture(body: Body, leg: LimbSample): boolean {
  const shoulder = findMidpoint(body, 'Shoulder');
  const wrist = findMidpoint(body, 'Wrist');
  const isLying = shoulder && calculateTilt(shoulder, leg.support) > MAX_UPRIGHT_TILT_DEGREES;
  const isOnHands = wrist && leg.support.y - wrist.y < MIN_SQUAT_HAND_HEIGHT * leg.length;
  const isKneeling = leg.visibleLimbs.some(
    ({ hinge, support }) => calculateTilt(hinge, support) > MAX_SHIN_TILT_DEGREES,
  );
  return !isLying && !isOnHands && !isKneeling;
}

export const squatMovement: Movement<LimbSample> = {
  measureBody(body, timestampMs) {
    const leg = measureLimbs(['Hip', 'Knee', 'Ankle'], body, timestampMs);
    if (!leg) return findMidpoint(body, 'Hip') ? 'legsHidden' : 'hipsHidden';
    return isSquatPosture(body, leg) ? leg : 'outOfPosition';
  },
  createDetector: () => createBendDetector(HEIGHT_LOSS_AT_TARGET),
};
