import * as v from 'valibot';

/** Both clocks are rounded down, and the system also corrects the wall clock by small amounts. */
export const SHIFT_TOLERANCE_SECONDS = 2;

/** Both clocks at one instant, in whole seconds. The JSON matches ClockReading.swift. */
export const clockReadingSchema = v.object({
  /** Epoch seconds. The user can set this clock. */
  wallSeconds: v.number(),
  /** Seconds since boot, sleep included. */
  monotonicSeconds: v.number(),
  /** Identifies the boot. Absent where the system does not reveal it. */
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

/**
 * Returns how far the wall clock was set since `earlier`, negative for back; 0 after a reboot.
 * Without a boot id, a reboot and a longer uptime are reported as a clock that was set forward.
 */
export function measureClockShift(earlier: ClockReading, now: ClockReading): number {
  const hasRebooted =
    now.bootId !== earlier.bootId || now.monotonicSeconds < earlier.monotonicSeconds;
  return hasRebooted || isClockContinuous(earlier, now) ? 0 : measureDrift(earlier, now);
}
