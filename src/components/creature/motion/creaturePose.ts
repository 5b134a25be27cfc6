import type { Appearance } from '../drawing/appearance';
import type { FigurePose } from '../rendering/figurePose';
import { scaleUniformly } from '../rendering/geometry';
import { getFacePose } from './facePose';
import { getPulse, getRamp, getSine } from './waveforms';

/** Each idle motion repeats a whole number of times in this period, so the loop has no seam. */
export const IDLE_PERIOD_MS = 24_000;

const HOP_HEIGHT = 22;

const ROCK_DEGREES_BY_STAGE = { egg: 4, hatchling: 2.5, standing: 0 };

interface MotionState {
  /** Position in the idle loop, 0 to 1. At 0 the creature is as drawn. */
  idlePhase: number;
  /** Position in the hop, 0 to 1. At both ends the creature is at rest. */
  hopPhase: number;
  /** 0 for the calm face, 1 for the happy face. */
  happiness: number;
  /** 0 awake; 1 with closed eyes, a tilted head and resting ears and wings. */
  drowsiness?: number;
}

function getSparklePose(sparkleCount: number, idlePhase: number, burst: number): FigurePose {
  'worklet';
  const pose: FigurePose = {};
  for (let index = 0; index < sparkleCount; index++) {
    const direction = index % 2 === 0 ? 1 : -1;
    const twinkle = direction * getSine(idlePhase * (6 + index));
    pose[`sparkle${index}`] = {
      y: 4 * direction * getSine(idlePhase * (3 + (index % 3))),
      ...scaleUniformly(1 + 0.25 * twinkle + 0.6 * burst),
    };
  }
  return pose;
}

/** Returns the idle motion and the reaction to a rep, combined. */
export function getCreaturePose(
  appearance: Appearance,
  { idlePhase, hopPhase, happiness, drowsiness = 0 }: MotionState,
): FigurePose {
  'worklet';
  const breath = getSine(idlePhase * 6);
  const flap = (1 - 0.7 * drowsiness) * getSine(idlePhase * 8);
  const blink = getPulse((idlePhase * 5) % 1, 0.6, 0.65);
  const earTwitch = getPulse((idlePhase * 2) % 1, 0.4, 0.44);

  const lift = getPulse(hopPhase, 0.04, 0.72);
  const squash = getPulse(hopPhase, 0, 0.2) + getPulse(hopPhase, 0.58, 0.95);
  const stretch = 0.015 * breath + 0.04 * lift - 0.06 * squash;
  const burst = getRamp(hopPhase, 0, 0.3) - getRamp(hopPhase, 0.3, 1);

  return {
    ...getFacePose(appearance, happiness, Math.max(blink, drowsiness)),
    ...getSparklePose(appearance.sparkleCount, idlePhase, burst),
    aura: scaleUniformly(1 + 0.035 * breath + 0.28 * burst),
    // The rays look the same every 60 degrees.
    rays: { rotation: 60 * idlePhase },
    figure: {
      y: -HOP_HEIGHT * lift,
      rotation: ROCK_DEGREES_BY_STAGE[appearance.stage] * getSine(idlePhase * 7),
      scaleX: 1 - 0.6 * stretch,
      scaleY: 1 + stretch,
    },
    head: { rotation: 1.6 * getSine(idlePhase * 3) + 7 * drowsiness },
    crown: { y: -2.5 * flap },
    ears: { rotation: 1.5 * breath - 7 * earTwitch - 6 * squash - 8 * drowsiness },
    arms: { rotation: 3 * breath + 42 * lift },
    wings: { rotation: 3.5 * flap + 9 * lift - 10 * drowsiness, scaleX: 1 - 0.04 * flap },
    tail: { rotation: 6 * getSine(idlePhase * 7) + 10 * lift },
  };
}
