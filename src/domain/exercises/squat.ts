import { createBendDetector } from '../repCounter/bend/bendDetector';
import { measureLimbs, type LimbSample } from '../repCounter/bend/limbSample';
import type { LimbModel } from '../repCounter/bend/repGrade';
import { findMidpoint, type Body } from '../repCounter/body';
import { calculateTilt, MAX_UPRIGHT_TILT_DEGREES } from '../repCounter/geometry';
import type { Movement } from '../repCounter/movement';

/** The shin leans up to about 50° in a deep squat, and lies flat in a lunge or when kneeling. */
const MAX_SHIN_TILT_DEGREES = 65;

/** In leg lengths above the ankles. Lower hands are on the floor, as in a plank seen head-on. */
const MIN_SQUAT_HAND_HEIGHT = 0.1;

/** A level body on arms that are this close to vertical is a plank, not a turned image. */
const MAX_PLANK_ARM_TILT_DEGREES = 30;

const LEG_MODEL: LimbModel = {
  shoulderWidth: 0.42,
  flareDegrees: 15,
  canBendSideways: false,
  fullRepHeightLoss: 0.28,
};

/** A balanced body has its shoulders above its feet at every depth. */
function measureBodyTilt(body: Body): number | null {
  const shoulder = findMidpoint(body, 'Shoulder');
  const ankle = findMidpoint(body, 'Ankle');
  const wrist = findMidpoint(body, 'Wrist');
  if (!shoulder || !ankle) return null;
  const isPlank =
    wrist && wrist.y > ankle.y && calculateTilt(shoulder, wrist) < MAX_PLANK_ARM_TILT_DEGREES;
  return isPlank ? null : calculateTilt(shoulder, ankle);
}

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
  measureRoll: measureBodyTilt,
  createDetector: () => createBendDetector(LEG_MODEL),
};
