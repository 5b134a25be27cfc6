/** A position in the body's sagittal plane, in metres from the middle of its floor contacts. */
export interface ProfilePoint {
  forward: number;
  up: number;
}

export const PAIRED_JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;
export type PairedJoint = (typeof PAIRED_JOINTS)[number];

/** A body seen exactly from the side, where the left and right joints coincide. */
export type BodyProfile = Record<PairedJoint | 'Nose', ProfilePoint>;

/** Segment lengths of an adult, in metres. */
const UPPER_ARM = 0.29;
const FOREARM = 0.27;
const SHOULDER_TO_NOSE = 0.2;
const TORSO = 0.5;
const THIGH = 0.43;
const SHIN = 0.43;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** `direction` is in radians: 0 is forward and π/2 is up. */
function movePoint(origin: ProfilePoint, direction: number, distance: number): ProfilePoint {
  return {
    forward: origin.forward + distance * Math.cos(direction),
    up: origin.up + distance * Math.sin(direction),
  };
}

function getDirection(start: ProfilePoint, end: ProfilePoint): number {
  return Math.atan2(end.up - start.up, end.forward - start.forward);
}

/** Returns the distance between the free ends of two segments that meet at `angleDegrees`. */
function calculateSpan(firstLength: number, secondLength: number, angleDegrees: number): number {
  const cosine = Math.cos(convertToRadians(angleDegrees));
  return Math.sqrt(firstLength ** 2 + secondLength ** 2 - 2 * firstLength * secondLength * cosine);
}

/** Returns the joint of two segments from `start` and `end`, counterclockwise of that line. */
function solveJoint(
  start: ProfilePoint,
  startLength: number,
  end: ProfilePoint,
  endLength: number,
): ProfilePoint {
  const span = Math.hypot(end.forward - start.forward, end.up - start.up);
  const cosine = (startLength ** 2 + span ** 2 - endLength ** 2) / (2 * startLength * span);
  return movePoint(start, getDirection(start, end) + Math.acos(Math.min(1, cosine)), startLength);
}

/** The straight body turns about the ankles, or about the knees if `isKneeling`. */
export function createPushupProfile(elbowDegrees: number, isKneeling: boolean): BodyProfile {
  const pivotToKnee = isKneeling ? 0 : SHIN;
  const pivotToShoulder = pivotToKnee + THIGH + TORSO;
  const Wrist = { forward: 0.5, up: 0 };
  const pivotToWrist = Math.sqrt(pivotToShoulder ** 2 - (UPPER_ARM + FOREARM) ** 2);
  const pivot = movePoint(Wrist, Math.PI, pivotToWrist);
  const armSpan = calculateSpan(UPPER_ARM, FOREARM, elbowDegrees);
  const Shoulder = solveJoint(pivot, pivotToShoulder, Wrist, armSpan);
  const bodyDirection = getDirection(pivot, Shoulder);
  return {
    Nose: movePoint(Shoulder, bodyDirection - convertToRadians(20), SHOULDER_TO_NOSE),
    Shoulder,
    Elbow: solveJoint(Wrist, FOREARM, Shoulder, UPPER_ARM),
    Wrist,
    Hip: movePoint(pivot, bodyDirection, pivotToKnee + THIGH),
    Knee: movePoint(pivot, bodyDirection, pivotToKnee),
    Ankle: isKneeling ? movePoint(pivot, convertToRadians(150), SHIN) : pivot,
  };
}

/** As the knees bend, the hips move back, the torso leans forward and the arms rise. */
export function createSquatProfile(kneeDegrees: number): BodyProfile {
  const flexion = convertToRadians(180 - kneeDegrees);
  const vertical = Math.PI / 2;
  const Ankle = { forward: 0, up: 0 };
  const Knee = movePoint(Ankle, vertical - 0.35 * flexion, SHIN);
  const Hip = movePoint(Knee, vertical + 0.65 * flexion, THIGH);
  const Shoulder = movePoint(Hip, vertical - 0.35 * flexion, TORSO);
  const Elbow = movePoint(Shoulder, -vertical + 0.7 * flexion, UPPER_ARM);
  return {
    Nose: movePoint(Shoulder, convertToRadians(65), SHOULDER_TO_NOSE),
    Shoulder,
    Elbow,
    Wrist: movePoint(Elbow, -vertical + flexion, FOREARM),
    Hip,
    Knee,
    Ankle,
  };
}
