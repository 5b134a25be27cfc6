import { Path } from 'react-native-svg';

import { useRenderer } from '../rendering/RendererContext';
import type { PartProps } from './appearance';
import { GradientFill } from './GradientFill';
import { OUTLINES } from './outlines';
import { createSkinPaint, createWingPaint } from './paints';
import { Stroke } from './Stroke';
import { SymmetricPair } from './SymmetricPair';

/** The left wings, by the number of pairs. */
export const WING_SHAPES = {
  1: {
    outlines: [OUTLINES.smallWing],
    vein: 'M132 218Q88 204 58 172',
    bounds: [37, 153, 142, 230],
  },
  2: {
    outlines: [OUTLINES.lowerWing, OUTLINES.largeWing],
    vein: 'M130 214Q72 194 34 136',
    bounds: [13, 114, 142, 275],
  },
} as const;

/** The wings or the tail of the forms that have them. */
export function Appendages({ appearance }: PartProps) {
  const { Joint, Layer } = useRenderer();
  const { wings, hasTail } = appearance;

  if (wings) {
    const { outlines, vein, bounds } = WING_SHAPES[wings.pairCount];
    return (
      <SymmetricPair>
        <Joint name="wings" pivot={[140, 222]}>
          <Layer bounds={bounds}>
            <GradientFill paint={createWingPaint(wings)}>
              {outlines.map((outline) => (
                <Path key={outline} d={outline} />
              ))}
            </GradientFill>
            <Stroke path={vein} width={2} opacity={0.55} />
          </Layer>
        </Joint>
      </SymmetricPair>
    );
  }

  if (!hasTail) return null;
  return (
    <Joint name="tail" pivot={[184, 234]}>
      <Layer bounds={[182, 176, 251, 249]}>
        <GradientFill paint={createSkinPaint(appearance)}>
          <Path d={OUTLINES.tail} />
        </GradientFill>
      </Layer>
    </Joint>
  );
}
