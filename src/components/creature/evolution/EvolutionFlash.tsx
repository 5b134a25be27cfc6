import Svg, { Circle } from 'react-native-svg';

import { GradientFill } from '../drawing/GradientFill';
import { FLASH_PAINT } from '../drawing/paints';

interface EvolutionFlashProps {
  size: number;
}

/** The disc of light behind the change from one form to the next. */
export function EvolutionFlash({ size }: EvolutionFlashProps) {
  const radius = size / 2;
  return (
    <Svg width={size} height={size}>
      <GradientFill paint={FLASH_PAINT}>
        <Circle cx={radius} cy={radius} r={radius} />
      </GradientFill>
    </Svg>
  );
}
