import type { RepDetector, RepResult } from '../movement';
import { findCycle, type Cycle } from './cycle';
import { estimateScale, type LimbSample } from './limbSample';
import { gradeBottom, type LimbModel } from './repGrade';
import { classifyDescent, hasReachedTiredTop, hasReturnedToTop } from './repValidation';

/** Holds a 10 s rep with a pause, and bounds the memory and the cost of a frame. */
const HISTORY_DURATION_MS = 15_000;

/** The user's top is the highest start of this many reps, the current one included. */
const RECENT_REP_COUNT = 3;

/** A rise that gains no height for this long has ended. */
const RISE_TIMEOUT_MS = 250;

/** Detects the reps of a limb that bends under the body and straightens again. */
export function createBendDetector(model: LimbModel): RepDetector<LimbSample> {
  let history: LimbSample[] = [];
  let previousTopHeights: number[] = [];
  /** The top of this set that showed the limb's length best. */
  let straightestTop: LimbSample | null = null;
  let minImageDegrees = Infinity;
  /** A cycle that rose to a tired top only. It counts unless the rise continues. */
  let pendingCycle: Cycle | null = null;

  function appendToHistory(sample: LimbSample): void {
    history.push(sample);
    const earliestMs = sample.timestampMs - HISTORY_DURATION_MS;
    const expiredCount = history.findIndex(({ timestampMs }) => timestampMs >= earliestMs);
    history.splice(0, expiredCount);
  }

  /** A tired top that bends toward the camera looks shorter than the limb is. */
  function estimateLimbLength(top: LimbSample): number {
    if (!straightestTop) return top.length;
    return Math.max(top.length, straightestTop.length * estimateScale(straightestTop, top));
  }

  function listTopHeights(top: LimbSample): number[] {
    return [...previousTopHeights, top.height].slice(-RECENT_REP_COUNT);
  }

  function getTopHeight(top: LimbSample): number {
    // A top measured nearer to the camera can exceed the length that the limb has now.
    return Math.min(Math.max(...listTopHeights(top)), top.length);
  }

  function completeRep({ top, bottom, end }: Cycle): RepResult {
    const limbLength = estimateLimbLength(top);
    const isDeep = 1 - bottom.height / getTopHeight(top) >= model.fullRepHeightLoss;
    history = history.slice(history.indexOf(end));
    previousTopHeights = listTopHeights(top);
    if (top.length === limbLength) straightestTop = top;
    minImageDegrees = Math.min(minImageDegrees, bottom.meanAngleDegrees);
    pendingCycle = null;
    if (isDeep) return { completedRep: 'full' };
    return gradeBottom({ sample: bottom, limbLength, minImageDegrees }, model);
  }

  function judgeCycle(cycle: Cycle): RepResult | null {
    const limbLength = estimateLimbLength(cycle.top);
    const descentKind = classifyDescent(cycle, limbLength, model);
    if (descentKind === 'other') return null;
    if (descentKind === 'pulse') return { completedRep: null, repProblem: 'topLow' };
    const hasReturned = hasReturnedToTop(cycle, getTopHeight(cycle.top));
    if (descentKind === 'unclear') {
      return hasReturned ? { completedRep: null, repProblem: 'depthHidden' } : null;
    }
    if (hasReturned) return completeRep(cycle);
    const isHighest = !pendingCycle || cycle.end.height > pendingCycle.end.height;
    if (isHighest && hasReachedTiredTop(cycle, limbLength)) pendingCycle = cycle;
    return null;
  }

  function completePendingRep(timestampMs: number): RepResult | null {
    if (!pendingCycle || timestampMs - pendingCycle.end.timestampMs < RISE_TIMEOUT_MS) return null;
    return completeRep(pendingCycle);
  }

  return function detectRep(sample) {
    const cycle = findCycle(history, sample);
    appendToHistory(sample);
    return (cycle && judgeCycle(cycle)) ?? completePendingRep(sample.timestampMs);
  };
}
