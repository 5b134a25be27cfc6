import { getAlternatingHolds } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';
import { createRaisedArms, WIDE_STANCE } from '../posture';

/** One arm overhead and a lean away from it, a hold, and then the other side. */
export const sideBends: MoveAnimation = {
  periodMs: 10_000,
  thumbnailPhase: 0.25,
  guides: [
    { center: [160, 170], radii: [132, 132], arcDegrees: [-6, 26] },
    { center: [160, 170], radii: [132, 132], arcDegrees: [186, 154] },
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
        arms: {
          left: createRaisedArms(right + 0.12 * left).left,
          right: createRaisedArms(left + 0.12 * right).right,
        },
        legs: WIDE_STANCE,
        eyeClosure: 1,
      },
      guideTransforms: [
        { opacity: right, rotation: -20 * (1 - right) },
        { opacity: left, rotation: 20 * (1 - left) },
      ],
    };
  },
};
