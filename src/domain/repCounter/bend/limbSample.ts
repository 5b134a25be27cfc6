import {
  measureShoulderWidth,
  measureTorso,
  PAIRED_JOINT_NAMES,
  SIDES,
  type Body,
  type PairedJoint,
} from '../body';
import { calculateAngle, calculateDistance, type Point } from '../geometry';

/** An arm in a push-up, or a leg in a squat. Lengths are in pixels. */
interface Limb {
  /** Shoulder or hip. */
  root: Point;
  /** Elbow or knee. */
  hinge: Point;
  /** Wrist or ankle. */
  support: Point;
  /** Height of `root` above `support`. */
  height: number;
  /** Distance from `root` to `support`. */
  span: number;
  /** Sum of the two segments. */
  length: number;
  /** Angle at `hinge` in the image. */
  angleDegrees: number;
}

/**
 * The measurements of one frame. Its `Limb` fields describe the taller limb, which is the nearer
 * and better tracked one, and whose height falls only when both limbs bend.
 */
export interface LimbSample extends Limb {
  timestampMs: number;
  visibleLimbs: Limb[];
  meanAngleDegrees: number;
  /** Length or width of the torso in pixels, whichever is greater; 0 when it is hidden. */
  torsoSize: number;
  shoulderWidth: number;
}

export type LimbJoints = readonly [root: PairedJoint, hinge: PairedJoint, support: PairedJoint];

function findVisibleLimbs(limbJoints: LimbJoints, body: Body): Limb[] {
  return SIDES.flatMap((side) => {
    const [root, hinge, support] = limbJoints.map((joint) => body[PAIRED_JOINT_NAMES[joint][side]]);
    if (!root || !hinge || !support) return [];
    return {
      root,
      hinge,
      support,
      height: support.y - root.y,
      span: calculateDistance(root, support),
      length: calculateDistance(root, hinge) + calculateDistance(hinge, support),
      angleDegrees: calculateAngle(root, hinge, support),
    };
  });
}

/** Returns null unless all three joints of at least one limb are visible. */
export function measureLimbs(
  limbJoints: LimbJoints,
  body: Body,
  timestampMs: number,
): LimbSample | null {
  const visibleLimbs = findVisibleLimbs(limbJoints, body);
  if (visibleLimbs.length === 0) return null;
  const tallerLimb = visibleLimbs.reduce((taller, limb) =>
    limb.height > taller.height ? limb : taller,
  );
  const angleSum = visibleLimbs.reduce((sum, limb) => sum + limb.angleDegrees, 0);
  // A spread of `tallerLimb` costs several times as much in an interpreter.
  const { root, hinge, support, height, span, length, angleDegrees } = tallerLimb;
  return {
    root,
    hinge,
    support,
    height,
    span,
    length,
    angleDegrees,
    timestampMs,
    visibleLimbs,
    meanAngleDegrees: angleSum / visibleLimbs.length,
    torsoSize: measureTorso(body),
    shoulderWidth: measureShoulderWidth(body),
  };
}

/**
 * Returns the body's size in `sample` relative to `reference`: below 1 if it moved away from the
 * camera. Foreshortening only shrinks a rigid part, so the part that shrank least is the estimate.
 */
export function estimateScale(reference: LimbSample, sample: LimbSample): number {
  const lowerSegmentScale =
    calculateDistance(sample.hinge, sample.support) /
    calculateDistance(reference.hinge, reference.support);
  const torsoScale = reference.torsoSize > 0 ? sample.torsoSize / reference.torsoSize : 0;
  return Math.min(1, Math.max(lowerSegmentScale, torsoScale));
}
