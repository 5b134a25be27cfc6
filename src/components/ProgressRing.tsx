import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { usePalette } from '../theme/usePalette';

interface RingStyle {
  size: number;
  strokeWidth: number;
  color: string;
}

interface ProgressRingProps extends Omit<RingStyle, 'strokeWidth'> {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  strokeWidth?: number;
  children?: ReactNode;
}

interface HalfArcProps extends RingStyle {
  /** 0 for the right half of the ring, and 180 for the left half. */
  startDegrees: number;
  endDegrees: DerivedValue<number>;
}

const STROKE_RATIO = 0.11;

function Circle({ size, strokeWidth, color }: RingStyle) {
  const shape = { width: size, height: size, borderRadius: size / 2, borderWidth: strokeWidth };
  return <View style={[styles.layer, shape, { borderColor: color }]} />;
}

/** The round end of the arc, at the top of its parent. */
function Cap({ strokeWidth, color }: RingStyle) {
  const shape = { width: strokeWidth, height: strokeWidth, borderRadius: strokeWidth / 2 };
  return <View style={[styles.cap, shape, { backgroundColor: color }]} />;
}

/** A semicircle that rotates into a clipping view, which covers one half of the ring. */
function HalfArc({ startDegrees, endDegrees, ...ringStyle }: HalfArcProps) {
  const square = { width: ringStyle.size, height: ringStyle.size };
  const rotationStyle = useAnimatedStyle(() => {
    const arcDegrees = clamp(endDegrees.get() - startDegrees, 0, 180);
    return {
      opacity: arcDegrees > 0 ? 1 : 0,
      transform: [{ rotate: `${(arcDegrees - 180).toFixed(3)}deg` }],
    };
  });
  // The clipping view is the left half of its parent, so it is turned to start at `startDegrees`.
  const placementStyle = { transform: [{ rotate: `${startDegrees + 180}deg` }] };
  return (
    <View style={[StyleSheet.absoluteFill, placementStyle]}>
      <View style={styles.leftHalf}>
        <Animated.View style={[square, rotationStyle]}>
          <View style={styles.leftHalf}>
            <Circle {...ringStyle} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

/** Progress only rotates views. An animated SVG would be redrawn on the CPU at every frame. */
export function ProgressRing({
  fraction,
  size,
  color,
  strokeWidth = size * STROKE_RATIO,
  children,
}: ProgressRingProps) {
  const palette = usePalette();
  const ringStyle = { size, strokeWidth, color };
  const endDegrees = useDerivedValue(() => withTiming(360 * fraction));
  const endCapStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${endDegrees.get().toFixed(3)}deg` }],
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Circle {...ringStyle} color={palette.fill} />
        {fraction > 0 && (
          <>
            <HalfArc {...ringStyle} startDegrees={0} endDegrees={endDegrees} />
            <HalfArc {...ringStyle} startDegrees={180} endDegrees={endDegrees} />
            <Cap {...ringStyle} />
            <Animated.View style={[StyleSheet.absoluteFill, endCapStyle]}>
              <Cap {...ringStyle} />
            </Animated.View>
          </>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  leftHalf: { width: '50%', height: '100%', overflow: 'hidden' },
  cap: { alignSelf: 'center' },
});
