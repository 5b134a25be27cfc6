import { addDays } from 'date-fns/addDays';

import { getMonthKey } from './calendar';
import { addHistoryTotals } from './historyTotals';
import type { AppData, History, IsoTimestamp, MonthKey } from './records';
import { carryUnclaimedThousands, countThousands } from './stepCredits';

/** Covers the seven-day chart and the pedometer's retention, with a day for time zone changes. */
const RECENT_HISTORY_DAYS = 8;

export function createEmptyHistory(): History {
  return { ledger: [], workoutSessions: [], resetRuns: [], stepDays: [] };
}

/** Groups the records that are no longer recent by month. */
export function groupArchivableRecords(data: AppData, now: Date): Map<MonthKey, History> {
  const cutoff = addDays(now, -RECENT_HISTORY_DAYS).toISOString();
  const groups = new Map<MonthKey, History>();

  function findGroup(timestamp: IsoTimestamp): History | undefined {
    if (timestamp >= cutoff) return undefined;
    const month = getMonthKey(timestamp);
    if (!groups.has(month)) groups.set(month, createEmptyHistory());
    return groups.get(month);
  }

  for (const entry of data.ledger) findGroup(entry.at)?.ledger.push(entry);
  for (const session of data.workoutSessions) {
    findGroup(session.endedAt)?.workoutSessions.push(session);
  }
  for (const run of data.resetRuns) {
    findGroup(run.completedAt ?? run.startedAt)?.resetRuns.push(run);
  }
  // The last step day is never archived, because it receives the others' unclaimed thousands.
  for (const day of data.stepDays.slice(0, -1)) findGroup(day.endsAt)?.stepDays.push(day);
  return groups;
}

/** Removes `records`, which the archive of `month` now holds, and adds them to the archive index. */
export function removeArchivedRecords(data: AppData, month: MonthKey, records: History): AppData {
  const { id, monthRange, totals, stepsCreditedUntil } = data.archive;
  const creditedEnds = records.stepDays
    .filter((day) => countThousands(day) > 0)
    .map((day) => day.endsAt);
  if (stepsCreditedUntil !== null) creditedEnds.push(stepsCreditedUntil);
  return {
    ...data,
    ledger: excludeRecords(data.ledger, records.ledger),
    workoutSessions: excludeRecords(data.workoutSessions, records.workoutSessions),
    resetRuns: excludeRecords(data.resetRuns, records.resetRuns),
    stepDays: carryUnclaimedThousands(
      records.stepDays,
      excludeRecords(data.stepDays, records.stepDays),
    ),
    archive: {
      id,
      monthRange: {
        first: monthRange && monthRange.first < month ? monthRange.first : month,
        last: monthRange && monthRange.last > month ? monthRange.last : month,
      },
      totals: addHistoryTotals(totals, records),
      stepsCreditedUntil: creditedEnds.sort().at(-1) ?? null,
    },
  };
}

/** Joins two histories. A record that is in both, as after an interrupted archiving, appears once. */
export function mergeHistories(older: History, newer: History): History {
  return {
    ledger: mergeRecords(older.ledger, newer.ledger, 'id'),
    workoutSessions: mergeRecords(older.workoutSessions, newer.workoutSessions, 'id'),
    resetRuns: mergeRecords(older.resetRuns, newer.resetRuns, 'id'),
    stepDays: mergeRecords(older.stepDays, newer.stepDays, 'startsAt'),
  };
}

function excludeRecords<Item>(records: Item[], excludedRecords: Item[]): Item[] {
  const excludedSet = new Set(excludedRecords);
  return records.filter((record) => !excludedSet.has(record));
}

function mergeRecords<Item>(older: Item[], newer: Item[], key: keyof Item): Item[] {
  return [...new Map([...older, ...newer].map((record) => [record[key], record])).values()];
}
