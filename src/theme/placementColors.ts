import { fixedColors } from './colors';

/** Colors of Workout's phone placement drawing. Limbs on the far side of the body are darker. */
export const placementColors = {
  body: '#F4F0FF',
  farBody: '#B3A8E6',
  shirt: '#8F7FFF',
  workingLimb: fixedColors.amber,
  farWorkingLimb: '#D18E2E',
  mat: '#4A3AA8',
  glow: '#FF9FA8',
} as const;
