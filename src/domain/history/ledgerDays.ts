import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { History, IsoTimestamp, LedgerEntry, WorkoutSession } from '../records';
import { STEP_CREDIT_REWARD, STEPS_PER_CREDIT } from '../steps/stepCredits';

export interface LedgerItem {
  entry: LedgerEntry;
  /** Null unless `entry` refers to a session that the history holds. */
  session: WorkoutSession | null;
}

export interface LedgerDay {
  startsAt: IsoTimestamp;
  /** 0 for today and 1 for yesterday. Negative after the device's date was set back. */
  ageInDays: number;
  items: LedgerItem[];
}

/** Groups the ledger by local day. Both the days and their items are newest first. */
export function groupLedgerByDay(history: History, today: Date): LedgerDay[] {
  const sessionsById = new Map<string | null, WorkoutSession>(
    history.workoutSessions.map((session) => [session.id, session]),
  );
  // The sort is stable, so the reversal puts the later of two simultaneous entries first.
  const entries = [...history.ledger].reverse().sort(compareNewestFirst);

  const days: LedgerDay[] = [];
  for (const entry of entries) {
    let day = days.at(-1);
    if (!day || entry.at < day.startsAt) {
      day = {
        startsAt: startOfDay(entry.at).toISOString(),
        ageInDays: differenceInCalendarDays(today, entry.at),
        items: [],
      };
      days.push(day);
    }
    day.items.push({ entry, session: sessionsById.get(entry.refId) ?? null });
  }
  return days;
}

/** Returns the number of steps that an entry of kind `steps` credited. */
export function countCreditedSteps(entry: LedgerEntry): number {
  return (entry.minutes / STEP_CREDIT_REWARD.minutes) * STEPS_PER_CREDIT;
}

function compareNewestFirst(first: LedgerEntry, second: LedgerEntry): number {
  if (first.at === second.at) return 0;
  return first.at < second.at ? 1 : -1;
}
