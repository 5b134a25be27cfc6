import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { gradients } from '../theme/colors';
import { sizes } from '../theme/layout';
import { usePalette } from '../theme/usePalette';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const palette = usePalette();
  const animatedFraction = useDerivedValue(() => withTiming(fraction));
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={[styles.bar, { backgroundColor: palette.fill }]}
    >
      <Animated.View style={[styles.bar, fillStyle]}>
        <LinearGradient {...gradients.lightProgress} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minWidth: sizes.progressBar,
    height: sizes.progressBar,
    borderRadius: sizes.progressBar / 2,
    overflow: 'hidden',
  },
});
