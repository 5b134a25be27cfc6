import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour } from 'date-fns/constants';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import {
  haveBootIds,
  isClockContinuous,
  measureClockShift,
  type ClockReading,
} from '../lock/clockReading';
import type { IsoTimestamp } from '../records';
import { getNextDayStart } from './dayUsage';
import type { DayUsage, Limits } from './limits';

/** A clock within this offset of the boot's first reading counts as corrected. */
const CORRECTED_OFFSET_SECONDS = 60;

function movePastTime(timestamp: IsoTimestamp, shiftSeconds: number, now: Date): IsoTimestamp {
  return min([addSeconds(new Date(timestamp), shiftSeconds), now]).toISOString();
}

/** The day ends at 04:00. Until the clock is corrected, it also ends no sooner than it would have. */
function moveDay(usage: DayUsage, shiftSeconds: number, isCorrected: boolean, now: Date): DayUsage {
  const firstSpendAt = movePastTime(usage.firstSpendAt, shiftSeconds, now);
  const localEnd = getNextDayStart(new Date(firstSpendAt));
  const realEnd = addSeconds(new Date(usage.endsAt), shiftSeconds);
  const endsAt = isCorrected ? localEnd : max([localEnd, realEnd]);
  return { ...usage, firstSpendAt, endsAt: endsAt.toISOString() };
}

/** Without a boot id, only a lower uptime reveals a reboot, so the reference's must be recent. */
function isReferenceOutdated(reference: ClockReading, reading: ClockReading): boolean {
  return (
    reading.bootId === undefined &&
    reading.monotonicSeconds - reference.monotonicSeconds > secondsInHour
  );
}

/**
 * Moves the timestamps of `limits` with a wall clock that was set, so that every duration stays
 * real time. A reboot hides the shift, and then only timestamps in the future can be corrected.
 * Returns `limits` itself when nothing changes.
 */
export function followClock(limits: Limits, reading: ClockReading): Limits {
  const { clockReference, dayUsage, lastException, pendingChanges } = limits;
  if (clockReference && isClockContinuous(clockReference, reading)) {
    return isReferenceOutdated(clockReference, reading)
      ? { ...limits, clockReference: reading }
      : limits;
  }

  const now = fromUnixTime(reading.wallSeconds);
  const measuredShiftSeconds = clockReference ? measureClockShift(clockReference, reading) : 0;
  // Without a boot id the shift may be a reboot. That may lengthen a wait, but must not lock apps.
  const shiftSeconds =
    clockReference && haveBootIds(clockReference, reading) ? measuredShiftSeconds : 0;
  const clockOffsetSeconds = shiftSeconds === 0 ? 0 : limits.clockOffsetSeconds + shiftSeconds;
  const isCorrected = Math.abs(clockOffsetSeconds) <= CORRECTED_OFFSET_SECONDS;

  return {
    ...limits,
    clockReference: reading,
    clockOffsetSeconds,
    dayUsage: dayUsage && moveDay(dayUsage, shiftSeconds, isCorrected, now),
    lastException: lastException && {
      ...lastException,
      usedAt: movePastTime(lastException.usedAt, shiftSeconds, now),
    },
    pendingChanges: pendingChanges.map((pendingChange) => ({
      ...pendingChange,
      requestedAt: movePastTime(pendingChange.requestedAt, measuredShiftSeconds, now),
    })),
  };
}
