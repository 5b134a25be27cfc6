import type { Clock, Unsubscribe } from '../src/services/operatingSystem';

export interface FakeClock extends Clock {
  /** Advances the clock by `durationMs` and fires the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Changes the device's date. Timers and the monotonic time are not affected. */
  setTime(time: Date): void;
  addDateChangeListener(listener: () => void): Unsubscribe;
  /** Starts a new boot, which cannot be compared with monotonic times of the previous one. */
  reboot(): void;
  getBootId(): number;
}

interface PendingTimer {
  dueMs: number;
  callback: () => void;
  timeoutId?: ReturnType<typeof setTimeout>;
}

/** A clock that runs with the host's time, which Jest's fake timers control in tests. */
export function createFakeClock(startTime: Date): FakeClock {
  const timers = new Set<PendingTimer>();
  const dateChangeListeners = new Set<() => void>();
  let bootId = 1;
  let skippedMs = 0;
  let dateOffsetMs = startTime.getTime() - Date.now();

  function getMonotonicMs(): number {
    return Date.now() + skippedMs;
  }

  function cancelTimer(timer: PendingTimer): void {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function fireTimer(timer: PendingTimer): void {
    cancelTimer(timer);
    timer.callback();
  }

  function scheduleTimer(timer: PendingTimer): void {
    clearTimeout(timer.timeoutId);
    timer.timeoutId = setTimeout(() => fireTimer(timer), timer.dueMs - getMonotonicMs());
  }

  return {
    getMonotonicMs,
    getCurrentTime: () => new Date(getMonotonicMs() + dateOffsetMs),
    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: getMonotonicMs() + delayMs };
      timers.add(timer);
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advanceTime(durationMs) {
      skippedMs += durationMs;
      for (const timer of [...timers].sort((first, second) => first.dueMs - second.dueMs)) {
        if (!timers.has(timer)) continue;
        if (timer.dueMs <= getMonotonicMs()) fireTimer(timer);
        else scheduleTimer(timer);
      }
    },
    setTime(time) {
      dateOffsetMs = time.getTime() - getMonotonicMs();
      dateChangeListeners.forEach((listener) => listener());
    },
    addDateChangeListener(listener) {
      dateChangeListeners.add(listener);
      return () => void dateChangeListeners.delete(listener);
    },
    reboot() {
      bootId += 1;
    },
    getBootId: () => bootId,
  };
}
