import type { Exercise } from '../../src/domain/records';
import type { PoseFrame, PoseJoint } from '../../src/domain/workout/pose';
import { armRaiseBody, jumpingJackBody } from './bodies/liftBodies';
import { pushupBody } from './bodies/pushupBody';
import {
  calculateCosine,
  calculateSine,
  type BodyPoint,
  type CameraPlacement,
  type GeneratedBody,
  type SkeletonOptions,
} from './bodies/skeleton';
import { squatBody } from './bodies/squatBody';

export interface BodyOptions extends Partial<SkeletonOptions & CameraPlacement> {
  exercise: Exercise;
}

export const GENERATED_BODIES: Record<Exercise, GeneratedBody> = {
  pushup: pushupBody,
  squat: squatBody,
  jumpingJack: jumpingJackBody,
  armRaise: armRaiseBody,
};

const PAIRED_JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;

const IMAGE_WIDTH = 480;
const IMAGE_HEIGHT = 640;
/** A vertical field of view of 70°. */
const FOCAL_LENGTH_PIXELS = 457;
const JOINT_CONFIDENCE = 0.8;

/** `sideSign` is 1 for the left half of the body and -1 for the right. */
function projectPoint(point: BodyPoint, sideSign: number, camera: CameraPlacement): PoseJoint {
  const { viewDegrees, cameraDistance, cameraHeight, cameraPitchDegrees } = camera;
  const [viewSine, viewCosine] = [calculateSine(viewDegrees), calculateCosine(viewDegrees)];
  const pitchSine = calculateSine(cameraPitchDegrees);
  const pitchCosine = calculateCosine(cameraPitchDegrees);
  const left = sideSign * point.outward;
  const horizontal = point.forward * viewCosine + left * viewSine;
  const floorDistance = cameraDistance - point.forward * viewSine + left * viewCosine;
  const height = point.up - cameraHeight;
  const scale = FOCAL_LENGTH_PIXELS / (floorDistance * pitchCosine + height * pitchSine);
  return {
    x: 0.5 + (scale * horizontal) / IMAGE_WIDTH,
    y: 0.5 - (scale * (height * pitchCosine - floorDistance * pitchSine)) / IMAGE_HEIGHT,
    confidence: JOINT_CONFIDENCE,
  };
}

function isInImage({ x, y }: PoseJoint): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Returns the perspective image of a body at `angleDegrees`, without the joints outside it. */
export function projectBody(
  { exercise, ...overrides }: BodyOptions,
  angleDegrees: number,
  timestampMs: number,
): PoseFrame {
  const { createSkeleton, defaults } = GENERATED_BODIES[exercise];
  const options = { ...defaults, ...overrides };
  const skeleton = createSkeleton(angleDegrees, options);
  const joints: PoseFrame['joints'] = { nose: projectPoint(skeleton.Nose, 0, options) };
  for (const joint of PAIRED_JOINTS) {
    joints[`left${joint}`] = projectPoint(skeleton[joint], 1, options);
    joints[`right${joint}`] = projectPoint(skeleton[joint], -1, options);
  }
  return {
    timestampMs,
    imageWidth: IMAGE_WIDTH,
    imageHeight: IMAGE_HEIGHT,
    joints: Object.fromEntries(Object.entries(joints).filter(([, joint]) => isInImage(joint))),
  };
}
