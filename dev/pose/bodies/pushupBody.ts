import {
  calculateSine,
  calculateSpan,
  FOREARM,
  HIP_HALF_WIDTH,
  movePoint,
  SHIN,
  SHOULDER_HALF_WIDTH,
  SHOULDER_TO_NOSE,
  solveHinge,
  THIGH,
  TORSO,
  UPPER_ARM,
  type GeneratedBody,
  type Skeleton,
  type SkeletonOptions,
} from './skeleton';

/** The straight body turns about the ankles, or the knees. Flared elbows go with wider hands. */
function createSkeleton(elbowDegrees: number, options: SkeletonOptions): Skeleton {
  const { flareDegrees, isKneeling } = options;
  const pivotToKnee = isKneeling ? 0 : SHIN;
  const pivotToShoulder = pivotToKnee + THIGH + TORSO;
  const pivotToWrist = Math.sqrt(pivotToShoulder ** 2 - (UPPER_ARM + FOREARM) ** 2);
  const handOffset = 0.02 + 0.12 * calculateSine(flareDegrees);
  const Wrist = { forward: 0.5, outward: SHOULDER_HALF_WIDTH + handOffset, up: 0 };
  const pivot = { forward: Wrist.forward - pivotToWrist, outward: HIP_HALF_WIDTH, up: 0 };

  const sagittalSpanSquared =
    calculateSpan(UPPER_ARM, FOREARM, elbowDegrees) ** 2 - handOffset ** 2;
  const inclineCosine =
    (pivotToShoulder ** 2 + pivotToWrist ** 2 - sagittalSpanSquared) /
    (2 * pivotToShoulder * pivotToWrist);
  const bodyDegrees = 90 + (Math.acos(inclineCosine) * 180) / Math.PI;
  const Shoulder = {
    ...movePoint(pivot, pivotToShoulder, bodyDegrees),
    outward: SHOULDER_HALF_WIDTH,
  };
  return {
    Nose: { ...movePoint(Shoulder, SHOULDER_TO_NOSE, bodyDegrees - 20), outward: 0 },
    Shoulder,
    Elbow: solveHinge([Wrist, FOREARM], [Shoulder, UPPER_ARM], 180 - flareDegrees),
    Wrist,
    Hip: movePoint(pivot, pivotToKnee + THIGH, bodyDegrees),
    Knee: movePoint(pivot, pivotToKnee, bodyDegrees),
    Ankle: isKneeling ? movePoint(pivot, SHIN, 120, 180) : pivot,
  };
}

export const pushupBody: GeneratedBody = {
  createSkeleton,
  angles: { rest: 170, tiredRest: 140, full: 70, shallow: 125 },
  defaults: {
    flareDegrees: 30,
    viewDegrees: 30,
    cameraDistance: 2,
    cameraHeight: 0.14,
    cameraPitchDegrees: 10,
  },
};
