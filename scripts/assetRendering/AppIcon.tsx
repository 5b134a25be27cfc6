import { Circle, Path, Rect } from 'react-native-svg';

import { APPEARANCES, CREAM } from '../../src/components/creature/drawing/appearance';
import { GradientFill } from '../../src/components/creature/drawing/GradientFill';
import { Hatchling } from '../../src/components/creature/drawing/Hatchling';
import { createStarOutline } from '../../src/components/creature/drawing/outlines';
import type { Paint } from '../../src/components/creature/drawing/paints';
import { getFacePose } from '../../src/components/creature/motion/facePose';
import { GRID_SIZE, scaleUniformly } from '../../src/components/creature/rendering/geometry';
import { useRenderer } from '../../src/components/creature/rendering/RendererContext';
import { StaticCanvas } from '../../src/components/creature/rendering/StaticCanvas';

/** Spark's shape in Flare's gold, which has more contrast with the sky at small sizes. */
const APPEARANCE = { ...APPEARANCES[2], skinTones: APPEARANCES[4].skinTones };

const SKY_PAINT: Paint = {
  geometry: { x1: 0, y1: 0, x2: 0, y2: 1 },
  stops: [
    [0, '#120D3A'],
    [0.55, '#2E1C70'],
    [1, '#5A2F93'],
  ],
};

const GLOW_PAINT: Paint = {
  geometry: { cx: 0.5, cy: 0.5, r: 0.5 },
  stops: [
    [0.3, '#FFA83D', 0.85],
    [0.55, '#F0708A', 0.36],
    [0.78, '#B04FC0', 0.12],
    [1, '#B04FC0', 0],
  ],
};

const STARS = [
  createStarOutline(262, 68, 17),
  createStarOutline(58, 84, 10),
  createStarOutline(282, 112, 6),
];

function HatchlingScene() {
  const { Group } = useRenderer();
  return (
    <>
      <GradientFill paint={SKY_PAINT}>
        <Rect width={GRID_SIZE} height={GRID_SIZE} />
      </GradientFill>
      <GradientFill paint={GLOW_PAINT}>
        <Circle cx={160} cy={166} r={176} />
      </GradientFill>
      <Path d={STARS.join('')} fill={CREAM} />
      <Group transform={{ y: -27, ...scaleUniformly(1.4) }}>
        <Hatchling appearance={APPEARANCE} />
      </Group>
    </>
  );
}

interface AppIconProps {
  size: number;
}

/** Fills its square: iOS rounds the corners, and the App Store rejects transparency. */
export function AppIcon({ size }: AppIconProps) {
  return (
    <StaticCanvas size={size} pose={getFacePose(APPEARANCE, 0, 0)} lightSurfaceY={GRID_SIZE}>
      <HatchlingScene />
    </StaticCanvas>
  );
}
