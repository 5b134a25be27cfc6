import { getCosine, getPulse, getRamp, getSine } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';
import { createSymmetricLimbs } from '../posture';

/** Both shoulders circle up, back and down while the arms hang. */
export const shoulderRolls: MoveAnimation = {
  periodMs: 3000,
  thumbnailPhase: 0.58,
  guides: [
    { center: [240, 148], radii: [19, 19], arcDegrees: [-170, 100] },
    { center: [80, 148], radii: [19, 19], arcDegrees: [350, 80] },
  ],
  getFrame: (phase) => {
    'worklet';
    const shrug = getPulse(phase, 0, 1);
    const retraction = -getSine(phase);
    return {
      posture: {
        shoulderOffset: [4 + 7 * retraction + 3 * shrug, -6 + 12 * getCosine(phase)],
        inhalation: 0.25 + 0.25 * retraction,
        arms: createSymmetricLimbs({ end: [14 - 2 * retraction, 65 - 3 * shrug], bend: 0.55 }),
        eyeClosure: getRamp(phase, 0.36, 0.42) - getRamp(phase, 0.84, 0.9),
      },
      guideTransforms: [{ rotation: 360 * phase }, { rotation: -360 * phase }],
    };
  },
};
