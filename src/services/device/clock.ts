import type { Clock } from '../operatingSystem';

export const deviceClock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),

  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
