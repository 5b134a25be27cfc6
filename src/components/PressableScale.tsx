import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../services/ServicesContext';
import { FADE_TIMING, PRESSED_SCALE, springs } from '../theme/motion';
import { GuardedPressable } from './GuardedPressable';

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(GuardedPressable);
const PRESSED_OPACITY = 0.6;

/** A button that scales on a spring and plays a light haptic. Under Reduce Motion it fades. */
export function PressableScale({ onPress, style, ...pressableProps }: PressableScaleProps) {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);

  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]) }
      : { transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }] },
  );

  function animatePress(target: number): void {
    pressProgress.set(
      isMotionReduced ? withTiming(target, FADE_TIMING) : withSpring(target, springs.press),
    );
  }

  function handlePress(): void {
    haptics.playHaptic('press');
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      onPress={handlePress}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
