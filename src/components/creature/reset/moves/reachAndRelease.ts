import { getPulse, getRamp } from '../../motion/waveforms';
import { overridePosture, type MoveAnimation, type MoveAnimations } from '../moveAnimation';
import { createRaisedArms, createSymmetricLimbs } from '../posture';
import { HANDS_ON_LAP, interpolateLimb } from '../seatedPosture';

/** Both arms sweep overhead and stretch, and then float down as the knees soften. */
const standing: MoveAnimation = {
  periodMs: 7500,
  thumbnailPhase: 0.4,
  guides: [
    { center: [176, 160], radii: [116, 116], arcDegrees: [5, -42] },
    { center: [144, 160], radii: [116, 116], arcDegrees: [175, 222] },
    { center: [176, 160], radii: [116, 116], arcDegrees: [-10, 37] },
    { center: [144, 160], radii: [116, 116], arcDegrees: [190, 143] },
  ],
  getFrame: (phase) => {
    'worklet';
    const reach = getRamp(phase, 0, 0.4) - getRamp(phase, 0.55, 0.85);
    const kneeBend = getPulse(phase, 0.68, 1);
    const upArrow = { opacity: getRamp(phase, 0, 0.1) - getRamp(phase, 0.42, 0.5) };
    const downArrow = { opacity: getRamp(phase, 0.52, 0.6) - getRamp(phase, 0.82, 0.92) };
    return {
      posture: {
        pelvisOffset: [0, 9 * kneeBend - 6 * reach],
        shoulderOffset: [4 * reach, -3 * reach],
        inhalation: 0.5 * reach,
        arms: createRaisedArms(reach),
        eyeClosure: 1,
        happiness: getRamp(phase, 0.28, 0.3) - getRamp(phase, 0.6, 0.62),
      },
      guideTransforms: [upArrow, upArrow, downArrow, downArrow],
    };
  },
};

/** The hands start and end on the lap. */
const seated = overridePosture(standing, ({ arms }, phase) => {
  'worklet';
  const distanceFromLap = getRamp(phase, 0, 0.16) - getRamp(phase, 0.72, 0.95);
  return {
    pelvisOffset: [0, 0],
    arms: createSymmetricLimbs(interpolateLimb(HANDS_ON_LAP.right, arms.right, distanceFromLap)),
  };
});

export const reachAndRelease: MoveAnimations = { standing, seated };
