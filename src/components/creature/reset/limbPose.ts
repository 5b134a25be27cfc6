import type { FigurePose, LimbName } from '../rendering/figurePose';
import { GRID_CENTER, type GridPoint, type PartTransform } from '../rendering/geometry';
import type { LimbTarget } from './posture';

/** Maps a segment that hangs down by `length` from the grid center onto `start` and `end`. */
function getSegmentTransform(start: GridPoint, end: GridPoint, length: number): PartTransform {
  'worklet';
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  return {
    x: start[0] - GRID_CENTER[0],
    y: start[1] - GRID_CENTER[1],
    rotation: (-Math.atan2(deltaX, deltaY) * 180) / Math.PI,
    scaleY: Math.hypot(deltaX, deltaY) / length,
  };
}

/**
 * Two-bone inverse kinematics, with `end` relative to `root`. The limb bends when `end` is nearer
 * than `length`, and stretches when it is farther.
 */
export function getLimbPose(
  name: LimbName,
  root: GridPoint,
  { end, bend, middle: middleOffset }: LimbTarget,
  length: number,
): FigurePose {
  'worklet';
  const distance = Math.hypot(end[0], end[1]);
  const bendDistance = (bend * Math.sqrt(Math.max(0, length ** 2 - distance ** 2))) / 2;
  const [middleX, middleY] = middleOffset ?? [
    end[0] / 2 + (bendDistance * end[1]) / distance,
    end[1] / 2 - (bendDistance * end[0]) / distance,
  ];
  const middle: GridPoint = [root[0] + middleX, root[1] + middleY];
  const tip: GridPoint = [root[0] + end[0], root[1] + end[1]];
  return {
    [`${name}Upper`]: getSegmentTransform(root, middle, length / 2),
    [`${name}Lower`]: getSegmentTransform(middle, tip, length / 2),
  };
}
