import { measureArms, type ArmSample } from '../repCounter/lift/armSample';
import { createLiftDetector } from '../repCounter/lift/liftDetector';
import type { Movement } from '../repCounter/movement';

const MIN_FULL_HEIGHT = -0.35;

export const armRaiseMovement: Movement<ArmSample> = {
  measureBody: measureArms,
  createDetector: () => createLiftDetector(MIN_FULL_HEIGHT),
};
