import type { DayKey, MonthKey } from '../records';
import { getArchiveRange, parseDayNumber, type DayNumber, type DayRange } from './dayNumbers';
import type { DaySummary, HistorySummary } from './historySummary';

/** The summary of the archived and the recent history. */
export interface FullSummary extends HistorySummary {
  installDay: DayKey;
  /** The archive months that did not load, or loaded only in part. */
  failedMonths: MonthKey[];
}

/** A summary indexed for period queries. */
export interface Timeline {
  today: DayNumber;
  days: Map<DayNumber, DaySummary>;
  /** The ranges in which the app was in use, oldest first. None ends after `today`. */
  usageRanges: DayRange[];
  failedMonths: MonthKey[];
}

/**
 * A longer gap between two records is not use of the app. This separates a record or an install day
 * that has a wrong date from the real history, which the data cannot otherwise tell apart.
 */
const MAX_GAP_DAY_COUNT = 90;

export function createTimeline(summary: FullSummary, today: DayNumber): Timeline {
  const { installDay, failedMonths } = summary;
  const recordDays = [
    ...summary.days.map(({ day }) => day),
    ...failedMonths.map((month) => getArchiveRange(month).lastDay),
  ];
  const knownDays = [...recordDays, parseDayNumber(installDay), today];
  const usageRanges = groupIntoRanges(knownDays.filter((day) => day <= today)).filter(
    // The install day alone is not a range.
    ({ firstDay, lastDay }) =>
      lastDay === today || recordDays.some((day) => firstDay <= day && day <= lastDay),
  );
  const days = new Map(summary.days.map((daySummary) => [daySummary.day, daySummary]));
  return { today, days, usageRanges, failedMonths };
}

function groupIntoRanges(days: DayNumber[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of Int32Array.from(days).sort()) {
    const range = ranges.at(-1);
    if (range && day - range.lastDay <= MAX_GAP_DAY_COUNT) range.lastDay = day;
    else ranges.push({ firstDay: day, lastDay: day });
  }
  return ranges;
}
