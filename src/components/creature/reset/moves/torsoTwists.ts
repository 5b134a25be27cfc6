import { getCosine, getRamp, getSine } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';
import { createSymmetricLimbs, WIDE_STANCE } from '../posture';

/** `swing` moves the arm from across the belly at -1 to out at its own side at 1. */
function createSwingingArms(swing: number) {
  'worklet';
  return createSymmetricLimbs({
    end: [28 + 56 * swing - 20 * swing ** 2, 56 + 4 * swing - 36 * swing ** 2],
    bend: 0.3 - 0.5 * swing,
  });
}

/** The upper body turns from side to side over still hips, and the arms follow loosely. */
export const torsoTwists: MoveAnimation = {
  periodMs: 4000,
  thumbnailPhase: 0.17,
  guides: [
    { center: [160, 212], radii: [78, 22], arcDegrees: [175, 20] },
    { center: [160, 212], radii: [78, 22], arcDegrees: [5, 160] },
  ],
  getFrame: (phase) => {
    'worklet';
    const turn = getSine(phase);
    const turnSpeed = getCosine(phase);
    return {
      posture: {
        turn,
        pelvisOffset: [0, 2],
        arms: { left: createSwingingArms(-turn).left, right: createSwingingArms(turn).right },
        legs: WIDE_STANCE,
      },
      guideTransforms: [
        { opacity: getRamp(turnSpeed, 0, 0.5) },
        { opacity: getRamp(-turnSpeed, 0, 0.5) },
      ],
    };
  },
};
