import type { RepDetector, RepResult } from '../movement';
import type { ArmSample } from './armSample';

/** A rise of the arms from the user's own low point. */
export interface Lift {
  low: ArmSample;
  peak: ArmSample;
}

/** The smallest change of elevation that is a rise or a fall, and not jitter. */
const MIN_TRAVEL_DEGREES = 25;

/** Fraction of the way back to the low point at which a lift counts without delay. */
const MIN_RETURN_FRACTION = 0.6;

/** A fast jumping jack keeps the arms up for 400 ms; an outlier at 8 fps, for 250 ms. */
const MIN_LIFT_DURATION_MS = 300;

/** The elbows reach about 20° in a curl, and up to 40° in gestures. */
const MIN_ELBOW_DEGREES = 45;

/** In upper arm lengths. The shoulders sink further in a squat, and less after a jump. */
const MAX_SHOULDER_DROP = 1.25;

function judgeLift(lift: Lift, gradeLift: (lift: Lift) => RepResult | null): RepResult | null {
  const { low, peak } = lift;
  if (peak.elbowDegrees < MIN_ELBOW_DEGREES) return { completedRep: null, repProblem: 'armsLow' };
  if (peak.shoulder.y - low.shoulder.y > MAX_SHOULDER_DROP * peak.upperArmLength) {
    return { completedRep: null, repProblem: 'bodySinking' };
  }
  const haveBothRisen =
    peak.minElevationDegrees - low.minElevationDegrees >= MIN_TRAVEL_DEGREES / 2;
  return haveBothRisen ? gradeLift(lift) : { completedRep: null, repProblem: 'oneArmOnly' };
}

/** Detects each rise and fall of both arms, and leaves its grade to `gradeLift`. */
export function createLiftDetector(
  gradeLift: (lift: Lift) => RepResult | null,
): RepDetector<ArmSample> {
  let turns: (Lift & { nextLow: ArmSample }) | null = null;
  let riseStartMs = 0;

  return function detectRep(sample) {
    const { elevationDegrees, timestampMs } = sample;
    turns ??= { low: sample, peak: sample, nextLow: sample };
    const { low, peak, nextLow } = turns;
    const riseDegrees = peak.elevationDegrees - low.elevationDegrees;
    const hasRisen = riseDegrees >= MIN_TRAVEL_DEGREES;
    const hasReturned =
      peak.elevationDegrees - elevationDegrees >= MIN_RETURN_FRACTION * riseDegrees;
    // Tired arms, and a first press that starts at the hips, rise again from a higher low point.
    const hasRisenAgain =
      Math.min(peak.elevationDegrees, elevationDegrees) - nextLow.elevationDegrees >=
      MIN_TRAVEL_DEGREES;

    if (hasRisen && (hasReturned || hasRisenAgain)) {
      const isOutlier = timestampMs - riseStartMs < MIN_LIFT_DURATION_MS;
      turns = { low: hasReturned ? sample : nextLow, peak: sample, nextLow: sample };
      riseStartMs = turns.low.timestampMs;
      return isOutlier ? null : judgeLift({ low, peak }, gradeLift);
    }

    if (elevationDegrees <= low.elevationDegrees) turns.low = turns.peak = turns.nextLow = sample;
    else if (elevationDegrees > peak.elevationDegrees) turns.peak = turns.nextLow = sample;
    else if (elevationDegrees < nextLow.elevationDegrees) turns.nextLow = sample;
    const isLow = elevationDegrees - turns.low.elevationDegrees < MIN_TRAVEL_DEGREES / 2;
    if (isLow) riseStartMs = timestampMs;
    return null;
  };
}
