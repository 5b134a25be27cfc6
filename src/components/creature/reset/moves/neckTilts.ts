import { getAlternatingHolds } from '../../motion/waveforms';
import { overridePosture, type MoveAnimation, type MoveAnimations } from '../moveAnimation';
import { HANDS_ON_LAP } from '../seatedPosture';

/** One ear toward its shoulder, a hold, and then the other side. */
const standing: MoveAnimation = {
  periodMs: 10_000,
  thumbnailPhase: 0.25,
  guides: [
    { center: [160, 152], radii: [134, 134], arcDegrees: [-48, -12] },
    { center: [160, 152], radii: [134, 134], arcDegrees: [-132, -168] },
  ],
  getFrame: (phase) => {
    'worklet';
    const { right, left } = getAlternatingHolds(phase);
    return {
      posture: { headTilt: 30 * (right - left), eyeClosure: 1 },
      guideTransforms: [
        { opacity: right, rotation: -30 * (1 - right) },
        { opacity: left, rotation: 30 * (1 - left) },
      ],
    };
  },
};

const seated = overridePosture(standing, () => {
  'worklet';
  return { arms: HANDS_ON_LAP };
});

export const neckTilts: MoveAnimations = { standing, seated };
