import type { LedgerEntry } from '../records';
import { subtractMinutes } from '../wallet/minutes';
import type { DayUsage, Limits } from './limits';

/** The day of the daily limit starts at this local hour, so that midnight does not refill it. */
export const DAY_START_HOUR = 4;

export function getNextDayStart(now: Date): Date {
  const dayOffset = now.getHours() < DAY_START_HOUR ? 0 : 1;
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, DAY_START_HOUR);
}

/** Before the day's first spend, returns the empty usage that a spend at `now` would start. */
export function getDayUsage({ dayUsage }: Limits, now: Date): DayUsage {
  if (dayUsage && now < new Date(dayUsage.endsAt)) return dayUsage;
  return {
    firstSpendAt: now.toISOString(),
    endsAt: getNextDayStart(now).toISOString(),
    spentMinutes: 0,
    spendCount: 0,
  };
}

/** Negative when more than the limit is spent; Infinity without a daily limit. */
export function getRemainingDailyMinutes(limits: Limits, now: Date): number {
  const { dailyLimitMinutes } = limits.rules;
  if (dailyLimitMinutes === null) return Infinity;
  return subtractMinutes(dailyLimitMinutes, getDayUsage(limits, now).spentMinutes);
}

export function countSpend(limits: Limits, spend: LedgerEntry): DayUsage {
  const usage = getDayUsage(limits, new Date(spend.at));
  return {
    ...usage,
    spentMinutes: subtractMinutes(usage.spentMinutes, spend.minutes),
    spendCount: usage.spendCount + 1,
  };
}

/** A refund belongs to the day of the last spend, also when that day has ended. */
export function countRefund({ dayUsage }: Limits, refund: LedgerEntry): DayUsage | null {
  if (!dayUsage) return null;
  const spentMinutes = Math.max(0, subtractMinutes(dayUsage.spentMinutes, refund.minutes));
  return { ...dayUsage, spentMinutes };
}
