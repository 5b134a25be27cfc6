import type { Stance } from '../../../domain/dailyReset/resetMoves';
import type { GridPoint, PartTransform } from '../rendering/geometry';
import { STANDING_POSTURE, type Posture } from './posture';

/** An elliptical arc that shows the path of a movement. */
export interface MotionGuide {
  center: GridPoint;
  radii: GridPoint;
  /** Clockwise from 3 o'clock, with an arrowhead at `end`. Omitted for a closed ring. */
  arcDegrees?: readonly [start: number, end: number];
}

export interface MoveFrame {
  /** The fields that differ from `STANDING_POSTURE`. */
  posture: Partial<Posture>;
  /** The transform of each guide about its center, by index. */
  guideTransforms: readonly PartTransform[];
}

export interface MoveAnimation {
  /** Duration of one cycle. It divides 60 s, so that a move ends on a complete cycle. */
  periodMs: number;
  /** The phase whose frame best identifies the move. */
  thumbnailPhase: number;
  /** The creature faces right, with its right limbs behind its body. */
  isSideView?: boolean;
  guides: readonly MotionGuide[];
  /** A worklet. `phase` runs from 0 to 1, and both ends give the same frame. */
  getFrame: (phase: number) => MoveFrame;
}

export type MoveAnimations = Record<Stance, MoveAnimation>;

/** Returns `animation` with the fields from `getChanges`, a worklet, replaced in each posture. */
export function overridePosture(
  animation: MoveAnimation,
  getChanges: (posture: Posture, phase: number) => Partial<Posture>,
): MoveAnimation {
  const { getFrame } = animation;
  return {
    ...animation,
    getFrame: (phase) => {
      'worklet';
      const frame = getFrame(phase);
      const posture = { ...STANDING_POSTURE, ...frame.posture };
      return { ...frame, posture: { ...posture, ...getChanges(posture, phase) } };
    },
  };
}
