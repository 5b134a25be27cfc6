import { measureArms, measureTorsoTilt, type ArmSample } from '../repCounter/lift/armSample';
import { createLiftDetector, type Lift } from '../repCounter/lift/liftDetector';
import type { Movement, RepResult } from '../repCounter/movement';

/** Shoulder height is 90°, and the tolerance is that of a push-up or a squat. */
const MIN_FULL_DEGREES = 70;

function gradeLift({ peak }: Lift): RepResult {
  return { completedRep: peak.elevationDegrees >= MIN_FULL_DEGREES ? 'full' : 'partial' };
}

/** A lateral raise, a front raise or an overhead press, seated or standing. */
export const armRaiseMovement: Movement<ArmSample> = {
  measureBody: measureArms,
  measureRoll: measureTorsoTilt,
  createDetector: () => createLiftDetector({ maxShoulderDrop: 0.6, gradeLift }),
};
