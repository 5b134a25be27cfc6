import * as v from 'valibot';

/** Both clocks are rounded down, and the system also corrects the wall clock by small amounts. */
export const SHIFT_TOLERANCE_SECONDS = 2;

/** Both clocks at one instant, in whole seconds. The JSON matches ClockReading.swift. */
export const clockReadingSchema = v.object({
  /** Epoch seconds. The user can set this clock. */
  wallSeconds: v.number(),
  /** Seconds since boot, sleep included. */
  monotonicSeconds: v.number(),
  /** Identifies the boot. Absent if it could not be read. */
  bootId: v.optional(v.string()),
});
export type ClockReading = v.InferOutput<typeof clockReadingSchema>;

function measureDrift(earlier: ClockReading, now: ClockReading): number {
  return now.wallSeconds - earlier.wallSeconds - (now.monotonicSeconds - earlier.monotonicSeconds);
}

/** True when the device was neither restarted nor its clock set between the two readings. */
export function isClockContinuous(earlier: ClockReading, now: ClockReading): boolean {
  return (
    now.bootId === earlier.bootId && Math.abs(measureDrift(earlier, now)) <= SHIFT_TOLERANCE_SECONDS
  );
}

export function haveBootIds(earlier: ClockReading, now: ClockReading): boolean {
  return earlier.bootId !== undefined && now.bootId !== undefined;
}

/**
 * Returns how far the wall clock was set since `earlier`, negative for back; 0 after a reboot.
 * Without both boot ids, a reboot and a longer uptime are reported as a clock that was set forward.
 */
export function measureClockShift(earlier: ClockReading, now: ClockReading): number {
  const hasRebooted =
    (haveBootIds(earlier, now) && now.bootId !== earlier.bootId) ||
    now.monotonicSeconds < earlier.monotonicSeconds;
  const driftSeconds = measureDrift(earlier, now);
  return hasRebooted || Math.abs(driftSeconds) <= SHIFT_TOLERANCE_SECONDS ? 0 : driftSeconds;
}
