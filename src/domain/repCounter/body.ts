import type { PoseJointName } from '../workout/pose';
import { calculateDistance, type Point } from './geometry';

/** The visible joints of one person, in pixels, so that angles are not distorted. */
export type Body = Partial<Record<PoseJointName, Point>>;

export const SIDES = ['left', 'right'] as const;

export type PairedJoint = 'Shoulder' | 'Elbow' | 'Wrist' | 'Hip' | 'Knee' | 'Ankle';

/** Returns the point between the left and the right joint, or the only one that is visible. */
export function findMidpoint(body: Body, joint: PairedJoint): Point | undefined {
  const left = body[`left${joint}`];
  const right = body[`right${joint}`];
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
