import { getPulse, getSine } from '../../motion/waveforms';
import { overridePosture, type MoveAnimation, type MoveAnimations } from '../moveAnimation';
import { getLimbEnd, type LimbTarget } from '../posture';
import { SEATED_DROP } from '../seatedPosture';

/** `lift` raises the knee to hip height at 1. The bend is exaggerated to clear the belly. */
function createSteppingLeg(lift: number): LimbTarget {
  'worklet';
  return { end: [37 * lift, -26 * lift], bend: 1 + 0.8 * lift };
}

/** `swing` moves the bent arm from behind the body at -1 to in front of it at 1. */
function createSwingingArm(swing: number): LimbTarget {
  'worklet';
  return { end: getLimbEnd(14 + 66 * swing, 54), bend: -0.9 };
}

/** Knees lift in turn with the opposite arm. The side view shows the bend of the knees. */
const standing: MoveAnimation = {
  periodMs: 1875,
  thumbnailPhase: 0.75,
  isSideView: true,
  guides: [{ center: [176, 224], radii: [66, 66], arcDegrees: [42, 2] }],
  getFrame: (phase) => {
    'worklet';
    const rightLift = getPulse(phase, 0, 0.5);
    const leftLift = getPulse(phase, 0.5, 1);
    const lift = rightLift + leftLift;
    const swing = getSine(phase);
    return {
      posture: {
        turn: 0.95,
        shoulderOffset: [-11, 4],
        hipHalfWidth: 3,
        pelvisOffset: [0, -4 * lift],
        headTilt: -3 * swing,
        arms: { left: createSwingingArm(swing), right: createSwingingArm(-swing) },
        legs: { left: createSteppingLeg(leftLift), right: createSteppingLeg(rightLift) },
      },
      guideTransforms: [{ opacity: lift, rotation: 20 * (1 - lift) }],
    };
  },
};

const SEATED_PELVIS_X = -10;

/** The thigh is level at a `lift` of 0 and raised at 1. The shin hangs from the knee. */
function createSeatedLeg(lift: number): LimbTarget {
  'worklet';
  const knee = getLimbEnd(90 + 30 * lift, 42);
  return {
    middle: knee,
    end: [knee[0] + SEATED_PELVIS_X + 3 + 24 * lift, knee[1] - SEATED_DROP - 12 * lift],
    bend: 0,
  };
}

const seated: MoveAnimation = {
  ...overridePosture(standing, (_, phase) => {
    'worklet';
    return {
      pelvisOffset: [SEATED_PELVIS_X, 0],
      legs: {
        left: createSeatedLeg(getPulse(phase, 0.5, 1)),
        right: createSeatedLeg(getPulse(phase, 0, 0.5)),
      },
    };
  }),
  periodMs: 2500,
  guides: [{ center: [176, 224], radii: [70, 70], arcDegrees: [22, -20] }],
};

export const marching: MoveAnimations = { standing, seated };
