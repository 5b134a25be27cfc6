import { ReduceMotion } from 'react-native-reanimated';

export const PRESSED_SCALE = 0.96;

/** Duration of the fades that replace movement under Reduce Motion. */
export const FADE_DURATION_MS = 180;

/** A fade is what replaces movement under Reduce Motion, so it always plays. */
export const FADE_TIMING = { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };

export const springs = {
  press: { damping: 22, stiffness: 420, mass: 0.8 },
  bounce: { damping: 11, stiffness: 170, mass: 1 },
} as const;
