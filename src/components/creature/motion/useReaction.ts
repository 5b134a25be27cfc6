import { useEffect, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { FADE_TIMING } from '../../../theme/motion';

const HOP_DURATION_MS = 620;
const HAPPY_FACE_HOLD_MS = 650;

/** Plays a hop and the happy face on the UI thread each time that `reactionCount` increases. */
export function useReaction(reactionCount: number, canHop: boolean) {
  const hopPhase = useSharedValue(0);
  const happiness = useSharedValue(0);
  const previousCountRef = useRef(reactionCount);

  useEffect(() => {
    const hasIncreased = reactionCount > previousCountRef.current;
    previousCountRef.current = reactionCount;
    if (!hasIncreased) return;

    happiness.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, { ...FADE_TIMING, easing: Easing.out(Easing.cubic) }),
        withTiming(1, { ...FADE_TIMING, duration: HAPPY_FACE_HOLD_MS }),
        withTiming(0, FADE_TIMING),
      ),
    );
    if (!canHop) return;
    hopPhase.set(0);
    hopPhase.set(withTiming(1, { duration: HOP_DURATION_MS, easing: Easing.linear }));
  }, [canHop, happiness, hopPhase, reactionCount]);

  return { hopPhase, happiness };
}
