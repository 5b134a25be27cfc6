import type { PoseJointName } from '../workout/pose';
import { calculateDistance, type Point } from './geometry';

/** The visible joints of one person, in pixels, so that angles are not distorted. */
export type Body = Partial<Record<PoseJointName, Point>>;

export const SIDES = ['left', 'right'] as const;

/** In an interpreter, reading a name here costs a fraction of joining it on every frame. */
export const PAIRED_JOINT_NAMES = {
  Shoulder: { left: 'leftShoulder', right: 'rightShoulder' },
  Elbow: { left: 'leftElbow', right: 'rightElbow' },
  Wrist: { left: 'leftWrist', right: 'rightWrist' },
  Hip: { left: 'leftHip', right: 'rightHip' },
  Knee: { left: 'leftKnee', right: 'rightKnee' },
  Ankle: { left: 'leftAnkle', right: 'rightAnkle' },
} as const;

export type PairedJoint = keyof typeof PAIRED_JOINT_NAMES;

/** Returns the point between the left and the right joint, or the only one that is visible. */
export function findMidpoint(body: Body, joint: PairedJoint): Point | undefined {
  const left = body[PAIRED_JOINT_NAMES[joint].left];
  const right = body[PAIRED_JOINT_NAMES[joint].right];
  return left && right ? { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 } : (left ?? right);
}

/** Returns 0 unless both shoulders are visible. */
export function measureShoulderWidth({ leftShoulder, rightShoulder }: Body): number {
  return leftShoulder && rightShoulder ? calculateDistance(leftShoulder, rightShoulder) : 0;
}

/** Returns the length or the width of the torso, whichever is greater; 0 when it is hidden. */
export function measureTorso(body: Body): number {
  const shoulder = findMidpoint(body, 'Shoulder');
  const hip = findMidpoint(body, 'Hip');
  const length = shoulder && hip ? calculateDistance(shoulder, hip) : 0;
  return Math.max(length, measureShoulderWidth(body));
}
