import { findMidpoint, measureShoulderWidth, SIDES, type Body } from '../body';
import {
  calculateAngle,
  calculateDistance,
  calculateTilt,
  DEGREES_PER_RADIAN,
  MAX_UPRIGHT_TILT_DEGREES,
  type Point,
} from '../geometry';
import type { TrackingProblem } from '../movement';

/** An elevation is 0° for an arm that hangs, 90° at shoulder height and 180° overhead. */
export interface ArmSample {
  timestampMs: number;
  /** The elevation of the higher arm. The far arm comes and goes in a side view. */
  elevationDegrees: number;
  /** The elevation of the lower arm. */
  minElevationDegrees: number;
  /** The mean elevation of the elbows alone, which a curl or a wave leaves down. */
  elbowDegrees: number;
  /** The elevation of the higher arm's forearm, which hangs in a row. Null if its hand is hidden. */
  forearmDegrees: number | null;
  /** The angle at the higher arm's elbow in the image. 180° if it is straight or its hand is hidden. */
  hingeDegrees: number;
  shoulder: Point;
  /** The visible joints, in pixels. */
  body: Body;
  /** In pixels. */
  upperArmLength: number;
}

type Arm = Pick<
  ArmSample,
  'elevationDegrees' | 'elbowDegrees' | 'forearmDegrees' | 'hingeDegrees' | 'upperArmLength'
>;

/** In shoulder widths. An upper arm or a forearm that looks shorter points at the camera. */
const MIN_SEGMENT_LENGTH = 0.65;

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Uses only the height of `joint`, which is the same from every side. */
function calculateElevation(origin: Point, joint: Point, length: number): number {
  // Rounding can put the cosine of a vertical arm just outside the domain of `Math.acos`.
  const cosine = Math.min(1, Math.max(-1, (joint.y - origin.y) / length));
  return Math.acos(cosine) * DEGREES_PER_RADIAN;
}

function measureVisibleArms(body: Body): Arm[] {
  // At least 1 pixel, since a length is a divisor.
  const minLength = Math.max(1, MIN_SEGMENT_LENGTH * measureShoulderWidth(body));
  return SIDES.flatMap((side) => {
    const shoulder = body[`${side}Shoulder`];
    const elbow = body[`${side}Elbow`];
    const wrist = body[`${side}Wrist`];
    if (!shoulder || !elbow) return [];
    const upperArmLength = Math.max(minLength, calculateDistance(shoulder, elbow));
    const elbowDegrees = calculateElevation(shoulder, elbow, upperArmLength);
    // Near the phone, the hands often leave the image.
    if (!wrist) {
      return {
        upperArmLength,
        elbowDegrees,
        forearmDegrees: null,
        hingeDegrees: 180,
        elevationDegrees: elbowDegrees,
      };
    }
    const forearmLength = Math.max(minLength, calculateDistance(elbow, wrist));
    const wristDegrees = calculateElevation(shoulder, wrist, upperArmLength + forearmLength);
    return {
      upperArmLength,
      elbowDegrees,
      forearmDegrees: calculateElevation(elbow, wrist, forearmLength),
      hingeDegrees: calculateAngle(shoulder, elbow, wrist),
      elevationDegrees: (elbowDegrees + wristDegrees) / 2,
    };
  });
}

/** Returns the tilt of the torso, or without hips that of the shoulders of a body that faces the camera. */
export function measureTorsoTilt(body: Body): number | null {
  const { nose, leftShoulder, rightShoulder } = body;
  const shoulder = findMidpoint(body, 'Shoulder');
  const hip = findMidpoint(body, 'Hip');
  if (shoulder && hip) return calculateTilt(shoulder, hip);
  if (!nose || !shoulder || !leftShoulder || !rightShoulder) return null;
  const isFacingCamera = measureShoulderWidth(body) > calculateDistance(nose, shoulder);
  return isFacingCamera ? Math.abs(calculateTilt(leftShoulder, rightShoulder) - 90) : null;
}

/** Needs only one shoulder and its elbow. */
export function measureArms(body: Body, timestampMs: number): ArmSample | TrackingProblem {
  const shoulder = findMidpoint(body, 'Shoulder');
  if (!shoulder) return 'shouldersHidden';
  const arms = measureVisibleArms(body);
  if (arms.length === 0) return 'armsHidden';
  if ((measureTorsoTilt(body) ?? 0) > MAX_UPRIGHT_TILT_DEGREES) return 'outOfPosition';
  const higherArm = arms.reduce((higher, arm) =>
    arm.elevationDegrees > higher.elevationDegrees ? arm : higher,
  );
  return {
    timestampMs,
    elevationDegrees: higherArm.elevationDegrees,
    minElevationDegrees: Math.min(...arms.map((arm) => arm.elevationDegrees)),
    elbowDegrees: calculateMean(arms.map((arm) => arm.elbowDegrees)),
    forearmDegrees: higherArm.forearmDegrees,
    hingeDegrees: higherArm.hingeDegrees,
    shoulder,
    body,
    upperArmLength: Math.max(...arms.map((arm) => arm.upperArmLength)),
  };
}
