import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { skyColors } from '../../theme/skyColors';
import { getPulse, getRamp, getSine } from '../creature/motion/waveforms';
import { createCenteredFrame, type StarLayout } from './figureLayout';
import { FLARE_DURATION_MS, getIntervalFraction } from './lightingTimeline';

interface LitStarProps {
  star: StarLayout;
  ignitionMs: number;
  elapsedMs: DerivedValue<number>;
  twinklePhase: DerivedValue<number>;
  /** A whole number, so that the loop has no seam. */
  twinkleCycleCount: number;
}

/** A star that swells into view at `ignitionMs`, and then twinkles. */
export function LitStar({
  star,
  ignitionMs,
  elapsedMs,
  twinklePhase,
  twinkleCycleCount,
}: LitStarProps) {
  const { radius } = star;
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = getIntervalFraction(elapsedMs.get(), ignitionMs, FLARE_DURATION_MS);
    const twinkle = getSine(twinklePhase.get() * twinkleCycleCount);
    return {
      opacity: getRamp(fraction, 0, 0.08),
      transform: [{ scale: 1 + 0.7 * getPulse(fraction, 0, 0.55) + 0.1 * twinkle }],
    };
  });
  const discStyle = {
    borderRadius: radius,
    backgroundColor: skyColors.star,
    boxShadow: `0 0 ${2.4 * radius}px ${0.7 * radius}px ${skyColors.starGlow}`,
  };
  return <Animated.View style={[createCenteredFrame(star, radius), discStyle, animatedStyle]} />;
}
