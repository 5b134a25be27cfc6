import { getCosine, getSine } from '../../motion/waveforms';
import type { MoveAnimation, MoveAnimations } from '../moveAnimation';
import { createSymmetricLimbs, WIDE_STANCE } from '../posture';
import { createHandsOnLap } from '../seatedPosture';

/** Hands on the hips, which circle under a steady head. */
const standing: MoveAnimation = {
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

/** The hips stay on the seat, and the upper body circles above them. */
const seated: MoveAnimation = {
  periodMs: 5000,
  thumbnailPhase: 0.18,
  guides: [
    { center: [160, 140], radii: [128, 30], arcDegrees: [218, 128] },
    { center: [160, 140], radii: [128, 30], arcDegrees: [52, -38] },
  ],
  getFrame: (phase) => {
    'worklet';
    const sway = getSine(phase);
    const lean = 18 * sway;
    return {
      posture: {
        lean,
        forwardLean: 0.35 + 0.65 * getCosine(phase),
        shoulderOffset: [2, 3 + 3 * getCosine(phase)],
        headTilt: -8 * sway,
        arms: createHandsOnLap(lean),
        happiness: 1,
      },
      guideTransforms: [{ opacity: 0.7 - 0.3 * sway }, { opacity: 0.7 + 0.3 * sway }],
    };
  },
};

export const hipCircles: MoveAnimations = { standing, seated };
