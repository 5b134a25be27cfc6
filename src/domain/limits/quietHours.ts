import { daysInWeek, minutesInDay } from 'date-fns/constants';

import { MAX_QUIET_RANGE_COUNT, type QuietRange } from './limits';

const MINUTES_IN_WEEK = daysInWeek * minutesInDay;
/** Yesterday's range can reach today. The next period starts within a week and lasts under one. */
const DAY_OFFSETS = Array.from({ length: 2 * daysInWeek + 2 }, (_, index) => index - 1);

/** The interval [`startsAt`, `endsAt`) of one range, or of several that overlap or adjoin. */
export interface QuietPeriod {
  startsAt: Date;
  endsAt: Date;
}

export type QuietRangeError = 'noLength' | 'noWeekday' | 'noOpenTime' | 'tooManyRanges';

function getLengthMinutes({ startMinute, endMinute }: QuietRange): number {
  return (endMinute - startMinute + minutesInDay) % minutesInDay;
}

function listPeriods(range: QuietRange, time: Date): QuietPeriod[] {
  const createLocalTime = (dayOffset: number, minute: number) =>
    new Date(time.getFullYear(), time.getMonth(), time.getDate() + dayOffset, 0, minute);

  return DAY_OFFSETS.filter((dayOffset) =>
    range.weekdays.includes((time.getDay() + dayOffset + daysInWeek) % daysInWeek),
  ).map((dayOffset) => ({
    startsAt: createLocalTime(dayOffset, range.startMinute),
    endsAt: createLocalTime(dayOffset, range.startMinute + getLengthMinutes(range)),
  }));
}

/** Returns the period that contains `time`, or else the next one; null without ranges. */
export function findQuietPeriod(ranges: QuietRange[], time: Date): QuietPeriod | null {
  const [firstPeriod, ...laterPeriods] = ranges
    .flatMap((range) => listPeriods(range, time))
    // The hour that daylight saving skips can leave a short range empty.
    .filter(({ startsAt, endsAt }) => endsAt > time && endsAt > startsAt)
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
  if (!firstPeriod) return null;

  let { endsAt } = firstPeriod;
  for (const period of laterPeriods) {
    if (period.startsAt <= endsAt && period.endsAt > endsAt) endsAt = period.endsAt;
  }
  return { startsAt: firstPeriod.startsAt, endsAt };
}

/** Returns `time`, or the end of the quiet period that contains it. */
export function skipQuietPeriod(ranges: QuietRange[], time: Date): Date {
  const period = findQuietPeriod(ranges, time);
  return period && period.startsAt <= time ? period.endsAt : time;
}

/** Returns the quiet minutes of a week, counted from Sunday 00:00. */
function collectQuietMinutes(ranges: QuietRange[]): Set<number> {
  const quietMinutes = new Set<number>();
  for (const range of ranges) {
    const lengthMinutes = getLengthMinutes(range);
    for (const weekday of range.weekdays) {
      for (let offset = 0; offset < lengthMinutes; offset += 1) {
        quietMinutes.add((weekday * minutesInDay + range.startMinute + offset) % MINUTES_IN_WEEK);
      }
    }
  }
  return quietMinutes;
}

/** True when any minute of the week is quiet in `ranges` and not in `newRanges`. */
export function dropsQuietTime(ranges: QuietRange[], newRanges: QuietRange[]): boolean {
  const newQuietMinutes = collectQuietMinutes(newRanges);
  return [...collectQuietMinutes(ranges)].some((minute) => !newQuietMinutes.has(minute));
}

export function findQuietRangeError(ranges: QuietRange[]): QuietRangeError | null {
  if (ranges.length > MAX_QUIET_RANGE_COUNT) return 'tooManyRanges';
  if (ranges.some((range) => getLengthMinutes(range) === 0)) return 'noLength';
  if (ranges.some((range) => range.weekdays.length === 0)) return 'noWeekday';
  return collectQuietMinutes(ranges).size === MINUTES_IN_WEEK ? 'noOpenTime' : null;
}
