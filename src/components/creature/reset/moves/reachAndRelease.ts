import { getPulse, getRamp } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';
import { createRaisedArms } from '../posture';

/** Both arms sweep overhead and stretch, and then float down as the knees soften. */
export const reachAndRelease: MoveAnimation = {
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
