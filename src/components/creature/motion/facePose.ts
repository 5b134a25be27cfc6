import type { Appearance } from '../drawing/appearance';
import type { FigurePose } from '../rendering/figurePose';

export type CreatureExpression = 'calm' | 'happy' | 'dozing';

/** The `eyeClosure` above which the closed eyes replace the flattened open eyes. */
const CLOSED_EYES_THRESHOLD = 0.7;

/** `happiness` fades from the calm face at 0 to the happy face at 1. `eyeClosure` is 0 to 1. */
export function getFacePose(
  { hasClosedEyes }: Appearance,
  happiness: number,
  eyeClosure: number,
): FigurePose {
  'worklet';
  const areEyesClosed = hasClosedEyes || eyeClosure > CLOSED_EYES_THRESHOLD;
  return {
    calmFace: { opacity: 1 - happiness },
    happyFace: { opacity: happiness },
    openEyes: { opacity: areEyesClosed ? 0 : 1, scaleY: 1 - 0.9 * eyeClosure },
    closedEyes: { opacity: areEyesClosed ? 1 : 0 },
  };
}
