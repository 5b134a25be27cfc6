import type { Clock } from '../system';

export const deviceClock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),

  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
