import { Path } from 'react-native-svg';

import { getBodyTones, type PartProps } from '../drawing/appearance';
import { GradientFill } from '../drawing/GradientFill';
import { createVerticalPaint } from '../drawing/paints';
import { Stroke } from '../drawing/Stroke';
import { SymmetricPair } from '../drawing/SymmetricPair';
import { useRenderer } from '../rendering/RendererContext';
import { LIMB_OUTLINE_COLOR } from './Limb';

const SHIN = 'M128 236H151L152 266Q152 275 142 275H129Q121 275 122 268Q123 263 130 261Z';
const THIGH =
  'M156 226C156 238 150 247 139 247C129 247 124 240 125 232C126 223 133 217 143 217C151 217 156 220 156 226Z';
const KNEE_OUTLINE =
  'M151 241C155 237 156 231 156 226C156 220 151 217 143 217C138 217 134 218 131 221';

/** The front view of bent legs, whose thighs point at the viewer. They do not move. */
export function SeatedLegs({ appearance }: PartProps) {
  const { Layer } = useRenderer();
  const [highlight, midtone, shadow] = getBodyTones(appearance);
  return (
    <SymmetricPair>
      <Layer bounds={[119, 214, 159, 278]}>
        <GradientFill paint={createVerticalPaint(shadow, midtone)}>
          <Path d={SHIN} />
        </GradientFill>
        <GradientFill paint={createVerticalPaint(highlight, midtone)}>
          <Path d={THIGH} />
        </GradientFill>
        <Stroke path={KNEE_OUTLINE} width={1.5} color={LIMB_OUTLINE_COLOR} opacity={0.45} />
      </Layer>
    </SymmetricPair>
  );
}
