import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import type { LedgerEntry, LedgerKind } from '../records';
import { sumMinutes } from '../wallet/minutes';

export const EARNING_KINDS = ['reps', 'steps', 'reset'] as const satisfies LedgerKind[];
export type EarningKind = (typeof EARNING_KINDS)[number];

export interface DayEarnings {
  startsAt: Date;
  minutesByKind: Record<EarningKind, number>;
  earnedMinutes: number;
}

export interface WeekSummary {
  /** Seven local days, oldest first. */
  days: DayEarnings[];
  earnedMinutes: number;
  /** Spent minutes less refunds, and never below 0. */
  spentMinutes: number;
}

/** Summarizes the local day of `today` and the six days before it. */
export function summarizeWeek(ledger: LedgerEntry[], today: Date): WeekSummary {
  const getDayStart = (index: number) => startOfDay(addDays(today, index + 1 - daysInWeek));
  const weekEntries = filterEntries(ledger, getDayStart(0), getDayStart(daysInWeek));
  const days = Array.from({ length: daysInWeek }, (_, index) =>
    summarizeDay(weekEntries, getDayStart(index), getDayStart(index + 1)),
  );
  return {
    days,
    earnedMinutes: sumMinutes(days.map((day) => day.earnedMinutes)),
    // A refund can belong to a spend from before the first day.
    spentMinutes: Math.max(0, -sumEntries(weekEntries, ['spend', 'refund'])),
  };
}

function summarizeDay(ledger: LedgerEntry[], startsAt: Date, endsAt: Date): DayEarnings {
  const entries = filterEntries(ledger, startsAt, endsAt);
  const minutesByKind = {
    reps: sumEntries(entries, ['reps']),
    steps: sumEntries(entries, ['steps']),
    reset: sumEntries(entries, ['reset']),
  };
  return { startsAt, minutesByKind, earnedMinutes: sumMinutes(Object.values(minutesByKind)) };
}

/** Returns the entries of the interval [`startsAt`, `endsAt`). */
function filterEntries(ledger: LedgerEntry[], startsAt: Date, endsAt: Date): LedgerEntry[] {
  const startTimestamp = startsAt.toISOString();
  const endTimestamp = endsAt.toISOString();
  return ledger.filter(({ at }) => at >= startTimestamp && at < endTimestamp);
}

function sumEntries(entries: LedgerEntry[], kinds: LedgerKind[]): number {
  return sumMinutes(
    entries.filter(({ kind }) => kinds.includes(kind)).map(({ minutes }) => minutes),
  );
}
