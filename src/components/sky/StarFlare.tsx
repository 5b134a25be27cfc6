import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { skyColors } from '../../theme/skyColors';
import { getPulse, getRamp } from '../creature/motion/waveforms';
import { createCenteredFrame, type StarLayout } from './figureLayout';
import { FINALE_DURATION_MS, FLARE_DURATION_MS, getIntervalFraction } from './lightingTimeline';

interface StarFlareProps {
  star: StarLayout;
  ignitionMs: number;
  /** When the star flares again with its whole figure; null in an unfinished figure. */
  finaleMs: number | null;
  elapsedMs: DerivedValue<number>;
}

const FLARE_RADIUS_RATIO = 7;
const FLARE_PATH = 'M0-10C0-1 1 0 10 0C1 0 0 1 0 10C0 1-1 0-10 0C-1 0 0-1 0-10Z';
/** The size of the rays that a new star keeps, as a part of the full flare. */
const RESTING_SCALE = 0.5;

/** Four rays that burst from a new star, turn a quarter, and settle. */
export function StarFlare({ star, ignitionMs, finaleMs, elapsedMs }: StarFlareProps) {
  const radius = Math.ceil(FLARE_RADIUS_RATIO * star.radius);
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = getIntervalFraction(elapsedMs.get(), ignitionMs, FLARE_DURATION_MS);
    const finaleFraction =
      finaleMs === null ? 0 : getIntervalFraction(elapsedMs.get(), finaleMs, FINALE_DURATION_MS);
    const burst = Math.max(
      getRamp(fraction, 0, 0.2) - getRamp(fraction, 0.2, 1),
      getPulse(finaleFraction, 0, 0.7),
    );
    return {
      opacity: getRamp(fraction, 0, 0.08),
      transform: [
        { scale: RESTING_SCALE + (1 - RESTING_SCALE) * burst },
        { rotate: `${(90 * getRamp(fraction, 0, 1)).toFixed(3)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[createCenteredFrame(star, radius), animatedStyle]}>
      <Svg width={2 * radius} height={2 * radius} viewBox="-10 -10 20 20">
        <Path d={FLARE_PATH} fill={skyColors.star} />
      </Svg>
    </Animated.View>
  );
}
