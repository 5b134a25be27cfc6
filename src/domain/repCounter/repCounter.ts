import type { Exercise, RepGrade } from '../records';
import type { PoseFrame } from '../workout/pose';
import { createJointFilter } from './jointFilter';
import { measureLimbs } from './limbSample';
import { getTrackingStatus, type TrackingStatus } from './posture';
import { createRepDetector } from './repDetector';

export type { TrackingStatus };
export { classifyRep } from './repGrade';

export interface FrameResult {
  tracking: TrackingStatus;
  /** The grade of the rep that this frame completes, if any. */
  completedRep: RepGrade | null;
}

export interface RepCounter {
  /** Skips a frame that is out of order or has a non-finite timestamp or image size. */
  processFrame(frame: PoseFrame): FrameResult;
}

/** A rep survives this long without a visible limb: joints are often lost at the bottom. */
const TRACKING_TIMEOUT_MS = 2000;

/** A wrong posture that lasts this long is real and ends the set; a shorter one is jitter. */
const POSTURE_TIMEOUT_MS = 300;

/** False after a camera restart, when neither times nor pixels compare with earlier ones. */
function isSameStream(previousFrame: PoseFrame, frame: PoseFrame): boolean {
  return (
    frame.imageWidth === previousFrame.imageWidth &&
    frame.imageHeight === previousFrame.imageHeight &&
    Math.abs(frame.timestampMs - previousFrame.timestampMs) <= TRACKING_TIMEOUT_MS
  );
}

/** Creates a streaming counter. It reports each rep once, while the body rises to the top. */
export function createRepCounter(exercise: Exercise): RepCounter {
  let filterJoints = createJointFilter();
  let detectRep = createRepDetector(exercise);
  let previousFrame: PoseFrame | null = null;
  let tracking: TrackingStatus = 'noBody';
  let lastInPositionMs = -Infinity;

  function processFrame(frame: PoseFrame): FrameResult {
    const { timestampMs, imageWidth, imageHeight } = frame;
    if (![timestampMs, imageWidth, imageHeight].every(Number.isFinite)) {
      return { tracking, completedRep: null };
    }
    if (previousFrame && !isSameStream(previousFrame, frame)) {
      filterJoints = createJointFilter();
      lastInPositionMs = -Infinity;
    } else if (previousFrame && timestampMs <= previousFrame.timestampMs) {
      return { tracking, completedRep: null };
    }
    previousFrame = frame;

    const body = filterJoints(frame);
    const sample = measureLimbs(exercise, body, timestampMs);
    tracking = getTrackingStatus(exercise, body, sample);

    const timeoutMs = tracking === 'outOfPosition' ? POSTURE_TIMEOUT_MS : TRACKING_TIMEOUT_MS;
    if (timestampMs - lastInPositionMs > timeoutMs) detectRep = createRepDetector(exercise);
    if (!sample || tracking !== 'inPosition') return { tracking, completedRep: null };

    lastInPositionMs = timestampMs;
    return { tracking, completedRep: detectRep(sample) };
  }

  return { processFrame };
}
