import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useRenderer } from '../rendering/RendererContext';
import { PALE_GOLD, type PartProps } from './appearance';
import { GradientFill } from './GradientFill';
import { OUTLINES } from './outlines';
import { createSkinPaint, EGG_LIGHT_PAINT, HEAD_LIGHT_PAINT } from './paints';

/** The surface of the egg or the head, with the light fill that shows progress to the next form. */
export function LightFilledSkin({ appearance }: PartProps) {
  const { LightWave } = useRenderer();
  const clipId = useId();
  const isEgg = appearance.stage === 'egg';
  const outline = isEgg ? OUTLINES.egg : OUTLINES.head;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <GradientFill paint={createSkinPaint(appearance)}>
        <Path d={outline} />
      </GradientFill>
      <G clipPath={`url(#${clipId})`}>
        {isEgg && (
          <G transform="translate(320 -5) scale(-1 1)" fill={PALE_GOLD} fillOpacity={0.45}>
            <LightWave />
          </G>
        )}
        <GradientFill paint={isEgg ? EGG_LIGHT_PAINT : HEAD_LIGHT_PAINT}>
          <LightWave />
        </GradientFill>
      </G>
    </>
  );
}
