import { JOINT_NAMES, type PoseFrame, type PoseJoint } from '../workout/pose';
import type { Body } from './body';

/** Vision scores the limb nearer to the camera above this in nearly every frame. */
const MIN_CONFIDENCE = 0.3;

/** Removes a one-frame outlier at 30 fps, and is too short to flatten a 0.7 s rep. */
const MEDIAN_WINDOW_MS = 120;

function isUsable(joint: PoseJoint | undefined): joint is PoseJoint {
  return !!joint && joint.confidence >= MIN_CONFIDENCE && Number.isFinite(joint.x + joint.y);
}

/** For a few values, this costs a fraction of `Array.prototype.sort` in an interpreter. */
function insertSorted(sortedValues: number[], value: number): void {
  let index = sortedValues.length;
  for (; index > 0; index--) {
    const previousValue = sortedValues[index - 1] ?? NaN;
    if (previousValue <= value) break;
    sortedValues[index] = previousValue;
  }
  sortedValues[index] = value;
}

function getMedian(sortedValues: number[]): number {
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)] ?? NaN;
  return (lowerValue + (sortedValues[Math.ceil(middleIndex)] ?? NaN)) / 2;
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
      const xValues: number[] = [];
      const yValues: number[] = [];
      for (const { joints } of recentFrames) {
        const joint = joints[jointName];
        if (!isUsable(joint)) continue;
        insertSorted(xValues, joint.x * frame.imageWidth);
        insertSorted(yValues, joint.y * frame.imageHeight);
      }
      if (xValues.length > 0) body[jointName] = { x: getMedian(xValues), y: getMedian(yValues) };
    }
    return body;
  };
}
