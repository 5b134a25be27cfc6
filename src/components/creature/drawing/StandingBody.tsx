import { Circle, Path } from 'react-native-svg';

import type { GridPoint, PartTransform } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';
import type { Appearance, PartProps } from './appearance';
import { Appendages } from './Appendages';
import { GradientFill } from './GradientFill';
import { Head } from './Head';
import { OUTLINES } from './outlines';
import { CORE_PAINT, createBodyPaint } from './paints';
import { SymmetricPair } from './SymmetricPair';

export const SHOULDER_PIVOT: GridPoint = [138, 208];

export function getRestingArmTransform({ wings }: Appearance): PartTransform {
  return { rotation: wings?.pairCount === 2 ? 58 : 32 };
}

export function StandingBody({ appearance }: PartProps) {
  const { Group, Joint, Layer } = useRenderer();
  const bodyPaint = createBodyPaint(appearance);
  return (
    <>
      <SymmetricPair>
        <Layer bounds={[134, 230, 158, 274]}>
          <GradientFill paint={bodyPaint}>
            <Path d={OUTLINES.leg} />
          </GradientFill>
        </Layer>
      </SymmetricPair>
      <Appendages appearance={appearance} />
      <SymmetricPair>
        <Group transform={getRestingArmTransform(appearance)} pivot={SHOULDER_PIVOT}>
          <Joint name="arms" pivot={SHOULDER_PIVOT}>
            <Layer bounds={[128, 198, 148, 245]}>
              <GradientFill paint={bodyPaint}>
                <Path d={OUTLINES.arm} />
              </GradientFill>
            </Layer>
          </Joint>
        </Group>
      </SymmetricPair>
      <Layer bounds={[125, 184, 195, 255]}>
        <GradientFill paint={bodyPaint}>
          <Path d={OUTLINES.torso} />
        </GradientFill>
        <GradientFill paint={CORE_PAINT}>
          <Circle cx={160} cy={226} r={appearance.coreRadius} />
        </GradientFill>
      </Layer>
      <Joint name="head" pivot={[160, 196]}>
        <Head appearance={appearance} />
      </Joint>
    </>
  );
}
