import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/**
 * Returns milliseconds that run once from 0 to `durationMs` while the screen is visible. Under
 * Reduce Motion they start at the end.
 */
export function useElapsedTime(durationMs: number): DerivedValue<number> {
  const isVisible = useIsScreenVisible();
  const elapsedMs = useSharedValue(useReducedMotion() ? durationMs : 0);

  useEffect(() => {
    const remainingMs = durationMs - elapsedMs.get();
    if (!isVisible || remainingMs <= 0) return;
    elapsedMs.set(withTiming(durationMs, { duration: remainingMs, easing: Easing.linear }));
    return () => cancelAnimation(elapsedMs);
  }, [durationMs, elapsedMs, isVisible]);

  return elapsedMs;
}
