import type { Exercise } from '../records';
import { calculateTilt } from './geometry';
import { findMidpoint, type Body } from './jointFilter';
import type { LimbSample } from './limbSample';

/** What one frame shows. It can change on every frame, so debounce it before display. */
export type TrackingStatus =
  | 'noBody'
  | 'shouldersHidden'
  | 'armsHidden'
  | 'hipsHidden'
  | 'legsHidden'
  | 'outOfPosition'
  | 'inPosition';

/** A body axis within this angle of vertical is upright. It allows for a tilted phone. */
const MAX_UPRIGHT_TILT_DEGREES = 40;

/** How far perspective and jitter can put a joint below the hands of a plank, in arm lengths. */
const FLOOR_TOLERANCE = 0.3;

/** In arm lengths. An upright torso measures about 1; that of a plank seen head-on, under 0.8. */
const MAX_PLANK_TORSO_HEIGHT = 0.9;

/** The shin leans up to about 50° in a deep squat, and lies flat in a lunge or when kneeling. */
const MAX_SHIN_TILT_DEGREES = 65;

/** In leg lengths above the ankles. Lower hands are on the floor, as in a plank seen head-on. */
const MIN_SQUAT_HAND_HEIGHT = 0.1;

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

export function getTrackingStatus(
  exercise: Exercise,
  body: Body,
  sample: LimbSample | null,
): TrackingStatus {
  if (Object.keys(body).length === 0) return 'noBody';
  if (exercise === 'pushup') {
    if (!sample) return findMidpoint(body, 'Shoulder') ? 'armsHidden' : 'shouldersHidden';
    return isPushupPosture(body, sample) ? 'inPosition' : 'outOfPosition';
  }
  if (!sample) return findMidpoint(body, 'Hip') ? 'legsHidden' : 'hipsHidden';
  return isSquatPosture(body, sample) ? 'inPosition' : 'outOfPosition';
}
