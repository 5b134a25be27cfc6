// The TypeScript counterpart of ClockReading.swift.
import * as v from 'valibot';

/** Both clocks are rounded down, and the system also corrects the wall clock by small amounts. */
export const SHIFT_TOLERANCE_SECONDS = 2;

/** The wall clock and the monotonic clock at one instant, in whole seconds. */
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

/** Returns how far the wall clock was set since `earlier`, negative for back; 0 after a reboot. */
export function measureClockShift(earlier: ClockReading, now: ClockReading): number {
  const hasRebooted =
    now.bootId !== earlier.bootId || now.monotonicSeconds < earlier.monotonicSeconds;
  if (hasRebooted || isClockContinuous(earlier, now)) return 0;
  const shiftSeconds = measureDrift(earlier, now);
  // Without a boot id, a reboot and a long uptime look the same as a clock that was set forward.
  return now.bootId === undefined ? Math.min(shiftSeconds, 0) : shiftSeconds;
}
