import type { LedgerEntry } from '../records';
import { countRefund, countSpend } from './dayUsage';
import type { Limits } from './limits';
import { isLateHour } from './suggestions';

/** Updates what the limits count. `balanceMinutes` is the balance after `entry`. */
export function trackLedgerEntry(
  limits: Limits,
  entry: LedgerEntry,
  balanceMinutes: number,
): Limits {
  if (entry.kind === 'spend') return trackSpend(limits, entry);
  if (entry.kind === 'refund') return { ...limits, dayUsage: countRefund(limits, entry) };
  if (balanceMinutes <= limits.peakBalanceMinutes) return limits;
  return { ...limits, peakBalanceMinutes: balanceMinutes };
}

function trackSpend(limits: Limits, spend: LedgerEntry): Limits {
  return {
    ...limits,
    dayUsage: countSpend(limits, spend),
    lastException: limits.isExceptionRequested
      ? { usedAt: spend.at, minutes: -spend.minutes }
      : limits.lastException,
    isExceptionRequested: false,
    lateSpendCount: limits.lateSpendCount + (isLateHour(new Date(spend.at)) ? 1 : 0),
  };
}
