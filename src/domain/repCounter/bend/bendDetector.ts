import type { RepGrade } from '../../records';
import { findCycle } from './cycle';
import type { LimbSample } from './limbSample';
import { classifyRep, correctBottomAngle } from './repGrade';
import { isCompletedRep } from './repValidation';

/** Holds a 10 s rep with a pause, and bounds the memory and the cost of a frame. */
const HISTORY_DURATION_MS = 15_000;

/** The user's top is the highest start of this many reps, the current one included. */
const RECENT_REP_COUNT = 3;

/** The returned detector takes the samples of one set and gives the grade of each completed rep. */
export function createBendDetector(
  heightLossAtTarget: number,
): (sample: LimbSample) => RepGrade | null {
  let history: LimbSample[] = [];
  let previousTopHeights: number[] = [];

  function appendToHistory(sample: LimbSample): void {
    history.push(sample);
    const earliestMs = sample.timestampMs - HISTORY_DURATION_MS;
    const expiredCount = history.findIndex(({ timestampMs }) => timestampMs >= earliestMs);
    history.splice(0, expiredCount);
  }

  return function detectRep(sample) {
    const cycle = findCycle(history, sample);
    appendToHistory(sample);
    if (!cycle) return null;

    const topHeights = [...previousTopHeights, cycle.top.height].slice(-RECENT_REP_COUNT);
    // A top measured nearer to the camera can exceed the length that the limb has now.
    const topHeight = Math.min(Math.max(...topHeights), cycle.top.length);
    if (!isCompletedRep(cycle, topHeight)) return null;

    history = [sample];
    previousTopHeights = topHeights;
    return classifyRep(correctBottomAngle(heightLossAtTarget, cycle.bottom, topHeight));
  };
}
