import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { skyGradients } from '../../theme/skyColors';
import { useLoopPhase } from '../creature/motion/useLoopPhase';
import { getPulse } from '../creature/motion/waveforms';

interface ShootingStarProps {
  /** The length of its path in points. */
  distance: number;
}

const PERIOD_MS = 6_000;
/** The part of each period in which the star flies. */
const FLIGHT = { start: 0.1, end: 0.32 };

/** Crosses the top of the parent view every few seconds. Under Reduce Motion it rests midway. */
export function ShootingStar({ distance }: ShootingStarProps) {
  const canMove = !useReducedMotion();
  const phase = useLoopPhase(PERIOD_MS, canMove);
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = canMove ? (phase.get() - FLIGHT.start) / (FLIGHT.end - FLIGHT.start) : 0.5;
    return {
      opacity: getPulse(fraction, 0, 1),
      transform: [{ rotate: '20deg' }, { translateX: distance * fraction }],
    };
  });
  return (
    <Animated.View style={[styles.streak, animatedStyle]}>
      <LinearGradient {...skyGradients.shootingStar} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  streak: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 110,
    height: 2.5,
    borderRadius: 2,
    overflow: 'hidden',
  },
});
