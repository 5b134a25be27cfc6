import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { getOpenWindow } from '../wallet/wallet';
import { getRemainingDailyMinutes } from './dayUsage';
import type { Limits } from './limits';
import { findQuietPeriod } from './quietHours';
import type { SpendState } from './spendBlock';

/** No limit applies before the returned time, which is after `now` during the exception. */
function getEnforcementStart({ lastException }: Limits, now: Date): Date {
  if (!lastException) return now;
  const { usedAt, minutes } = lastException;
  return max([now, addSeconds(new Date(usedAt), Math.round(minutes * 60))]);
}

/**
 * Returns the earlier end that the limits require of the open window, as after a stricter change or
 * a change of time zone; `now` to end it at once. Null when the window may stay as it is.
 */
export function findWindowCut({ wallet, limits }: SpendState, now: Date): Date | null {
  const openWindow = getOpenWindow(wallet, now);
  if (!openWindow) return null;

  const enforcementStart = getEnforcementStart(limits, now);
  const quietPeriod = findQuietPeriod(limits.rules.quietRanges, enforcementStart);
  // Only whole minutes are refunded, so a smaller cut would leave the day over its limit.
  const excessMinutes = Math.ceil(Math.max(0, -getRemainingDailyMinutes(limits, now)));
  const allowedEnd = min([
    addMinutes(openWindow.endsAt, -excessMinutes),
    quietPeriod?.startsAt ?? openWindow.endsAt,
  ]);
  const endsAt = max([allowedEnd, enforcementStart]);
  return endsAt < openWindow.endsAt ? endsAt : null;
}
