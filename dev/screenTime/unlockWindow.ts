// The TypeScript counterpart of UnlockWindow.swift.
import { getUnixTime } from 'date-fns/getUnixTime';

import {
  measureClockShift,
  SHIFT_TOLERANCE_SECONDS,
  type ClockReading,
} from '../../src/domain/lock/clockReading';
import type { FakeClock } from '../clock.fake';

export interface SimulatedWindow {
  startsAtSeconds: number;
  endsAtSeconds: number;
  clockReference: ClockReading;
}

export function readClock(clock: FakeClock): ClockReading {
  return {
    wallSeconds: getUnixTime(clock.getCurrentTime()),
    monotonicSeconds: Math.floor(clock.getMonotonicMs() / 1000),
    bootId: String(clock.getBootId()),
  };
}

export function getRemainingSeconds(window: SimulatedWindow, now: ClockReading): number {
  const realSeconds = now.wallSeconds - measureClockShift(window.clockReference, now);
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
  const shiftSeconds = measureClockShift(window.clockReference, now);
  if (shiftSeconds >= 0) return window;
  return {
    startsAtSeconds: window.startsAtSeconds + shiftSeconds,
    endsAtSeconds: window.endsAtSeconds + shiftSeconds,
    clockReference: now,
  };
}
