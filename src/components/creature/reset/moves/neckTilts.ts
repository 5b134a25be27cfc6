import { getAlternatingHolds } from '../../motion/waveforms';
import type { MoveAnimation } from '../moveAnimation';

/** One ear toward its shoulder, a hold, and then the other side. */
export const neckTilts: MoveAnimation = {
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
