import { getAlternatingHolds, getRamp } from '../../motion/waveforms';
import { overridePosture, type MoveAnimation, type MoveAnimations } from '../moveAnimation';
import { createRaisedArms, WIDE_STANCE } from '../posture';
import { createRestingArm, interpolateLimb, SEAT_EDGE_POINT } from '../seatedPosture';

/** One arm overhead and a lean away from it, a hold, and then the other side. */
const standing: MoveAnimation = {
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

/** The lower hand holds the seat. */
const seated = overridePosture(standing, ({ arms, lean }, phase) => {
  'worklet';
  const { right, left } = getAlternatingHolds(phase);
  const leftRestingArm = createRestingArm('left', SEAT_EDGE_POINT, Math.min(0, lean));
  const rightRestingArm = createRestingArm('right', SEAT_EDGE_POINT, Math.max(0, lean));
  return {
    pelvisOffset: [0, 0],
    arms: {
      left: interpolateLimb(leftRestingArm, arms.left, getRamp(right, 0, 0.5)),
      right: interpolateLimb(rightRestingArm, arms.right, getRamp(left, 0, 0.5)),
    },
  };
});

export const sideBends: MoveAnimations = { standing, seated };
