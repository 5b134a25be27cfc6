/** Semantic colors that depend on the surface: light, dark, or the night sky. */
export interface Palette {
  background: string;
  card: string;
  fill: string;
  separator: string;
  text: string;
  secondaryText: string;
  tint: string;
  highlight: string;
  highlightFill: string;
  highlightBorder: string;
  steps: string;
  stepsFill: string;
  danger: string;
  dangerFill: string;
  workoutSeries: string;
  resetSeries: string;
  openSeries: string;
  segmentTrack: string;
  segmentThumb: string;
  segmentThumbText: string;
}

export const lightPalette: Palette = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#E9E9EE',
  separator: '#D1D1D6',
  text: '#000000',
  secondaryText: '#636366',
  tint: '#5145CD',
  highlight: '#935700',
  highlightFill: '#FFF2D4',
  highlightBorder: '#E08A00',
  steps: '#0B7A55',
  stepsFill: '#E4F1EC',
  danger: '#C4261D',
  dangerFill: '#FCEAE8',
  workoutSeries: '#E5553A',
  resetSeries: '#6554E0',
  openSeries: '#FFB638',
  segmentTrack: '#E3E3E9',
  segmentThumb: '#FFFFFF',
  segmentThumbText: '#000000',
};

export const darkPalette: Palette = {
  background: '#000000',
  card: '#1C1C1E',
  fill: '#2C2C2E',
  separator: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#A1A1A8',
  tint: '#A99FFF',
  highlight: '#FFD27A',
  highlightFill: '#33280F',
  highlightBorder: '#FFC24D',
  steps: '#3DDC97',
  stepsFill: '#1F382E',
  danger: '#FF7A70',
  dangerFill: '#3B1F1E',
  workoutSeries: '#FF7A5C',
  resetSeries: '#A99FFF',
  openSeries: '#FFC24D',
  segmentTrack: '#1C1C1E',
  segmentThumb: '#545458',
  segmentThumbText: '#FFFFFF',
};

/** The lighter surfaces of a sheet in dark mode, which separate it from the screen beneath. */
export const elevatedPalette: Palette = {
  ...darkPalette,
  background: '#1C1C1E',
  card: '#2C2C2E',
  fill: '#363638',
  separator: '#48484A',
};

export const nightPalette: Palette = {
  ...darkPalette,
  background: '#0D0B2B',
  card: 'rgba(255, 255, 255, 0.09)',
  fill: 'rgba(255, 255, 255, 0.16)',
  separator: 'rgba(255, 255, 255, 0.14)',
  secondaryText: 'rgba(255, 255, 255, 0.74)',
  tint: '#FFD27A',
  highlightFill: 'rgba(255, 210, 122, 0.14)',
  stepsFill: 'rgba(61, 220, 151, 0.14)',
  danger: '#FFB4AD',
  dangerFill: 'rgba(255, 122, 112, 0.16)',
  segmentTrack: 'rgba(255, 255, 255, 0.09)',
  segmentThumb: '#FFFFFF',
  segmentThumbText: '#1A1240',
};

/** Colors that are the same on every surface. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#1A1240',
  opaqueNightFill: '#393557',
  violetHalo: 'rgba(101, 84, 224, 0.18)',
  amber: '#FFC24D',
  onAmber: '#2A1600',
  switchOn: '#34C759',
  switchOff: 'rgba(120, 120, 128, 0.32)',
} as const;

export const iconTileColors = {
  violet: '#6554E0',
  coral: '#CF3F27',
  green: '#0E8A60',
  amber: '#E08A00',
  red: '#FF3B30',
  pink: '#FF2D55',
  blue: '#007AFF',
  gray: '#8E8E93',
} as const;

export const hillColors = {
  far: '#6A3E8F',
  middle: '#472A7A',
  nearTop: '#2C1B5E',
  nearMiddle: '#22164E',
  nearBottom: '#150F3A',
} as const;

export interface Gradient {
  colors: readonly [string, string, ...string[]];
  locations?: readonly [number, number, ...number[]];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
}

const HORIZONTAL = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };
const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Props for `LinearGradient`. The default direction is top to bottom. */
export const gradients = {
  night: { colors: ['#0D0B2B', '#241856', '#46287A'], locations: [0, 0.55, 1] },
  dawn: { colors: ['#1B1450', '#452A7C', '#753B84', '#A84A62'], locations: [0, 0.42, 0.72, 1] },
  homeSky: {
    colors: ['#0D0B2B', '#2A1B63', '#6B3A8E', '#E0827A'],
    locations: [0, 0.36, 0.6, 0.8],
  },
  homeGround: { colors: [hillColors.nearMiddle, hillColors.nearBottom] },
  cameraScrim: {
    colors: ['rgba(13, 11, 43, 0.88)', 'rgba(13, 11, 43, 0)', 'rgba(13, 11, 43, 0)', '#0D0B2B'],
    locations: [0, 0.48, 0.62, 1],
  },
  primaryButton: { colors: ['#FFD26E', '#FFB638'] },
  lightProgress: { colors: ['#FF9A3D', '#FFE08F'], ...HORIZONTAL },
  workoutCard: { colors: ['#CF3F27', '#A3204B'], ...DIAGONAL },
  resetCard: { colors: ['#6554E0', '#3A2E9C'], ...DIAGONAL },
  nightCard: { colors: ['#1A1246', '#4E2C84'], ...DIAGONAL },
} as const satisfies Record<string, Gradient>;
