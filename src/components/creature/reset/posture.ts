import type { Side } from '../rendering/figurePose';
import type { GridPoint } from '../rendering/geometry';

/** Dimensions of the long-limbed rig when it stands upright, in grid units. */
export const RIG = {
  centerX: 160,
  neckY: 152,
  shoulderY: 172,
  hipY: 223,
  shoulderHalfWidth: 25,
  armLength: 68,
  legLength: 60,
} as const;

export interface LimbTarget {
  /** A hand relative to its shoulder, or a foot relative to its resting position. */
  end: GridPoint;
  /**
   * Where the elbow or knee points when the limb hangs down: left at -1, right at 1, and toward the
   * viewer at 0, which foreshortens the limb.
   */
  bend: number;
  /** The elbow or knee relative to its shoulder or hip. It replaces the one that `bend` gives. */
  middle?: GridPoint;
}

/** A body position. Lengths are in grid units and angles in degrees, clockwise. */
export interface Posture {
  pelvisOffset: GridPoint;
  /** Rotation of the upper body about the pelvis. */
  lean: number;
  /** Lean of the upper body toward the viewer, up to 1. A negative value leans back. */
  forwardLean: number;
  /** Rotation of the upper body about the spine, from -1 (facing left) to 1 (facing right). */
  turn: number;
  headTilt: number;
  /** Offset of the right shoulder. The left shoulder mirrors it. */
  shoulderOffset: GridPoint;
  /** Distance of each hip from the spine. */
  hipHalfWidth: number;
  /** Expansion of the chest, 0 to 1. */
  inhalation: number;
  arms: Record<Side, LimbTarget>;
  legs: Record<Side, LimbTarget>;
  eyeClosure: number;
  happiness: number;
}

/** Returns `right` together with its mirror image. */
export function createSymmetricLimbs(right: LimbTarget): Record<Side, LimbTarget> {
  'worklet';
  return { right, left: { end: [-right.end[0], right.end[1]], bend: -right.bend } };
}

/** Returns the end of a limb at `degrees` from hanging down: 90 is to the right and 180 is up. */
export function getLimbEnd(degrees: number, length: number): GridPoint {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return [length * Math.sin(radians), length * Math.cos(radians)];
}

/** `lift` sweeps the arms from hanging at 0 to stretched overhead at 1. */
export function createRaisedArms(lift: number): Record<Side, LimbTarget> {
  'worklet';
  return createSymmetricLimbs({ end: getLimbEnd(28 + 119 * lift, 58 + 34 * lift), bend: 0 });
}

export const STANDING_POSTURE: Posture = {
  pelvisOffset: [0, 0],
  lean: 0,
  forwardLean: 0,
  turn: 0,
  headTilt: 0,
  shoulderOffset: [0, 0],
  hipHalfWidth: 15,
  inhalation: 0,
  arms: createRaisedArms(0),
  legs: createSymmetricLimbs({ end: [2, 0], bend: 0.5 }),
  eyeClosure: 0,
  happiness: 0,
};

export const WIDE_STANCE = createSymmetricLimbs({ end: [13, 0], bend: 0.3 });
