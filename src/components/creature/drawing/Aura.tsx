import { Circle, Path } from 'react-native-svg';

import { GRID_BOUNDS } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';
import type { PartProps } from './appearance';
import { GradientFill } from './GradientFill';
import { createAuraPaint, RAY_PAINT } from './paints';

const RAY_COUNT = 12;
const LONG_RAY = 'M160 160L150 2H170Z';
const SHORT_RAY = 'M160 160L153 26H167Z';

function Rays() {
  const { Joint, Layer } = useRenderer();
  return (
    <Joint name="rays">
      <Layer bounds={GRID_BOUNDS}>
        <GradientFill paint={RAY_PAINT}>
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <Path
              key={index}
              d={index % 2 === 0 ? LONG_RAY : SHORT_RAY}
              transform={`rotate(${(index * 360) / RAY_COUNT} 160 160)`}
            />
          ))}
        </GradientFill>
      </Layer>
    </Joint>
  );
}

export function Aura({ appearance }: PartProps) {
  const { Joint, Layer } = useRenderer();
  const { radius } = appearance.aura;
  const centerY = appearance.stage === 'standing' ? 160 : 180;
  return (
    <Joint name="aura" pivot={[160, centerY]}>
      <Layer bounds={[160 - radius, centerY - radius, 160 + radius, centerY + radius]}>
        <GradientFill paint={createAuraPaint(appearance)}>
          <Circle cx={160} cy={centerY} r={radius} />
        </GradientFill>
      </Layer>
      {appearance.hasRays && <Rays />}
    </Joint>
  );
}
