import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';

/**
 * Returns a phase that runs from 0 to 1 every `periodMs`. It holds its value while `isEnabled` is
 * false or the screen is not visible. The caller decides whether Reduce Motion disables it.
 */
export function useLoopPhase(periodMs: number, isEnabled: boolean): DerivedValue<number> {
  const isRunning = useIsScreenVisible() && isEnabled;
  const cycles = useSharedValue(0);

  useEffect(() => {
    if (!isRunning) return;
    const reduceMotion = ReduceMotion.Never;
    const cycle = withTiming(cycles.get() + 1, {
      duration: periodMs,
      easing: Easing.linear,
      reduceMotion,
    });
    cycles.set(withRepeat(cycle, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(cycles);
  }, [cycles, isRunning, periodMs]);

  return useDerivedValue(() => cycles.get() % 1);
}
