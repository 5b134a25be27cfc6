import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { min } from 'date-fns/min';

import { isClockContinuous, measureClockShift, type ClockReading } from '../lock/clockReading';
import type { IsoTimestamp } from '../records';
import { getNextDayStart } from './dayUsage';
import type { Limits } from './limits';

/** The length of the day on which daylight saving ends. */
const MAX_DAY_HOURS = 25;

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

  function movePastTime(timestamp: IsoTimestamp): IsoTimestamp {
    return min([addSeconds(new Date(timestamp), shiftSeconds), now]).toISOString();
  }

  function moveDayEnd(timestamp: IsoTimestamp): IsoTimestamp {
    const endsAt = addSeconds(new Date(timestamp), shiftSeconds);
    return (endsAt > addHours(now, MAX_DAY_HOURS) ? getNextDayStart(now) : endsAt).toISOString();
  }

  return {
    ...limits,
    clockReference: reading,
    dayUsage: dayUsage && { ...dayUsage, endsAt: moveDayEnd(dayUsage.endsAt) },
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
