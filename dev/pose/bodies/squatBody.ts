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

/**
 * As the knees bend, the hips move back, the torso leans forward and the arms rise. Flared knees go
 * with a wider stance.
 */
function createSkeleton(kneeDegrees: number, { flareDegrees }: SkeletonOptions): Skeleton {
  const flexionDegrees = 180 - kneeDegrees;
  const footOffset = 0.04 + 0.2 * calculateSine(flareDegrees);
  const Ankle = { forward: 0, outward: HIP_HALF_WIDTH + footOffset, up: 0 };
  const sagittalSpan = Math.sqrt(calculateSpan(THIGH, SHIN, kneeDegrees) ** 2 - footOffset ** 2);
  const Hip = {
    ...movePoint(Ankle, sagittalSpan, 180 + 0.15 * flexionDegrees),
    outward: HIP_HALF_WIDTH,
  };
  const Shoulder = {
    ...movePoint(Hip, TORSO, 180 - 0.35 * flexionDegrees),
    outward: SHOULDER_HALF_WIDTH,
  };
  const Elbow = movePoint(Shoulder, UPPER_ARM, 0.7 * flexionDegrees);
  return {
    Nose: { ...movePoint(Shoulder, SHOULDER_TO_NOSE, 155), outward: 0 },
    Shoulder,
    Elbow,
    Wrist: movePoint(Elbow, FOREARM, flexionDegrees),
    Hip,
    Knee: solveHinge([Ankle, SHIN], [Hip, THIGH], flareDegrees),
    Ankle,
  };
}

export const squatBody: GeneratedBody = {
  createSkeleton,
  angles: { rest: 170, tiredRest: 140, full: 70, shallow: 125 },
  defaults: {
    flareDegrees: 15,
    viewDegrees: 15,
    cameraDistance: 2,
    cameraHeight: 0.14,
    cameraPitchDegrees: 15,
  },
};
