import { addSeconds } from 'date-fns/addSeconds';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { isClockContinuous, measureClockShift, type ClockReading } from '../lock/clockReading';
import type { IsoTimestamp } from '../records';
import { getNextDayStart } from './dayUsage';
import type { DayUsage, Limits } from './limits';

/** A clock within this offset of the boot's first reading counts as corrected. */
const CORRECTED_OFFSET_SECONDS = 60;

/**
 * Moves the timestamps of `limits` with a wall clock that was set, so that every duration stays
 * real time. A reboot hides the shift, and then only timestamps in the future can be corrected.
 * Returns `limits` itself while the clock is continuous.
 */
export function followClock(limits: Limits, reading: ClockReading): Limits {
  const { clockReference, dayUsage, lastException, pendingChanges } = limits;
  if (clockReference && isClockContinuous(clockReference, reading)) return limits;

  const now = fromUnixTime(reading.wallSeconds);
  const shiftSeconds = clockReference ? measureClockShift(clockReference, reading) : 0;
  // A discontinuity without a shift is a reboot.
  const clockOffsetSeconds = shiftSeconds === 0 ? 0 : limits.clockOffsetSeconds + shiftSeconds;

  function movePastTime(timestamp: IsoTimestamp): IsoTimestamp {
    return min([addSeconds(new Date(timestamp), shiftSeconds), now]).toISOString();
  }

  /** The day ends at the next 04:00. Under a clock that was set, it ends no sooner than it would have. */
  function moveDay(usage: DayUsage): DayUsage {
    const firstSpendAt = movePastTime(usage.firstSpendAt);
    const localEnd = getNextDayStart(new Date(firstSpendAt));
    const isCorrected = Math.abs(clockOffsetSeconds) <= CORRECTED_OFFSET_SECONDS;
    const endsAt = isCorrected
      ? localEnd
      : max([localEnd, addSeconds(new Date(usage.endsAt), shiftSeconds)]);
    return { ...usage, firstSpendAt, endsAt: endsAt.toISOString() };
  }

  return {
    ...limits,
    clockReference: reading,
    clockOffsetSeconds,
    dayUsage: dayUsage && moveDay(dayUsage),
    lastException: lastException && {
      ...lastException,
      usedAt: movePastTime(lastException.usedAt),
    },
    pendingChanges: pendingChanges.map((pendingChange) => ({
      ...pendingChange,
      requestedAt: movePastTime(pendingChange.requestedAt),
    })),
  };
}
