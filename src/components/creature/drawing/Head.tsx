import { Path } from 'react-native-svg';

import { useRenderer } from '../rendering/RendererContext';
import { CREAM, WHITE, type PartProps } from './appearance';
import { Face } from './Face';
import { GradientFill } from './GradientFill';
import { LightFilledSkin } from './LightFilledSkin';
import { createStarOutline, CROWN_OUTLINES, OUTLINES } from './outlines';
import { createSkinPaint } from './paints';
import { Stroke } from './Stroke';
import { SymmetricPair } from './SymmetricPair';

export function Head({ appearance }: PartProps) {
  const { Joint, Layer } = useRenderer();
  const { hasCrown, ears, foreheadStar } = appearance;
  return (
    <>
      {hasCrown && (
        <Joint name="crown">
          <Layer bounds={[118, 18, 202, 58]}>
            <Path d={CROWN_OUTLINES.center} fill={WHITE} />
            <Path d={CROWN_OUTLINES.sides} fill={CREAM} />
          </Layer>
        </Joint>
      )}
      {ears && (
        <SymmetricPair>
          <Joint name="ears" pivot={[129, 110]}>
            <Layer bounds={[72, 56, 138, 118]}>
              <GradientFill paint={createSkinPaint(appearance)}>
                <Path d={OUTLINES.ear} />
              </GradientFill>
              <Path
                d="M118 105C101 101 89 88 86 70C104 74 118 86 124 100Z"
                fill={ears.innerColor}
                fillOpacity={0.75}
              />
            </Layer>
          </Joint>
        </SymmetricPair>
      )}
      <Layer bounds={[94, 58, 226, 202]}>
        <LightFilledSkin appearance={appearance} />
        <Stroke path="M110 134Q116 116 134 106" width={5.5} opacity={0.6} />
        {foreheadStar && <Path d={createStarOutline(160, 122, 10)} fill={foreheadStar.color} />}
      </Layer>
      <Face appearance={appearance} />
    </>
  );
}
