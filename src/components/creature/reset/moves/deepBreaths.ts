import { getRamp } from '../../motion/waveforms';
import { scaleUniformly } from '../../rendering/geometry';
import type { MoveAnimation, MoveAnimations } from '../moveAnimation';
import { createSymmetricLimbs } from '../posture';

/** In for 4 s as the arms open, a hold of 1 s, and out for 5 s as the hands return to the belly. */
const animation: MoveAnimation = {
  periodMs: 10_000,
  thumbnailPhase: 0.4,
  guides: [
    { center: [160, 166], radii: [122, 122] },
    { center: [160, 166], radii: [144, 144] },
  ],
  getFrame: (phase) => {
    'worklet';
    const inhalation = getRamp(phase, 0, 0.4) - getRamp(phase, 0.5, 1);
    const ringScale = scaleUniformly(0.62 + 0.38 * inhalation);
    return {
      posture: {
        inhalation,
        eyeClosure: 1,
        shoulderOffset: [5 * inhalation, -6 * inhalation],
        arms: createSymmetricLimbs({
          end: [-15 + 68 * inhalation, 40],
          bend: 0.8 * (1 - inhalation),
        }),
      },
      guideTransforms: [
        { ...ringScale, opacity: 0.2 + 0.35 * inhalation },
        { ...ringScale, opacity: 0.08 + 0.2 * inhalation },
      ],
    };
  },
};

/** Only the upper body moves, so it moves alike on the chair. */
export const deepBreaths: MoveAnimations = { standing: animation, seated: animation };
