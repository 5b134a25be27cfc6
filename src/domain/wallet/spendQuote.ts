import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';

import { getRemainingDailyMinutes } from '../limits/dayUsage';
import { findQuietPeriod } from '../limits/quietHours';
import { isExceptionAvailable, MAX_EXCEPTION_MINUTES, type SpendState } from '../limits/spendBlock';
import { subtractMinutes, sumMinutes } from './minutes';
import { getOpenWindow, MAX_WINDOW_MINUTES } from './wallet';

export const SPEND_CHOICES = [5, 15, 30, 'all'] as const;
export type SpendChoice = (typeof SPEND_CHOICES)[number] | 'exception';

export type SpendCap = 'balance' | 'windowLimit' | 'dailyLimit' | 'quietHours' | 'exception';

export interface SpendQuote {
  /** 0 when nothing can be spent. */
  minutes: number;
  /** What makes `minutes` less than the choice; null when nothing does. */
  cap: SpendCap | null;
  endsAt: Date;
  remainingBalance: number;
}

type MaxMinutes = [cap: SpendCap, minutes: number];

function listLimitCaps({ limits }: SpendState, startsAt: Date, now: Date): MaxMinutes[] {
  const quietPeriod = findQuietPeriod(limits.rules.quietRanges, startsAt);
  const minutesUntilQuiet = quietPeriod
    ? sumMinutes([differenceInSeconds(quietPeriod.startsAt, startsAt) / 60])
    : Infinity;
  return [
    ['dailyLimit', getRemainingDailyMinutes(limits, now)],
    ['quietHours', minutesUntilQuiet],
  ];
}

/** Decides what `choice` spends at `now`. Every spend in the app is a result of this function. */
export function quoteSpend(state: SpendState, choice: SpendChoice, now: Date): SpendQuote {
  const { balanceMinutes } = state.wallet;
  const openWindow = getOpenWindow(state.wallet, now);
  // Rounded in epoch time, because a local time is ambiguous in the repeated daylight saving hour.
  const startsAt = openWindow?.endsAt ?? fromUnixTime(getUnixTime(now));

  const caps: MaxMinutes[] = [
    ['balance', balanceMinutes],
    ['windowLimit', subtractMinutes(MAX_WINDOW_MINUTES, openWindow?.paidMinutes ?? 0)],
  ];
  if (choice !== 'exception') caps.push(...listLimitCaps(state, startsAt, now));
  else if (!isExceptionAvailable(state, now)) caps.push(['exception', 0]);

  const [lowestCap, maxMinutes] = caps.reduce((lowest, cap) => (cap[1] < lowest[1] ? cap : lowest));
  const namedMinutes = { all: balanceMinutes, exception: MAX_EXCEPTION_MINUTES };
  const chosenMinutes = typeof choice === 'number' ? choice : namedMinutes[choice];
  const minutes = Math.max(0, Math.min(chosenMinutes, maxMinutes));
  return {
    minutes,
    cap: minutes < chosenMinutes ? lowestCap : null,
    endsAt: addSeconds(startsAt, Math.round(minutes * 60)),
    remainingBalance: subtractMinutes(balanceMinutes, minutes),
  };
}
