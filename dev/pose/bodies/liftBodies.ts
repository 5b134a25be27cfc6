import {
  calculateCosine,
  FOREARM,
  HIP_HALF_WIDTH,
  movePoint,
  SHIN,
  SHOULDER_HALF_WIDTH,
  SHOULDER_TO_NOSE,
  THIGH,
  TORSO,
  UPPER_ARM,
  type BodyPoint,
  type GeneratedBody,
} from './skeleton';

/** An upright torso with straight arms. A flare of 0 is a front raise, and 90 a lateral one. */
function createUpperBody(Hip: BodyPoint, armDegrees: number, flareDegrees: number) {
  const Shoulder = { ...movePoint(Hip, TORSO, 180), outward: SHOULDER_HALF_WIDTH };
  const Elbow = movePoint(Shoulder, UPPER_ARM, armDegrees, flareDegrees);
  return {
    Nose: { ...movePoint(Shoulder, SHOULDER_TO_NOSE, 155), outward: 0 },
    Shoulder,
    Elbow,
    Wrist: movePoint(Elbow, FOREARM, armDegrees, flareDegrees),
    Hip,
  };
}

/** Seated, with the phone on a table. */
export const armRaiseBody: GeneratedBody = {
  createSkeleton(armDegrees, { flareDegrees }) {
    const Hip = { forward: 0, outward: HIP_HALF_WIDTH, up: SHIN };
    const Knee = movePoint(Hip, THIGH, 90);
    const Ankle = movePoint(Knee, SHIN, 0);
    return { ...createUpperBody(Hip, armDegrees, flareDegrees), Knee, Ankle };
  },
  angles: { rest: 10, tiredRest: 35, full: 95, shallow: 55 },
  defaults: {
    flareDegrees: 80,
    viewDegrees: 90,
    cameraDistance: 1.5,
    cameraHeight: 0.88,
    cameraPitchDegrees: 10,
  },
};

/** The legs open as the arms rise. */
export const jumpingJackBody: GeneratedBody = {
  createSkeleton(armDegrees, { flareDegrees }) {
    const legDegrees = 0.13 * armDegrees;
    const hipHeight = (THIGH + SHIN) * calculateCosine(legDegrees);
    const Hip = { forward: 0, outward: HIP_HALF_WIDTH, up: hipHeight };
    const Knee = movePoint(Hip, THIGH, legDegrees, 90);
    const Ankle = movePoint(Knee, SHIN, legDegrees, 90);
    return { ...createUpperBody(Hip, armDegrees, flareDegrees), Knee, Ankle };
  },
  angles: { rest: 10, tiredRest: 35, full: 160, shallow: 75 },
  defaults: {
    flareDegrees: 85,
    viewDegrees: 90,
    cameraDistance: 3,
    cameraHeight: 0.14,
    cameraPitchDegrees: 15,
  },
};
