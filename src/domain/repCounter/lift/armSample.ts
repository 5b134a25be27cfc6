import { calculateDistance, calculateTilt, MAX_UPRIGHT_TILT_DEGREES } from '../geometry';
import { findMidpoint, type Body } from '../jointFilter';
import type { TrackingProblem } from '../movement';

export interface ArmSample {
  timestampMs: number;
  /** Height of the elbows above the shoulders, in upper arm lengths. */
  height: number;
}

export function measureArms(body: Body, timestampMs: number): ArmSample | TrackingProblem {
  const shoulder = findMidpoint(body, 'Shoulder');
  if (!shoulder) return 'shouldersHidden';
  const hip = findMidpoint(body, 'Hip');
  if (hip && calculateTilt(shoulder, hip) > MAX_UPRIGHT_TILT_DEGREES) return 'outOfPosition';
  const heights = (['left', 'right'] as const).flatMap((side) => {
    const root = body[`${side}Shoulder`];
    const elbow = body[`${side}Elbow`];
    return root && elbow ? (root.y - elbow.y) / calculateDistance(root, elbow) : [];
  });
  return heights.length > 0 ? { timestampMs, height: Math.max(...heights) } : 'armsHidden';
}
