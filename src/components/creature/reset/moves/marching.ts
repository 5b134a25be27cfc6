import { getPulse, getSine } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';
import { getLimbEnd, type LimbTarget } from '../posture';

/** `lift` raises the knee from standing at 0 to hip height at 1. */
function createSteppingLeg(lift: number): LimbTarget {
  'worklet';
  return { end: [28 * lift, -33 * lift], bend: 1 };
}

/** `swing` moves the bent arm from behind the body at -1 to in front of it at 1. */
function createSwingingArm(swing: number): LimbTarget {
  'worklet';
  return { end: getLimbEnd(22 + 58 * swing, 56), bend: -1 };
}

/** Knees lift in turn with the opposite arm. The body faces right, which shows the knees bend. */
export const marching: MoveAnimation = {
  periodMs: 1875,
  thumbnailPhase: 0.25,
  guides: [],
  getFrame: (phase) => {
    'worklet';
    const rightLift = getPulse(phase, 0, 0.5);
    const leftLift = getPulse(phase, 0.5, 1);
    const swing = getSine(phase);
    return {
      posture: {
        turn: 0.7,
        pelvisOffset: [0, -4 * (rightLift + leftLift)],
        headTilt: -3 * swing,
        arms: { left: createSwingingArm(swing), right: createSwingingArm(-swing) },
        legs: { left: createSteppingLeg(leftLift), right: createSteppingLeg(rightLift) },
      },
      guideTransforms: [],
    };
  },
};
