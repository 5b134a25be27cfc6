import { addHours } from 'date-fns/addHours';

import type { AppData } from '../records';
import { getOpenWindow } from '../wallet/wallet';
import { getDayUsage, getRemainingDailyMinutes } from './dayUsage';
import type { Limits } from './limits';
import { skipQuietPeriod } from './quietHours';

export const MAX_EXCEPTION_MINUTES = 15;
const EXCEPTION_INTERVAL_HOURS = 7 * 24;

export type SpendState = Pick<AppData, 'wallet' | 'limits'>;

/** A limit that allows no spend, and the time from which both limits allow one again. */
export interface SpendBlock {
  reason: 'quietHours' | 'dailyLimit';
  endsAt: Date;
}

/** During a window, a spend extends it, so quiet hours are checked at the window's end. */
export function findSpendBlock({ wallet, limits }: SpendState, now: Date): SpendBlock | null {
  const { quietRanges } = limits.rules;
  const startsAt = getOpenWindow(wallet, now)?.endsAt ?? now;
  const quietEndsAt = skipQuietPeriod(quietRanges, startsAt);

  if (getRemainingDailyMinutes(limits, now) <= 0) {
    const dayEndsAt = new Date(getDayUsage(limits, now).endsAt);
    const isQuietLonger = quietEndsAt > startsAt && quietEndsAt >= dayEndsAt;
    if (!isQuietLonger) {
      return { reason: 'dailyLimit', endsAt: skipQuietPeriod(quietRanges, dayEndsAt) };
    }
  }
  return quietEndsAt > startsAt ? { reason: 'quietHours', endsAt: quietEndsAt } : null;
}

/** Returns when the exception can be used again; null when it can be used now. */
export function getNextExceptionTime({ lastException }: Limits, now: Date): Date | null {
  if (!lastException) return null;
  const nextTime = addHours(new Date(lastException.usedAt), EXCEPTION_INTERVAL_HOURS);
  return nextTime > now ? nextTime : null;
}

export function isExceptionAvailable(state: SpendState, now: Date): boolean {
  return (
    state.wallet.balanceMinutes > 0 &&
    getOpenWindow(state.wallet, now) === null &&
    getNextExceptionTime(state.limits, now) === null &&
    findSpendBlock(state, now) !== null
  );
}
