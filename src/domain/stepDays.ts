import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

import { getDayKey } from './calendar';
import type { AppData, IsoTimestamp, StepDay } from './records';

const PEDOMETER_RETENTION_DAYS = 7;

export interface StepReading {
  /** Identifies the step day. */
  startsAt: IsoTimestamp;
  steps: number;
}

/** Returns the step days that the pedometer can still report at `now`, oldest first. */
export function listReadableStepDays(data: AppData, now: Date): StepDay[] {
  const retentionStart = addDays(now, -PEDOMETER_RETENTION_DAYS).toISOString();
  const currentTimestamp = now.toISOString();
  return addRecentStepDays(data, now).filter(
    (day) => day.endsAt > retentionStart && day.startsAt <= currentTimestamp,
  );
}

/** Stores each reading that exceeds its day's count. Returns `data` itself when nothing changes. */
export function recordStepReadings(data: AppData, readings: StepReading[], now: Date): AppData {
  const stepDays = addRecentStepDays(data, now).map((day) => {
    const steps = readings.find((reading) => reading.startsAt === day.startsAt)?.steps ?? 0;
    return Number.isSafeInteger(steps) && steps > day.steps ? { ...day, steps } : day;
  });
  const isUnchanged = stepDays.every((day, index) => day === data.stepDays[index]);
  return isUnchanged ? data : { ...data, stepDays };
}

export function isCurrentStepDay(day: StepDay, now: Date): boolean {
  const currentTimestamp = now.toISOString();
  return day.startsAt <= currentTimestamp && currentTimestamp < day.endsAt;
}

function addRecentStepDays(data: AppData, now: Date): StepDay[] {
  const earlierDays = eachDayOfInterval({
    start: addDays(now, -PEDOMETER_RETENTION_DAYS),
    end: addDays(now, -1),
  }).filter((dayStart) => getDayKey(dayStart) >= data.installDay);

  return [...earlierDays, startOfDay(now)].reduce(
    (stepDays, dayStart) => upsertStepDay(stepDays, dayStart, data.archive.stepsCreditedUntil),
    data.stepDays,
  );
}

/**
 * Covers the local day that begins at `dayStart`. A time zone change moves midnight, so the interval
 * is trimmed to its neighbors, and a stored interval may grow but never shrinks.
 */
function upsertStepDay(
  stepDays: StepDay[],
  dayStart: Date,
  creditedUntil: IsoTimestamp | null,
): StepDay[] {
  const date = getDayKey(dayStart);
  const earlierDays = stepDays.filter((day) => day.date < date);
  const laterDays = stepDays.filter((day) => day.date > date);
  const storedDay = stepDays.find((day) => day.date === date);

  const dayEnd = startOfDay(addDays(dayStart, 1));
  const endsAt = min([dayEnd, laterDays[0]?.startsAt ?? dayEnd]).toISOString();
  if (storedDay) {
    return endsAt > storedDay.endsAt
      ? [...earlierDays, { ...storedDay, endsAt }, ...laterDays]
      : stepDays;
  }

  const startsAt = max([
    dayStart,
    earlierDays.at(-1)?.endsAt ?? dayStart,
    creditedUntil ?? dayStart,
  ]).toISOString();
  if (startsAt >= endsAt) return stepDays;
  const newDay = { date, startsAt, endsAt, steps: 0, thousandsCredited: 0, thousandsCarried: 0 };
  return [...earlierDays, newDay, ...laterDays];
}
