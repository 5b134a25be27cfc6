import type { Clock } from '../../src/services/system';

/** A clock that `jest.useFakeTimers` controls. */
export const jestClock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
