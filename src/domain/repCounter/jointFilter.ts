import { JOINT_NAMES, type PoseFrame, type PoseJoint, type PoseJointName } from '../workout/pose';
import type { Body } from './body';
import type { Point } from './geometry';

/** Vision scores the limb nearer to the camera above this in nearly every frame. */
const MIN_CONFIDENCE = 0.3;

/** Removes a one-frame outlier at 30 fps, and is too short to flatten a 0.7 s rep. */
const MEDIAN_WINDOW_MS = 120;

/** One joint's positions of the last `MEDIAN_WINDOW_MS`, in pixels. */
interface JointWindow {
  jointName: PoseJointName;
  /** In time order. */
  samples: (Point & { timestampMs: number })[];
  sortedXValues: number[];
  sortedYValues: number[];
}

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

function advanceWindow(jointWindow: JointWindow, frame: PoseFrame): void {
  const { jointName, samples, sortedXValues, sortedYValues } = jointWindow;
  const { timestampMs } = frame;
  while (samples[0] && timestampMs - samples[0].timestampMs >= MEDIAN_WINDOW_MS) {
    sortedXValues.splice(sortedXValues.indexOf(samples[0].x), 1);
    sortedYValues.splice(sortedYValues.indexOf(samples[0].y), 1);
    samples.shift();
  }

  const joint = frame.joints[jointName];
  if (!isUsable(joint)) return;
  const sample = { x: joint.x * frame.imageWidth, y: joint.y * frame.imageHeight, timestampMs };
  samples.push(sample);
  insertSorted(sortedXValues, sample.x);
  insertSorted(sortedYValues, sample.y);
}

/** The returned filter takes frames in time order and gives each joint's running median. */
export function createJointFilter(): (frame: PoseFrame) => Body {
  const jointWindows = JOINT_NAMES.map((jointName): JointWindow => ({
    jointName,
    samples: [],
    sortedXValues: [],
    sortedYValues: [],
  }));

  return function filterJoints(frame) {
    const body: Body = {};
    for (const jointWindow of jointWindows) {
      advanceWindow(jointWindow, frame);
      const { jointName, samples, sortedXValues, sortedYValues } = jointWindow;
      if (samples.length === 0) continue;
      body[jointName] = { x: getMedian(sortedXValues), y: getMedian(sortedYValues) };
    }
    return body;
  };
}
