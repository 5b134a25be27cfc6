// The TypeScript counterpart of UnlockWindow.swift and ClockReading.swift.
import { getUnixTime } from 'date-fns/getUnixTime';

import type { FakeClock } from '../clock.fake';

const SHIFT_TOLERANCE_SECONDS = 2;

interface ClockReading {
  wallSeconds: number;
  monotonicSeconds: number;
  bootId: number;
}

export interface SimulatedWindow {
  startsAtSeconds: number;
  endsAtSeconds: number;
  clockReference: ClockReading;
}

export function readClock(clock: FakeClock): ClockReading {
  return {
    wallSeconds: getUnixTime(clock.getCurrentTime()),
    monotonicSeconds: Math.floor(clock.getMonotonicMs() / 1000),
    bootId: clock.getBootId(),
  };
}

function measureClockShift({ clockReference: earlier }: SimulatedWindow, now: ClockReading) {
  if (now.bootId !== earlier.bootId) return 0;
  const shiftSeconds =
    now.wallSeconds - earlier.wallSeconds - (now.monotonicSeconds - earlier.monotonicSeconds);
  return Math.abs(shiftSeconds) > SHIFT_TOLERANCE_SECONDS ? shiftSeconds : 0;
}

export function getRemainingSeconds(window: SimulatedWindow, now: ClockReading): number {
  const realSeconds = now.wallSeconds - measureClockShift(window, now);
  if (realSeconds < window.startsAtSeconds - SHIFT_TOLERANCE_SECONDS) return 0;
  return Math.max(0, window.endsAtSeconds - Math.max(realSeconds, window.startsAtSeconds));
}

export function isWindowOpen(window: SimulatedWindow, now: ClockReading): boolean {
  const isWallClockInside =
    now.wallSeconds >= window.startsAtSeconds && now.wallSeconds < window.endsAtSeconds;
  return isWallClockInside && getRemainingSeconds(window, now) > 0;
}

/** Moves the window with a wall clock that was set back. */
export function followClock(window: SimulatedWindow, now: ClockReading): SimulatedWindow {
  const shiftSeconds = measureClockShift(window, now);
  if (shiftSeconds >= 0) return window;
  return {
    startsAtSeconds: window.startsAtSeconds + shiftSeconds,
    endsAtSeconds: window.endsAtSeconds + shiftSeconds,
    clockReference: now,
  };
}
