import { Circle, G } from 'react-native-svg';

import { scaleUniformly } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';
import { WHITE, type PartProps } from './appearance';
import { Face } from './Face';
import { LightFilledSkin } from './LightFilledSkin';
import { Stroke } from './Stroke';

export function Egg({ appearance }: PartProps) {
  const { Group, Layer } = useRenderer();
  return (
    <>
      <Layer bounds={[90, 76, 230, 264]}>
        <LightFilledSkin appearance={appearance} />
        <G fill={WHITE} fillOpacity={0.4}>
          <Circle cx={190} cy={124} r={6} />
          <Circle cx={203} cy={146} r={3.5} />
          <Circle cx={176} cy={104} r={3} />
        </G>
        <Stroke path="M118 142Q126 112 146 97" width={7} opacity={0.7} />
      </Layer>
      <Group transform={{ y: 36, ...scaleUniformly(0.9) }}>
        <Face appearance={appearance} />
      </Group>
    </>
  );
}
