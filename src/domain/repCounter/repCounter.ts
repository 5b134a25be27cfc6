import { EXERCISE_DEFINITIONS } from '../exercises/exercises';
import type { Exercise } from '../records';
import type { PoseFrame } from '../workout/pose';
import { createJointFilter } from './jointFilter';
import type { FrameResult, TrackingStatus } from './movement';
import { TRACKING_TIMEOUT_MS } from './movementTracker';

export interface RepCounter {
  /** Skips a frame that is out of order or has a non-finite timestamp or image size. */
  processFrame(frame: PoseFrame): FrameResult;
}

/** False after a camera restart, when neither times nor pixels compare with earlier ones. */
function isSameStream(previousFrame: PoseFrame, frame: PoseFrame): boolean {
  return (
    frame.imageWidth === previousFrame.imageWidth &&
    frame.imageHeight === previousFrame.imageHeight &&
    Math.abs(frame.timestampMs - previousFrame.timestampMs) <= TRACKING_TIMEOUT_MS
  );
}

/** Creates a streaming counter. It reports each rep once, as the body returns to its start. */
export function createRepCounter(exercise: Exercise): RepCounter {
  const { createTracker } = EXERCISE_DEFINITIONS[exercise];
  let filterJoints = createJointFilter();
  let trackBody = createTracker();
  let previousFrame: PoseFrame | null = null;
  let tracking: TrackingStatus = 'noBody';

  function processFrame(frame: PoseFrame): FrameResult {
    const { timestampMs, imageWidth, imageHeight } = frame;
    if (![timestampMs, imageWidth, imageHeight].every(Number.isFinite)) {
      return { tracking, completedRep: null };
    }
    if (previousFrame && !isSameStream(previousFrame, frame)) {
      filterJoints = createJointFilter();
      trackBody = createTracker();
    } else if (previousFrame && timestampMs <= previousFrame.timestampMs) {
      return { tracking, completedRep: null };
    }
    previousFrame = frame;

    const result = trackBody(filterJoints(frame), timestampMs);
    tracking = result.tracking;
    return result;
  }

  return { processFrame };
}
