import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { nightPalette } from '../../theme/colors';
import { getRamp } from '../creature/motion/waveforms';
import { createCenteredFrame, type StarLayout } from './figureLayout';
import { FLARE_DURATION_MS, getIntervalFraction } from './lightingTimeline';

interface StarRippleProps {
  star: StarLayout;
  ignitionMs: number;
  elapsedMs: DerivedValue<number>;
}

const RIPPLE_RADIUS_RATIO = 12;

/** A ring that spreads from the newest star and fades. */
export function StarRipple({ star, ignitionMs, elapsedMs }: StarRippleProps) {
  const radius = RIPPLE_RADIUS_RATIO * star.radius;
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = getIntervalFraction(elapsedMs.get(), ignitionMs, FLARE_DURATION_MS);
    return {
      opacity: getRamp(fraction, 0, 0.1) - getRamp(fraction, 0.1, 1),
      transform: [{ scale: 1 - 0.9 * (1 - fraction) ** 3 }],
    };
  });
  const ringStyle = { borderRadius: radius, borderWidth: 1.5, borderColor: nightPalette.highlight };
  return <Animated.View style={[createCenteredFrame(star, radius), ringStyle, animatedStyle]} />;
}
