import { Path } from 'react-native-svg';

import { useRenderer } from '../rendering/RendererContext';
import { CREAM, type PartProps } from './appearance';
import { createStarOutline } from './outlines';

const SPARKLES = [
  { x: 248, y: 112, radius: 8 },
  { x: 70, y: 208, radius: 6 },
  { x: 60, y: 118, radius: 7 },
  { x: 262, y: 262, radius: 5 },
  { x: 272, y: 66, radius: 9 },
  { x: 42, y: 62, radius: 8 },
  { x: 92, y: 292, radius: 6 },
];

export function Sparkles({ appearance }: PartProps) {
  const { Joint, Layer } = useRenderer();
  return SPARKLES.slice(0, appearance.sparkleCount).map(({ x, y, radius }, index) => (
    <Joint key={index} name={`sparkle${index}`} pivot={[x, y]}>
      <Layer bounds={[x - radius, y - radius, x + radius, y + radius]}>
        <Path d={createStarOutline(x, y, radius)} fill={CREAM} fillOpacity={0.9} />
      </Layer>
    </Joint>
  ));
}
