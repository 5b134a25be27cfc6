import type { CreatureForm } from '../../../domain/records';

export const WHITE = '#FFFFFF';
export const CREAM = '#FFF6D6';
export const PALE_GOLD = '#FFE9A8';

/** The light fill, from 0 to 1, of a creature that is shown without its progress. */
export const DEFAULT_PROGRESS = 0.45;

type Tones = readonly [highlight: string, midtone: string, shadow: string];

export interface WingAppearance {
  pairCount: 1 | 2;
  middleColor: string;
  tipColor: string;
}

/** Everything that differs between the forms. Lengths are in grid units. */
export interface Appearance {
  stage: 'egg' | 'hatchling' | 'standing';
  skinTones: Tones;
  /** Defaults to `skinTones`. */
  bodyTones?: Tones;
  aura: { color: string; opacity: number; radius: number };
  coreRadius: number;
  sparkleCount: number;
  faceColor: string;
  hasClosedEyes?: boolean;
  hasTail?: boolean;
  hasCrown?: boolean;
  hasRays?: boolean;
  ears?: { innerColor: string };
  foreheadStar?: { color: string };
  wings?: WingAppearance;
}

const PLUM = '#3B1D3A';
const FLARE_TONES: Tones = ['#FFEDB8', '#FFC757', '#FA9A33'];
const AURORA_WING_COLORS = { middleColor: '#FFA3C9', tipColor: '#9BDDFF' };

export const APPEARANCES: Record<CreatureForm, Appearance> = {
  1: {
    stage: 'egg',
    skinTones: ['#F3EEFF', '#C9BCF5', '#8F7BDD'],
    bodyTones: FLARE_TONES,
    aura: { color: '#FFC14D', opacity: 0.34, radius: 118 },
    coreRadius: 15.5,
    sparkleCount: 1,
    faceColor: PLUM,
    hasClosedEyes: true,
  },
  2: {
    stage: 'hatchling',
    skinTones: ['#FFD9A0', '#FFA552', '#F2702F'],
    aura: { color: '#FF9A3D', opacity: 0.42, radius: 124 },
    coreRadius: 17,
    sparkleCount: 2,
    faceColor: PLUM,
  },
  3: {
    stage: 'standing',
    skinTones: ['#FFE3A8', '#FFB54D', '#F7842E'],
    aura: { color: '#FFA83D', opacity: 0.48, radius: 132 },
    coreRadius: 18.5,
    sparkleCount: 3,
    faceColor: PLUM,
  },
  4: {
    stage: 'standing',
    skinTones: FLARE_TONES,
    aura: { color: '#FFB840', opacity: 0.54, radius: 140 },
    coreRadius: 20,
    sparkleCount: 4,
    faceColor: PLUM,
    hasTail: true,
    ears: { innerColor: CREAM },
  },
  5: {
    stage: 'standing',
    skinTones: ['#FFF5CF', '#FFD970', '#FCB040'],
    aura: { color: '#FFCB57', opacity: 0.6, radius: 148 },
    coreRadius: 21.5,
    sparkleCount: 5,
    faceColor: PLUM,
    ears: { innerColor: CREAM },
    foreheadStar: { color: WHITE },
    wings: { pairCount: 1, ...AURORA_WING_COLORS },
  },
  6: {
    stage: 'standing',
    skinTones: ['#FFFBE8', '#FFE999', '#FFC65C'],
    aura: { color: '#FFDB7A', opacity: 0.7, radius: 155 },
    coreRadius: 23,
    sparkleCount: 6,
    faceColor: PLUM,
    hasCrown: true,
    ears: { innerColor: CREAM },
    foreheadStar: { color: WHITE },
    wings: { pairCount: 2, ...AURORA_WING_COLORS },
  },
  7: {
    stage: 'standing',
    skinTones: [WHITE, '#FFFDF2', '#FFE9AD'],
    aura: { color: '#FFD873', opacity: 0.92, radius: 160 },
    coreRadius: 24.5,
    sparkleCount: 7,
    faceColor: '#A8652A',
    hasClosedEyes: true,
    hasCrown: true,
    hasRays: true,
    ears: { innerColor: '#FFE9AD' },
    foreheadStar: { color: '#FFD873' },
    wings: { pairCount: 2, middleColor: '#FFE08F', tipColor: WHITE },
  },
};

export interface PartProps {
  appearance: Appearance;
}

export function getBodyTones({ bodyTones, skinTones }: Appearance): Tones {
  return bodyTones ?? skinTones;
}

/** The hatchling's range starts above its shell, so that its first reps show. */
const LIGHT_RANGE_BY_STAGE = {
  egg: { emptyY: 249, fullY: 74 },
  hatchling: { emptyY: 180, fullY: 66 },
  standing: { emptyY: 186, fullY: 66 },
};

/** Returns the grid y of the light fill's surface. `progress` is clamped to 0..1. */
export function getLightSurfaceY({ stage }: Appearance, progress: number): number {
  const { emptyY, fullY } = LIGHT_RANGE_BY_STAGE[stage];
  return emptyY + (fullY - emptyY) * Math.min(1, Math.max(0, progress));
}
