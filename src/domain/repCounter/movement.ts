import type { RepGrade } from '../records';
import type { Body } from './body';

/** Why a frame cannot be measured. */
export type TrackingProblem =
  | 'noBody'
  | 'phoneSideways'
  | 'shouldersHidden'
  | 'armsHidden'
  | 'hipsHidden'
  | 'legsHidden'
  | 'outOfPosition';

/** What one frame shows. It can change on every frame, so debounce it before display. */
export type TrackingStatus = TrackingProblem | 'inPosition';

/** Why a movement was not counted, or not graded with certainty. */
export const REP_PROBLEMS = [
  'depthHidden',
  'topLow',
  'armsLow',
  'handsLow',
  'oneArmOnly',
  'feetStill',
  'feetHidden',
  'bodySinking',
] as const;
export type RepProblem = (typeof REP_PROBLEMS)[number];

/** The end of one movement. It has a grade, a problem or both. */
export interface RepResult {
  /** The grade of the rep that this frame completes, if any. */
  completedRep: RepGrade | null;
  repProblem?: RepProblem;
}

export interface FrameResult extends RepResult {
  tracking: TrackingStatus;
}

/** Takes the samples of one set, in time order. */
export type RepDetector<Sample> = (sample: Sample) => RepResult | null;

/** How one exercise is recognized. `Sample` holds its measurements of one frame. */
export interface Movement<Sample extends object> {
  measureBody(body: Body, timestampMs: number): Sample | TrackingProblem;
  /**
   * Returns the image angle from vertical of a body part that is vertical in this exercise, from 0°
   * to 180°; null when the frame shows none.
   */
  measureRoll(body: Body): number | null;
  createDetector(): RepDetector<Sample>;
}
