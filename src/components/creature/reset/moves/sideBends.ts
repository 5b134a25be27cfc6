import { getAlternatingHolds } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';
import { createSymmetricLimbs, getLimbEnd, WIDE_STANCE } from '../posture';

/** `lift` raises the arm from the side at 0 to overhead at 1. */
function createRaisedArms(lift: number) {
  'worklet';
  return createSymmetricLimbs({ end: getLimbEnd(20 + 138 * lift, 68 + 32 * lift), bend: 0 });
}

/** One arm overhead and a lean away from it, a hold, and then the other side. */
export const sideBends: MoveAnimation = {
  periodMs: 10_000,
  thumbnailPhase: 0.25,
  guides: [
    { center: [160, 170], radii: [132, 132], arcDegrees: [-18, 16] },
    { center: [160, 170], radii: [132, 132], arcDegrees: [198, 164] },
  ],
  getFrame: (phase) => {
    'worklet';
    const { right, left } = getAlternatingHolds(phase);
    const bend = right - left;
    return {
      posture: {
        pelvisOffset: [-10 * bend, 1],
        lean: 24 * bend,
        headTilt: 8 * bend,
        arms: { left: createRaisedArms(right).left, right: createRaisedArms(left).right },
        legs: WIDE_STANCE,
        eyeClosure: 1,
      },
      guideTransforms: [
        { opacity: right, rotation: -30 * (1 - right) },
        { opacity: left, rotation: 30 * (1 - left) },
      ],
    };
  },
};
