import { JOINT_NAMES, type PoseJoint, type PoseJointName, type PoseFrame } from '../workout/pose';
import type { Point } from './geometry';

/** The visible joints of one person, in pixels, so that angles are not distorted. */
export type Body = Partial<Record<PoseJointName, Point>>;

export type PairedJoint = 'Shoulder' | 'Elbow' | 'Wrist' | 'Hip' | 'Knee' | 'Ankle';

/** Vision scores the limb nearer to the camera above this in nearly every frame. */
const MIN_CONFIDENCE = 0.3;

/** Removes a one-frame outlier at 30 fps, and is too short to flatten a 0.7 s rep. */
const MEDIAN_WINDOW_MS = 120;

function isUsable(joint: PoseJoint | undefined): joint is PoseJoint {
  return !!joint && joint.confidence >= MIN_CONFIDENCE && Number.isFinite(joint.x + joint.y);
}

function calculateMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middleIndex)] ?? NaN) + (sorted[Math.ceil(middleIndex)] ?? NaN)) / 2;
}

/** The returned filter takes frames in time order and gives each joint's running median. */
export function createJointFilter(): (frame: PoseFrame) => Body {
  let recentFrames: PoseFrame[] = [];

  return function filterJoints(frame) {
    recentFrames = [...recentFrames, frame].filter(
      ({ timestampMs }) => frame.timestampMs - timestampMs < MEDIAN_WINDOW_MS,
    );
    const body: Body = {};
    for (const jointName of JOINT_NAMES) {
      const positions = recentFrames.map(({ joints }) => joints[jointName]).filter(isUsable);
      if (positions.length === 0) continue;
      body[jointName] = {
        x: calculateMedian(positions.map(({ x }) => x)) * frame.imageWidth,
        y: calculateMedian(positions.map(({ y }) => y)) * frame.imageHeight,
      };
    }
    return body;
  };
}

/** Returns the point between the left and the right joint, or the only one that is visible. */
export function findMidpoint(body: Body, joint: PairedJoint): Point | undefined {
  const left = body[`left${joint}`];
  const right = body[`right${joint}`];
  return left && right ? { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 } : (left ?? right);
}
