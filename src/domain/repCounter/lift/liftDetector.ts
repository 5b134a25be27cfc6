import type { RepDetector, RepResult } from '../movement';
import type { ArmSample } from './armSample';

/** A rise of the arms from the user's own low point. */
export interface Lift {
  low: ArmSample;
  /** The last sample near `low`. The user may have walked or sat down since `low` itself. */
  start: ArmSample;
  peak: ArmSample;
}

export interface LiftRules {
  /** In upper arm lengths. The shoulders sink further in a squat, a dip or a push-up. */
  maxShoulderDrop: number;
  /** Returns null for a lift that belongs to another movement. */
  gradeLift(lift: Lift): RepResult | null;
}

/** The smallest change of elevation that is a rise or a fall, and not jitter. */
const MIN_TRAVEL_DEGREES = 25;

/** Fraction of the way back to the low point at which a lift counts without delay. */
const MIN_RETURN_FRACTION = 0.6;

/** A fast jumping jack keeps the arms up for 400 ms; an outlier at 8 fps, for 250 ms. */
const MIN_LIFT_DURATION_MS = 300;

/** The elbows reach about 20° in a curl, and up to 40° in gestures. */
const MIN_ELBOW_DEGREES = 45;

/** The forearms pass 70° in a full raise, and hang below 40° in a row. */
const MIN_FOREARM_DEGREES = 45;

/** A row bends the elbow further. A straight arm that points at the camera can also seem to hang. */
const MIN_STRAIGHT_HINGE_DEGREES = 135;

/** A pose model can collapse the skeleton for a few frames. No arm shrinks to this fraction so fast. */
const MIN_LENGTH_RATIO = 0.65;
const COLLAPSE_TIMEOUT_MS = 200;

function hasCollapsed(previous: ArmSample, sample: ArmSample): boolean {
  return (
    sample.timestampMs - previous.timestampMs < COLLAPSE_TIMEOUT_MS &&
    sample.upperArmLength < MIN_LENGTH_RATIO * previous.upperArmLength
  );
}

/** A hand that enters the image raises the measured elevation, so then the elbows must show the rise. */
function haveElbowsRisen({ low, peak }: Lift): boolean {
  const hasHandAppeared = low.forearmDegrees === null && peak.forearmDegrees !== null;
  if (hasHandAppeared && peak.elbowDegrees - low.elbowDegrees < MIN_TRAVEL_DEGREES) return false;
  return peak.elbowDegrees >= MIN_ELBOW_DEGREES;
}

function isHandHanging({ forearmDegrees, hingeDegrees }: ArmSample): boolean {
  if (forearmDegrees === null) return false;
  return forearmDegrees < MIN_FOREARM_DEGREES && hingeDegrees < MIN_STRAIGHT_HINGE_DEGREES;
}

function judgeLift(lift: Lift, rules: LiftRules): RepResult | null {
  const { low, start, peak } = lift;
  if (!haveElbowsRisen(lift)) return { completedRep: null, repProblem: 'armsLow' };
  if (isHandHanging(peak)) return { completedRep: null, repProblem: 'handsLow' };
  if (peak.shoulder.y - start.shoulder.y > rules.maxShoulderDrop * peak.upperArmLength) {
    return { completedRep: null, repProblem: 'bodySinking' };
  }
  const haveBothRisen =
    peak.minElevationDegrees - low.minElevationDegrees >= MIN_TRAVEL_DEGREES / 2;
  return haveBothRisen ? rules.gradeLift(lift) : { completedRep: null, repProblem: 'oneArmOnly' };
}

/** Detects each rise and fall of both arms. */
export function createLiftDetector(rules: LiftRules): RepDetector<ArmSample> {
  let turns: (Lift & { nextLow: ArmSample }) | null = null;
  let previousSample: ArmSample | null = null;

  return function detectRep(sample) {
    if (previousSample && hasCollapsed(previousSample, sample)) return null;
    previousSample = sample;

    const { elevationDegrees, timestampMs } = sample;
    turns ??= { low: sample, start: sample, peak: sample, nextLow: sample };
    const { low, start, peak, nextLow } = turns;
    const riseDegrees = peak.elevationDegrees - low.elevationDegrees;
    const hasRisen = riseDegrees >= MIN_TRAVEL_DEGREES;
    const hasReturned =
      peak.elevationDegrees - elevationDegrees >= MIN_RETURN_FRACTION * riseDegrees;
    // Tired arms, and a first press that starts at the hips, rise again from a higher low point.
    const hasRisenAgain =
      Math.min(peak.elevationDegrees, elevationDegrees) - nextLow.elevationDegrees >=
      MIN_TRAVEL_DEGREES;

    if (hasRisen && (hasReturned || hasRisenAgain)) {
      const newLow = hasReturned ? sample : nextLow;
      turns = { low: newLow, start: newLow, peak: sample, nextLow: sample };
      const isOutlier = timestampMs - start.timestampMs < MIN_LIFT_DURATION_MS;
      return isOutlier ? null : judgeLift({ low, start, peak }, rules);
    }

    if (elevationDegrees <= low.elevationDegrees) turns.low = turns.peak = turns.nextLow = sample;
    else if (elevationDegrees > peak.elevationDegrees) turns.peak = turns.nextLow = sample;
    else if (elevationDegrees < nextLow.elevationDegrees) turns.nextLow = sample;
    const isLow = elevationDegrees - turns.low.elevationDegrees < MIN_TRAVEL_DEGREES / 2;
    if (isLow) turns.start = sample;
    return null;
  };
}
