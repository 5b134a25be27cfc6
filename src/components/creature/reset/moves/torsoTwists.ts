import { getRamp, getSine } from '../../motion/waveforms';
import type { MoveAnimation, MoveAnimations } from '../moveAnimation';
import { createSymmetricLimbs, WIDE_STANCE } from '../posture';

/** `swing` moves the arm from across the belly at -1 to out at its own side at 1. */
function createSwingingArms(swing: number) {
  'worklet';
  return createSymmetricLimbs({
    end: [30 + 52 * swing - 22 * swing ** 2, 46 - 4 * swing - 26 * swing ** 2],
    bend: 0.2 - 0.3 * swing,
  });
}

/** The upper body turns from side to side over still hips, and the arms follow loosely. */
const standing: MoveAnimation = {
  periodMs: 4000,
  thumbnailPhase: 0.25,
  guides: [
    { center: [160, 218], radii: [86, 24], arcDegrees: [175, 20] },
    { center: [160, 218], radii: [86, 24], arcDegrees: [5, 160] },
  ],
  getFrame: (phase) => {
    'worklet';
    const turn = getSine(phase);
    const upcomingTurn = getSine(phase + 0.15);
    return {
      posture: {
        turn,
        pelvisOffset: [0, 2],
        arms: { left: createSwingingArms(-turn).left, right: createSwingingArms(turn).right },
        legs: WIDE_STANCE,
      },
      guideTransforms: [
        { opacity: getRamp(upcomingTurn, 0, 0.5) },
        { opacity: getRamp(-upcomingTurn, 0, 0.5) },
      ],
    };
  },
};

/** The turn is slower, and its arrows pass above the lap. */
const seated: MoveAnimation = {
  ...standing,
  periodMs: 6000,
  guides: standing.guides.map((guide) => ({ ...guide, center: [160, 194], radii: [92, 20] })),
};

export const torsoTwists: MoveAnimations = { standing, seated };
