import { useEffect, useRef, useState } from 'react';

import type { CancelTimer } from '../services/operatingSystem';
import { useServices } from '../services/ServicesContext';

const TICK_INTERVAL_MS = 1_000;

/**
 * Returns the monotonic milliseconds during which `isRunning` was true. Renders again at each whole
 * second of that duration, until it reaches `limitMs`.
 */
export function useActiveDuration(isRunning: boolean, limitMs: number): number {
  const { clock } = useServices();
  const [activeMs, setActiveMs] = useState(0);
  const activeMsAtPause = useRef(0);

  useEffect(() => {
    if (!isRunning) return;
    const originMs = clock.getMonotonicMs() - activeMsAtPause.current;
    let cancelTimer: CancelTimer | undefined;

    function handleTick(): void {
      const elapsedMs = clock.getMonotonicMs() - originMs;
      setActiveMs(elapsedMs);
      if (elapsedMs >= limitMs) return;
      cancelTimer = clock.startTimer(handleTick, TICK_INTERVAL_MS - (elapsedMs % TICK_INTERVAL_MS));
    }

    handleTick();
    return () => {
      cancelTimer?.();
      activeMsAtPause.current = clock.getMonotonicMs() - originMs;
    };
  }, [clock, isRunning, limitMs]);

  return activeMs;
}
