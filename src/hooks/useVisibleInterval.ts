import { useEffect, useEffectEvent } from 'react';

import type { CancelTimer } from '../services/operatingSystem';
import { useServices } from '../services/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Calls `callback` when the screen becomes visible, then every `intervalMs` while it stays so. */
export function useVisibleInterval(callback: () => void, intervalMs: number): void {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const invokeCallback = useEffectEvent(callback);

  useEffect(() => {
    if (!isVisible) return;
    let cancelTimer: CancelTimer;

    function handleTick(): void {
      // Ticks align with the clock, so that a countdown neither drifts nor skips a second.
      const delayMs = intervalMs - (clock.getCurrentTime().getTime() % intervalMs);
      cancelTimer = clock.startTimer(handleTick, delayMs);
      invokeCallback();
    }

    handleTick();
    return () => cancelTimer();
  }, [clock, intervalMs, isVisible]);
}
