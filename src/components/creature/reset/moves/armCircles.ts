import { getCosine, getSine } from '../../motion/waveforms';
import type { MoveAnimation, MoveAnimations } from '../moveAnimation';
import { createSymmetricLimbs } from '../posture';

/** Arms out to the sides, with the hands drawing circles. */
const animation: MoveAnimation = {
  periodMs: 2000,
  thumbnailPhase: 0.9,
  guides: [
    { center: [254, 172], radii: [35, 35], arcDegrees: [-110, 110] },
    { center: [66, 172], radii: [35, 35], arcDegrees: [290, 70] },
  ],
  getFrame: (phase) => {
    'worklet';
    const drop = getCosine(phase);
    return {
      posture: {
        shoulderOffset: [0, 2 * drop],
        arms: createSymmetricLimbs({ end: [69 - 13 * getSine(phase), 18 * drop], bend: 0 }),
        legs: createSymmetricLimbs({ end: [8, 0], bend: 0 }),
      },
      guideTransforms: [{ rotation: 360 * phase }, { rotation: -360 * phase }],
    };
  },
};

/** Only the upper body moves, so it moves alike on the chair. */
export const armCircles: MoveAnimations = { standing: animation, seated: animation };
