import type { PairedJoint } from '../repCounter/body';
import { calculateDistance } from '../repCounter/geometry';
import { measureArms, measureTorsoTilt, type ArmSample } from '../repCounter/lift/armSample';
import { createLiftDetector, type Lift } from '../repCounter/lift/liftDetector';
import type { Movement, RepResult } from '../repCounter/movement';

/** The arms of a full jumping jack pass shoulder height. */
const MIN_FULL_DEGREES = 90;

/** A jumping jack starts with the arms down, unlike a press. */
const MAX_START_DEGREES = 70;

/** The forearms start at up to 90°. A press that starts with low elbows has them above 140°. */
const MAX_START_FOREARM_DEGREES = 120;

/** A runner's arms swing up to about 50°. */
const MIN_PARTIAL_DEGREES = 60;

/** With the legs out of view, the arms must swing up within this time or go overhead. */
const MAX_SWING_DURATION_MS = 500;
const MIN_OVERHEAD_DEGREES = 130;

/**
 * How much further apart the legs must be at the peak, in upper arm lengths. A jump opens the ankles
 * by 0.8 or more, and the knees by half as much.
 */
const MIN_SPREAD_GAINS = [
  ['Ankle', 0.35],
  ['Knee', 0.17],
] as const;

function measureSpread({ body }: ArmSample, joint: PairedJoint): number | null {
  const left = body[`left${joint}`];
  const right = body[`right${joint}`];
  return left && right ? calculateDistance(left, right) : null;
}

function judgeLegs({ start, peak }: Lift): 'opened' | 'still' | 'hidden' {
  for (const [joint, minGain] of MIN_SPREAD_GAINS) {
    const startSpread = measureSpread(start, joint);
    const peakSpread = measureSpread(peak, joint);
    if (startSpread === null || peakSpread === null) continue;
    return peakSpread - startSpread < minGain * peak.upperArmLength ? 'still' : 'opened';
  }
  return 'hidden';
}

function isSlowRaise({ start, peak }: Lift): boolean {
  const riseDurationMs = peak.timestampMs - start.timestampMs;
  return riseDurationMs > MAX_SWING_DURATION_MS && peak.elevationDegrees < MIN_OVERHEAD_DEGREES;
}

function isPress({ low }: Lift): boolean {
  return (
    low.elevationDegrees > MAX_START_DEGREES ||
    (low.forearmDegrees ?? 0) > MAX_START_FOREARM_DEGREES
  );
}

function gradeLift(lift: Lift): RepResult | null {
  const { elevationDegrees } = lift.peak;
  const legs = judgeLegs(lift);
  if (legs === 'still') return { completedRep: null, repProblem: 'feetStill' };
  if (legs === 'hidden' && isSlowRaise(lift))
    return { completedRep: null, repProblem: 'feetHidden' };
  if (isPress(lift)) return null;
  if (elevationDegrees < MIN_PARTIAL_DEGREES) return { completedRep: null, repProblem: 'armsLow' };
  return { completedRep: elevationDegrees >= MIN_FULL_DEGREES ? 'full' : 'partial' };
}

export const jumpingJackMovement: Movement<ArmSample> = {
  measureBody: measureArms,
  measureRoll: measureTorsoTilt,
  // The lift can start in the air, from where the shoulders fall by the height of the jump.
  createDetector: () => createLiftDetector({ maxShoulderDrop: 1.25, gradeLift }),
};
