import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { usePalette } from '../theme/usePalette';

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  color: string;
  strokeWidth?: number;
  children?: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_RATIO = 0.11;

export function ProgressRing({
  fraction,
  size,
  color,
  strokeWidth = size * STROKE_RATIO,
  children,
}: ProgressRingProps) {
  const palette = usePalette();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedFraction = useDerivedValue(() => withTiming(fraction));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={palette.fill} />
          <AnimatedCircle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
