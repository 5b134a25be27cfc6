import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfDay } from 'date-fns/startOfDay';

import { getDayKey } from '../calendar';
import type { AppData, IsoTimestamp, StepDay } from '../records';

export const PEDOMETER_RETENTION_DAYS = 7;

export interface StepReading {
  /** Identifies the step day. */
  startsAt: IsoTimestamp;
  steps: number;
}

/** Returns the step days that the pedometer can still report at `now`. */
export function listReadableStepDays(data: AppData, now: Date): StepDay[] {
  const retentionStart = addDays(now, -PEDOMETER_RETENTION_DAYS).toISOString();
  const currentTimestamp = now.toISOString();
  return addRecentStepDays(data, now).filter(
    (day) => day.endsAt > retentionStart && day.startsAt <= currentTimestamp,
  );
}

/**
 * Stores each reading that exceeds its day's count. An earlier day without steps is not stored, so
 * a wrong device date adds at most one empty day. Returns `data` itself when nothing changes.
 */
export function recordStepReadings(data: AppData, readings: StepReading[], now: Date): AppData {
  const stepDays = addRecentStepDays(data, now)
    .map((day) => {
      const steps = readings.find((reading) => reading.startsAt === day.startsAt)?.steps ?? 0;
      return Number.isSafeInteger(steps) && steps > day.steps ? { ...day, steps } : day;
    })
    .filter(
      (day, index) => index < data.stepDays.length || day.steps > 0 || isCurrentStepDay(day, now),
    );
  const isUnchanged = stepDays.every((day, index) => day === data.stepDays[index]);
  return isUnchanged ? data : { ...data, stepDays };
}

export function isCurrentStepDay(day: StepDay, now: Date): boolean {
  const currentTimestamp = now.toISOString();
  return day.startsAt <= currentTimestamp && currentTimestamp < day.endsAt;
}

/** Raises `data`'s recent days to what `otherDays` has credited, so that no step is credited twice. */
export function mergeStepCredits(data: AppData, otherDays: StepDay[], now: Date): StepDay[] {
  const firstReadableDay = getDayKey(addDays(now, -PEDOMETER_RETENTION_DAYS));
  const creditedDays = otherDays.filter(
    (day) => day.thousandsCredited > 0 && day.date >= firstReadableDay,
  );
  return creditedDays
    .reduce((days, { date }) => upsertStepDay(days, new Date(`${date}T00:00`)), data.stepDays)
    .map((day) => {
      const otherDay = creditedDays.find(({ date }) => date === day.date);
      if (!otherDay) return day;
      return {
        ...day,
        steps: Math.max(day.steps, otherDay.steps),
        thousandsCredited: Math.max(day.thousandsCredited, otherDay.thousandsCredited),
      };
    });
}

function addRecentStepDays(data: AppData, now: Date): StepDay[] {
  // A step day precedes `installDay` when the device's date was ahead during the install.
  const firstDay = data.stepDays.reduce(
    (earliestDay, { date }) => (date < earliestDay ? date : earliestDay),
    data.installDay,
  );
  const earlierDays = eachDayOfInterval({
    start: addDays(now, -PEDOMETER_RETENTION_DAYS),
    end: addDays(now, -1),
  }).filter((dayStart) => getDayKey(dayStart) >= firstDay);

  return [...earlierDays, startOfDay(now)].reduce(upsertStepDay, data.stepDays);
}

/**
 * Covers the local day that begins at `dayStart`. A time zone change moves midnight, so the interval
 * is trimmed to its neighbors, and a stored interval may grow but never shrinks.
 */
function upsertStepDay(stepDays: StepDay[], dayStart: Date): StepDay[] {
  const date = getDayKey(dayStart);
  let startsAt = dayStart.toISOString();
  let endsAt = startOfDay(addDays(dayStart, 1)).toISOString();
  for (const day of stepDays) {
    if (day.date < date && day.endsAt > startsAt) startsAt = day.endsAt;
    if (day.date > date && day.startsAt < endsAt) endsAt = day.startsAt;
  }

  if (stepDays.some((day) => day.date === date)) {
    return stepDays.map((day) =>
      day.date === date && endsAt > day.endsAt ? { ...day, endsAt } : day,
    );
  }
  if (startsAt >= endsAt) return stepDays;
  const newDay = { date, startsAt, endsAt, steps: 0, thousandsCredited: 0, thousandsCarried: 0 };
  return [...stepDays, newDay];
}
