import type { JointName, PoseFrame } from '../pose';
import type { Exercise, RepGrade } from '../records';

/** What one frame shows. It can change on every frame, so debounce it before display. */
export type TrackingStatus =
  | 'noBody'
  | 'shouldersHidden'
  | 'armsHidden'
  | 'hipsHidden'
  | 'legsHidden'
  | 'outOfPosition'
  | 'inPosition';

export interface FrameResult {
  tracking: TrackingStatus;
  /** The grade of the rep that this frame completes, if any. */
  completedRep: RepGrade | null;
}

export interface RepCounter {
  processFrame(frame: PoseFrame): FrameResult;
}

const TARGET_BOTTOM_DEGREES = 90;
const FULL_REP_TOLERANCE_DEGREES = 20;

/** Grades a rep by its corrected bottom angle, where 180° is a straight limb. */
export function classifyRep(bottomDegrees: number): RepGrade {
  return bottomDegrees > TARGET_BOTTOM_DEGREES + FULL_REP_TOLERANCE_DEGREES ? 'partial' : 'full';
}

function findJointY(frame: PoseFrame, ...names: JointName[]): number | undefined {
  return names.map((name) => frame.joints[name]).find((joint) => joint && joint.confidence >= 0.3)
    ?.y;
}

export function createRepCounter(exercise: Exercise): RepCounter {
  let topHeight = 0;
  let bottomHeight = 0;

  function measureHeight(frame: PoseFrame): number | TrackingStatus {
    if (Object.keys(frame.joints).length === 0) return 'noBody';
    const shoulderY = findJointY(frame, 'rightShoulder', 'leftShoulder');
    const hipY = findJointY(frame, 'rightHip', 'leftHip');
    if (shoulderY === undefined) return 'shouldersHidden';
    if (exercise === 'pushup') {
      const wristY = findJointY(frame, 'rightWrist', 'leftWrist');
      return wristY === undefined ? 'armsHidden' : wristY - shoulderY;
    }
    if (hipY === undefined) return 'hipsHidden';
    const ankleY = findJointY(frame, 'rightAnkle', 'leftAnkle');
    return ankleY === undefined ? 'legsHidden' : ankleY - hipY;
  }

  function processFrame(frame: PoseFrame): FrameResult {
    const height = measureHeight(frame);
    if (typeof height === 'string') {
      if (height === 'noBody') topHeight = bottomHeight = 0;
      return { tracking: height, completedRep: null };
    }
    let completedRep: RepGrade | null = null;
    if (
      bottomHeight < 0.92 * topHeight &&
      height > bottomHeight + 0.7 * (topHeight - bottomHeight)
    ) {
      completedRep = classifyRep((360 / Math.PI) * Math.asin(bottomHeight / topHeight));
    }
    if (completedRep || height > topHeight) topHeight = bottomHeight = height;
    bottomHeight = Math.min(bottomHeight, height);
    return { tracking: 'inPosition', completedRep };
  }

  return { processFrame };
}
