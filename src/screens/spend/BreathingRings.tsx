import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { nightPalette } from '../../theme/colors';

interface BreathingRingsProps {
  size: number;
  isInhaling: boolean;
  phaseMs: number;
  children: ReactNode;
}

const RINGS = [
  { diameterRatio: 1, opacity: 0.14 },
  { diameterRatio: 0.82, opacity: 0.28 },
  { diameterRatio: 0.64, opacity: 0.45 },
];
const EXHALED_SCALE = 0.8;

/** Rings that widen with `children` as the user breathes in. Under Reduce Motion they are still. */
export function BreathingRings({ size, isInhaling, phaseMs, children }: BreathingRingsProps) {
  const isMotionReduced = useReducedMotion();
  const expansion = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    expansion.set(
      withTiming(isInhaling ? 1 : 0, { duration: phaseMs, easing: Easing.inOut(Easing.sin) }),
    );
  }, [expansion, isInhaling, isMotionReduced, phaseMs]);

  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(expansion.get(), [0, 1], [EXHALED_SCALE, 1]) }],
  }));

  return (
    <Animated.View style={[styles.rings, { width: size, height: size }, breathStyle]}>
      {RINGS.map(({ diameterRatio, opacity }) => {
        const diameter = size * diameterRatio;
        const ringStyle = {
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          opacity,
        };
        return <View key={diameterRatio} style={[styles.ring, ringStyle]} />;
      })}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderWidth: 1.5,
    borderColor: nightPalette.highlight,
    backgroundColor: nightPalette.highlightFill,
  },
});
