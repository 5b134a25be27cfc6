import type { Exercise } from '../../src/domain/records';
import type { PoseJoint, PoseFrame } from '../../src/domain/workout/pose';
import {
  convertToRadians,
  createPushupProfile,
  createSquatProfile,
  PAIRED_JOINTS,
  type PairedJoint,
  type ProfilePoint,
} from './bodyProfile';

export interface BodyOptions {
  exercise: Exercise;
  /** 0 is the side view and 90 is the front view. */
  viewDegrees?: number;
  /** Push-ups on the knees. */
  isKneeling?: boolean;
}

const IMAGE_WIDTH = 480;
const IMAGE_HEIGHT = 640;
const JOINT_CONFIDENCE = 0.8;

/** These keep the body in the band of the preview that Workout's text and controls leave clear. */
const FLOOR_Y = 0.64;
const PIXELS_PER_METRE: Record<Exercise, number> = {
  pushup: 165,
  squat: 135,
  jumpingJack: 110,
  armRaise: 135,
};

/** Distance of each joint from the sagittal plane, in metres. */
const HALF_WIDTHS: Record<PairedJoint, number> = {
  Shoulder: 0.18,
  Elbow: 0.2,
  Wrist: 0.22,
  Hip: 0.11,
  Knee: 0.13,
  Ankle: 0.15,
};

/** Returns an orthographic image of a body whose elbows or knees are at `angleDegrees`. */
export function projectBody(
  { exercise, viewDegrees = 25, isKneeling = false }: BodyOptions,
  angleDegrees: number,
  timestampMs: number,
): PoseFrame {
  const profile =
    exercise === 'pushup'
      ? createPushupProfile(angleDegrees, isKneeling)
      : createSquatProfile(angleDegrees);
  const viewRadians = convertToRadians(viewDegrees);
  const scale = PIXELS_PER_METRE[exercise];

  function projectPoint({ forward, up }: ProfilePoint, left: number): PoseJoint {
    const horizontal = forward * Math.cos(viewRadians) + left * Math.sin(viewRadians);
    return {
      x: 0.5 + (horizontal * scale) / IMAGE_WIDTH,
      y: FLOOR_Y - (up * scale) / IMAGE_HEIGHT,
      confidence: JOINT_CONFIDENCE,
    };
  }

  const joints: PoseFrame['joints'] = { nose: projectPoint(profile.Nose, 0) };
  for (const joint of PAIRED_JOINTS) {
    joints[`left${joint}`] = projectPoint(profile[joint], HALF_WIDTHS[joint]);
    joints[`right${joint}`] = projectPoint(profile[joint], -HALF_WIDTHS[joint]);
  }
  return { timestampMs, imageWidth: IMAGE_WIDTH, imageHeight: IMAGE_HEIGHT, joints };
}
