import type { RepGrade } from '../records';
import type { Body } from './jointFilter';

/** Why a frame cannot be measured. */
export type TrackingProblem =
  'noBody' | 'shouldersHidden' | 'armsHidden' | 'hipsHidden' | 'legsHidden' | 'outOfPosition';

/** What one frame shows. It can change on every frame, so debounce it before display. */
export type TrackingStatus = TrackingProblem | 'inPosition';

export interface FrameResult {
  tracking: TrackingStatus;
  /** The grade of the rep that this frame completes, if any. */
  completedRep: RepGrade | null;
}

/** How one exercise is recognized. `Sample` holds its measurements of one frame. */
export interface Movement<Sample extends object> {
  measureBody(body: Body, timestampMs: number): Sample | TrackingProblem;
  /** The returned detector takes the samples of one set and grades each completed rep. */
  createDetector(): (sample: Sample) => RepGrade | null;
}

/** Takes the filtered joints of each frame, in time order. */
export type MovementTracker = (body: Body, timestampMs: number) => FrameResult;

/** A rep survives this long without a visible limb: joints are often lost as the limb turns. */
export const TRACKING_TIMEOUT_MS = 2000;

/** A wrong posture that lasts this long is real and ends the set; a shorter one is jitter. */
const POSTURE_TIMEOUT_MS = 300;

export function createMovementTracker<Sample extends object>(
  movement: Movement<Sample>,
): MovementTracker {
  let detectRep = movement.createDetector();
  let lastInPositionMs = -Infinity;

  return function trackBody(body, timestampMs) {
    const hasBody = Object.keys(body).length > 0;
    const sample = hasBody ? movement.measureBody(body, timestampMs) : 'noBody';
    const timeoutMs = sample === 'outOfPosition' ? POSTURE_TIMEOUT_MS : TRACKING_TIMEOUT_MS;
    if (timestampMs - lastInPositionMs > timeoutMs) detectRep = movement.createDetector();
    if (typeof sample === 'string') return { tracking: sample, completedRep: null };

    lastInPositionMs = timestampMs;
    return { tracking: 'inPosition', completedRep: detectRep(sample) };
  };
}
