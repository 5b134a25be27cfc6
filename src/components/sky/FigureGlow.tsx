import { useId } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { skyColors } from '../../theme/skyColors';
import { getRamp } from '../creature/motion/waveforms';
import { createCenteredFrame, type Size } from './figureLayout';
import { FINALE_DURATION_MS, getIntervalFraction } from './lightingTimeline';

interface FigureGlowProps extends Size {
  finaleMs: number;
  elapsedMs: DerivedValue<number>;
}

/** The nebula that blooms behind a finished figure, and stays. */
export function FigureGlow({ width, height, finaleMs, elapsedMs }: FigureGlowProps) {
  const gradientId = useId();
  const center = {
    x: width / 2,
    y: height / 2,
    radius: Math.floor(Math.min(width, height) * 0.66),
  };
  const { radius } = center;
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = getIntervalFraction(elapsedMs.get(), finaleMs, FINALE_DURATION_MS);
    return {
      opacity: getRamp(fraction, 0, 0.35) - 0.45 * getRamp(fraction, 0.35, 1),
      transform: [{ scale: 0.5 + 0.5 * getRamp(fraction, 0, 0.45) }],
    };
  });
  return (
    <Animated.View style={[createCenteredFrame(center, radius), animatedStyle]}>
      <Svg width={2 * radius} height={2 * radius}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={skyColors.nebulaCenter} stopOpacity={0.5} />
            <Stop offset={0.5} stopColor={skyColors.nebulaEdge} stopOpacity={0.3} />
            <Stop offset={0.8} stopColor={skyColors.nebulaEdge} stopOpacity={0.08} />
            <Stop offset={1} stopColor={skyColors.nebulaEdge} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
