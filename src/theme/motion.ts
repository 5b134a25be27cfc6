export const PRESSED_SCALE = 0.96;

/** Duration of the fades that replace movement under Reduce Motion. */
export const FADE_DURATION_MS = 180;

export const springs = {
  press: { damping: 22, stiffness: 420, mass: 0.8 },
  bounce: { damping: 11, stiffness: 170, mass: 1 },
} as const;
