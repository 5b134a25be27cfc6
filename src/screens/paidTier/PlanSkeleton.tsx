import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useTranslator } from '../../hooks/useTranslator';
import { nightPalette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { PlanCard } from './PlanCard';

const PLAN_COUNT = 3;
const DIMMED_OPACITY = 0.55;
const PULSE_DURATION_MS = 900;

export function PlanSkeleton() {
  const { getText } = useTranslator();
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isVisible || isMotionReduced) return;
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => opacity.set(1);
  }, [isMotionReduced, isVisible, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={getText('paidTier.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: PLAN_COUNT }, (_, index) => (
        <PlanCard key={index}>
          <View style={[styles.block, styles.radio]} />
          <View style={styles.labels}>
            <View style={[styles.block, styles.name]} />
            <View style={[styles.block, styles.detail]} />
          </View>
          <View style={[styles.block, styles.price]} />
        </PlanCard>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  labels: { flexGrow: 1, gap: spacing.sm },
  block: { ...corners.pill, backgroundColor: nightPalette.fill },
  radio: { width: 26, height: 26 },
  name: { width: 76, height: 14 },
  detail: { width: 116, height: 10 },
  price: { width: 56, height: 14 },
});
