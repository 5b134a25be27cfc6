import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { PartTransform } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';
import { WHITE, type PartProps } from './appearance';
import { GradientFill } from './GradientFill';
import { Head } from './Head';
import { OUTLINES } from './outlines';
import { createSkinPaint, SHELL_PAINT } from './paints';

export const HATCHLING_HEAD_OFFSET: PartTransform = { y: 26 };

/** The head in the lower half of its shell. */
export function Hatchling({ appearance }: PartProps) {
  const { Group, Joint, Layer } = useRenderer();
  return (
    <>
      <Group transform={HATCHLING_HEAD_OFFSET}>
        <Joint name="head" pivot={[160, 196]}>
          <Head appearance={appearance} />
        </Joint>
      </Group>
      <Layer bounds={[89, 196, 231, 272]}>
        <GradientFill paint={SHELL_PAINT} strokeWidth={3}>
          <Path d={OUTLINES.shell} />
        </GradientFill>
        <G fill={WHITE} fillOpacity={0.45}>
          <Circle cx={194} cy={240} r={5} />
          <Circle cx={180} cy={251} r={3} />
        </G>
        <GradientFill paint={createSkinPaint(appearance)}>
          <Ellipse cx={122} cy={214} rx={10} ry={8.5} />
          <Ellipse cx={198} cy={214} rx={10} ry={8.5} />
        </GradientFill>
      </Layer>
    </>
  );
}
