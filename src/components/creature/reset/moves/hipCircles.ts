import { getCosine, getSine } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';
import { createSymmetricLimbs, WIDE_STANCE } from '../posture';

/** Hands on the hips, which circle under a steady head. */
export const hipCircles: MoveAnimation = {
  periodMs: 3000,
  thumbnailPhase: 0.25,
  guides: [
    { center: [160, 232], radii: [84, 22], arcDegrees: [222, 115] },
    { center: [160, 232], radii: [84, 22], arcDegrees: [65, -42] },
  ],
  getFrame: (phase) => {
    'worklet';
    const sway = getSine(phase);
    const forwardShift = getCosine(phase);
    return {
      posture: {
        pelvisOffset: [21 * sway, 5 + 5 * forwardShift],
        lean: -15 * sway,
        headTilt: 12 * sway,
        inhalation: 0.25 + 0.25 * forwardShift,
        arms: createSymmetricLimbs({ end: [8, 43], bend: 0.9 }),
        legs: WIDE_STANCE,
        happiness: 1,
      },
      guideTransforms: [{ opacity: 0.7 - 0.3 * sway }, { opacity: 0.7 + 0.3 * sway }],
    };
  },
};
