import type { LedgerKind, MonthKey } from '../records';
import { STEP_CREDIT_REWARD, STEPS_PER_CREDIT } from '../steps/stepCredits';
import { countSharedDays, getArchiveRange, type DayNumber, type DayRange } from './dayNumbers';
import { CENTIMINUTES_PER_MINUTE } from './historySummary';
import { getPeriod, splitPeriod, type Period } from './periods';
import type { Timeline } from './timeline';

export const EARNING_KINDS = ['reps', 'steps', 'reset'] as const satisfies LedgerKind[];
export type EarningKind = (typeof EARNING_KINDS)[number];

export interface RangeTotals extends DayRange {
  /** `open` is minutes spent less refunds. `steps` includes the minutes not yet claimed. */
  minutes: Record<EarningKind | 'open', number>;
  earnedMinutes: number;
  openCount: number;
  keepCount: number;
}

export interface PeriodReport {
  period: Period;
  totals: RangeTotals;
  /** One for each day of a week or a month, and for each month of a year. */
  bars: RangeTotals[];
  /** Open minutes a day, rounded to a whole number. */
  averageMinutes: number;
  /** The same for the period before; null when it has no data or either period is incomplete. */
  previousAverageMinutes: number | null;
  /** The archive months within the period that did not load whole. */
  failedMonths: MonthKey[];
}

export function createPeriodReport(timeline: Timeline, period: Period): PeriodReport {
  const previousPeriod = getPeriod(period.kind, period.firstDay - 1, timeline.today);
  const totals = sumRange(timeline, period);
  const previousTotals = sumRange(timeline, previousPeriod);
  const bothPeriods = { firstDay: previousPeriod.firstDay, lastDay: period.lastDay };
  const isComparable =
    hasActivity(previousTotals) && listFailedMonths(timeline, bothPeriods).length === 0;
  return {
    period,
    totals,
    bars: splitPeriod(period).map((range) => sumRange(timeline, range)),
    averageMinutes: calculateAverage(timeline, totals),
    previousAverageMinutes: isComparable ? calculateAverage(timeline, previousTotals) : null,
    failedMonths: listFailedMonths(timeline, period),
  };
}

export function hasActivity({ earnedMinutes, minutes, keepCount }: RangeTotals): boolean {
  return earnedMinutes + minutes.open + keepCount > 0;
}

/** Records after today have a wrong date, and are left out. */
function sumRange(timeline: Timeline, { firstDay, lastDay }: DayRange): RangeTotals {
  const sums = { reps: 0, steps: 0, reset: 0, open: 0, openCount: 0, keepCount: 0 };
  for (let day = firstDay; day <= Math.min(lastDay, timeline.today); day++) {
    const summary = timeline.days.get(day);
    if (!summary) continue;
    const stepMinutes =
      Math.floor(summary.stepCount / STEPS_PER_CREDIT) * STEP_CREDIT_REWARD.minutes;
    sums.reps += summary.repsCentiminutes;
    sums.steps += stepMinutes * CENTIMINUTES_PER_MINUTE;
    sums.reset += summary.resetCentiminutes;
    sums.open += getOpenCentiminutes(timeline, day);
    sums.openCount += summary.openCount;
    sums.keepCount += summary.keepCount;
  }
  return {
    firstDay,
    lastDay,
    minutes: {
      reps: sums.reps / CENTIMINUTES_PER_MINUTE,
      steps: sums.steps / CENTIMINUTES_PER_MINUTE,
      reset: sums.reset / CENTIMINUTES_PER_MINUTE,
      open: sums.open / CENTIMINUTES_PER_MINUTE,
    },
    earnedMinutes: (sums.reps + sums.steps + sums.reset) / CENTIMINUTES_PER_MINUTE,
    openCount: sums.openCount,
    keepCount: sums.keepCount,
  };
}

/** A refund that precedes its day's first spend ends a window of the day before, and counts there. */
function getOpenCentiminutes({ days }: Timeline, day: DayNumber): number {
  const summary = days.get(day);
  const previousDayRefund = summary?.firstWindowEvent?.refundCentiminutes ?? 0;
  const nextDayRefund = days.get(day + 1)?.firstWindowEvent?.refundCentiminutes ?? 0;
  return Math.max(0, (summary?.spentCentiminutes ?? 0) + previousDayRefund - nextDayRefund);
}

/** Averages over the days of use. Today is unfinished, so it counts only once apps were open. */
function calculateAverage(timeline: Timeline, totals: RangeTotals): number {
  const { today, usageRanges } = timeline;
  const lastCountedDay = getOpenCentiminutes(timeline, today) > 0 ? today : today - 1;
  const range = { firstDay: totals.firstDay, lastDay: Math.min(totals.lastDay, lastCountedDay) };
  const dayCount = usageRanges.reduce((sum, usage) => sum + countSharedDays(usage, range), 0);
  return dayCount === 0 ? 0 : Math.round(totals.minutes.open / dayCount);
}

function listFailedMonths({ failedMonths }: Timeline, range: DayRange): MonthKey[] {
  return failedMonths.filter((month) => countSharedDays(getArchiveRange(month), range) > 0);
}
