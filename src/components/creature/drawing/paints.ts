import { getBodyTones, PALE_GOLD, WHITE, type Appearance, type WingAppearance } from './appearance';

type ColorStop = readonly [offset: number, color: string, opacity?: number];

/** A gradient. Coordinates are fractions of the bounding box of the shape that it fills. */
export interface Paint {
  geometry:
    { cx: number; cy: number; r: number } | { x1: number; y1: number; x2: number; y2: number };
  stops: readonly ColorStop[];
}

const CENTERED = { cx: 0.5, cy: 0.5, r: 0.5 };
const DOWNWARD = { x1: 0, y1: 0, x2: 0, y2: 1 };

export const CORE_PAINT: Paint = {
  geometry: CENTERED,
  stops: [
    [0, WHITE],
    [0.4, '#FFF8DB', 0.85],
    [1, '#FFF8DB', 0],
  ],
};

export const FLASH_PAINT: Paint = {
  geometry: CENTERED,
  stops: [
    [0.2, WHITE],
    [0.45, PALE_GOLD, 0.9],
    [0.7, '#FFA83D', 0.35],
    [1, '#FF8FA3', 0],
  ],
};

export const EGG_LIGHT_PAINT: Paint = {
  geometry: DOWNWARD,
  stops: [
    [0, '#FFF0B8'],
    [0.45, '#FFC94F'],
    [1, '#FF8F33'],
  ],
};

export const HEAD_LIGHT_PAINT: Paint = {
  geometry: DOWNWARD,
  stops: [
    [0, '#FFFBE6', 0.5],
    [0.45, '#FFF3C2', 0.12],
  ],
};

export const SHELL_PAINT: Paint = {
  geometry: { ...DOWNWARD, x2: 0.4 },
  stops: [
    [0, '#F8F4FF'],
    [1, '#A996EA'],
  ],
};

export const RAY_PAINT: Paint = {
  geometry: DOWNWARD,
  stops: [
    [0, '#FFC94F', 0],
    [0.7, PALE_GOLD, 0.9],
  ],
};

export function createAuraPaint({ aura }: Appearance): Paint {
  return {
    geometry: CENTERED,
    stops: [
      [0, aura.color, aura.opacity],
      [0.45, aura.color, aura.opacity / 2],
      [0.75, '#FF8FA3', aura.opacity / 7],
      [1, '#FF8FA3', 0],
    ],
  };
}

export function createSkinPaint({ skinTones: [highlight, midtone, shadow] }: Appearance): Paint {
  return {
    geometry: { cx: 0.42, cy: 0.4, r: 0.7 },
    stops: [
      [0, highlight],
      [0.62, midtone],
      [1, shadow],
    ],
  };
}

export function createVerticalPaint(topColor: string, bottomColor: string): Paint {
  return {
    geometry: DOWNWARD,
    stops: [
      [0.1, topColor],
      [0.7, bottomColor],
    ],
  };
}

export function createBodyPaint(appearance: Appearance): Paint {
  const [, midtone, shadow] = getBodyTones(appearance);
  return createVerticalPaint(shadow, midtone);
}

export function createWingPaint({ middleColor, tipColor }: WingAppearance): Paint {
  return {
    geometry: { x1: 1, y1: 1, x2: 0, y2: 0 },
    stops: [
      [0, PALE_GOLD],
      [0.5, middleColor, 0.95],
      [1, tipColor, 0.95],
    ],
  };
}
