import { getCosine, getPulse, getSine } from '../../motion/waveforms';
import { overridePosture, type MoveAnimation, type MoveAnimations } from '../moveAnimation';
import { createSymmetricLimbs } from '../posture';
import { HANDS_ON_LAP } from '../seatedPosture';

/** Both shoulders circle up, back and down while the arms hang. */
const standing: MoveAnimation = {
  periodMs: 3000,
  thumbnailPhase: 0.58,
  guides: [
    { center: [244, 158], radii: [19, 19], arcDegrees: [-170, 100] },
    { center: [76, 158], radii: [19, 19], arcDegrees: [350, 80] },
  ],
  getFrame: (phase) => {
    'worklet';
    const shrug = getPulse(phase, 0, 1);
    const retraction = -getSine(phase);
    return {
      posture: {
        shoulderOffset: [3 + 6 * retraction, -3 + 11 * getCosine(phase)],
        inhalation: 0.25 + 0.25 * retraction,
        arms: createSymmetricLimbs({
          end: [22 + 2 * retraction, 54 - 4 * shrug],
          bend: 0.25 + 0.5 * shrug,
        }),
        eyeClosure: 1,
      },
      guideTransforms: [{ rotation: 360 * phase }, { rotation: -360 * phase }],
    };
  },
};

/** The hands stay on the lap, so the elbows follow the shoulders. */
const seated = overridePosture(standing, ({ shoulderOffset }) => {
  'worklet';
  const [x, y] = HANDS_ON_LAP.right.end;
  const end = [x + 6 - shoulderOffset[0], y - 3 - shoulderOffset[1]] as const;
  return { arms: createSymmetricLimbs({ end, bend: 0.9 }) };
});

export const shoulderRolls: MoveAnimations = { standing, seated };
