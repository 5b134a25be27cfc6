import type { Side } from '../rendering/figurePose';
import type { GridPoint } from '../rendering/geometry';
import { RIG, type LimbTarget } from './posture';

/** Distance by which the seated rig, with its guides, is drawn below the standing rig. */
export const SEATED_DROP = 20;

/** Where the right hand rests, relative to the pelvis. The left hand mirrors it. */
export const LAP_POINT: GridPoint = [22, -1];
export const SEAT_EDGE_POINT: GridPoint = [47, 5];

/** Returns the arm whose hand stays on `point` while the upper body leans by `lean` degrees. */
export function createRestingArm(side: Side, point: GridPoint, lean: number): LimbTarget {
  'worklet';
  const direction = side === 'left' ? -1 : 1;
  const cosine = Math.cos((lean * Math.PI) / 180);
  const sine = Math.sin((lean * Math.PI) / 180);
  const x = direction * point[0];
  const y = point[1];
  return {
    end: [
      x * cosine + y * sine - direction * RIG.shoulderHalfWidth,
      y * cosine - x * sine + RIG.hipY - RIG.shoulderY,
    ],
    bend: 0.7 * direction,
  };
}

export function createHandsOnLap(lean: number): Record<Side, LimbTarget> {
  'worklet';
  return {
    left: createRestingArm('left', LAP_POINT, lean),
    right: createRestingArm('right', LAP_POINT, lean),
  };
}

export const HANDS_ON_LAP = createHandsOnLap(0);

/** Returns `from` at a `fraction` of 0, and `to` at 1. */
export function interpolateLimb(from: LimbTarget, to: LimbTarget, fraction: number): LimbTarget {
  'worklet';
  return {
    end: [
      from.end[0] + (to.end[0] - from.end[0]) * fraction,
      from.end[1] + (to.end[1] - from.end[1]) * fraction,
    ],
    bend: from.bend + (to.bend - from.bend) * fraction,
  };
}
