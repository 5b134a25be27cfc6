import { millisecondsInHour } from 'date-fns/constants';

import { getMonthKey } from '../calendar';
import type { AppData, History, IsoTimestamp, MonthKey, StepDay } from '../records';
import { carryUnclaimedThousands } from '../steps/stepCredits';
import { addHistoryTotals } from './historyTotals';

/**
 * How many of the last inserted records of each list stay recent. A count does not depend on the
 * device's date, so a wrong date cannot archive them. The step days must outlast the pedometer's
 * seven days, because they record what was already credited.
 */
const RECENT_RECORD_COUNTS: Record<keyof History, number> = {
  ledger: 100,
  workoutSessions: 50,
  resetRuns: 10,
  stepDays: 32,
  keepEvents: 30,
};

/** Records within this distance of the current time also stay recent: they cover today's rules. */
const RECENT_DURATION_MS = 30 * millisecondsInHour;

export function createEmptyHistory(): History {
  return { ledger: [], workoutSessions: [], resetRuns: [], stepDays: [], keepEvents: [] };
}

/** Groups the records that are no longer recent by month. */
export function groupArchivableRecords(data: History, now: Date): Map<MonthKey, History> {
  const groups = new Map<MonthKey, History>();

  function findGroup(timestamp: IsoTimestamp): History | undefined {
    if (Math.abs(now.getTime() - Date.parse(timestamp)) < RECENT_DURATION_MS) return undefined;
    const month = getMonthKey(timestamp);
    if (!groups.has(month)) groups.set(month, createEmptyHistory());
    return groups.get(month);
  }

  const older = filterHistory(data, (name, _, index) => {
    return index < data[name].length - RECENT_RECORD_COUNTS[name];
  });
  for (const entry of older.ledger) findGroup(entry.at)?.ledger.push(entry);
  for (const session of older.workoutSessions) {
    findGroup(session.endedAt)?.workoutSessions.push(session);
  }
  for (const run of older.resetRuns) {
    findGroup(run.completedAt ?? run.startedAt)?.resetRuns.push(run);
  }
  for (const day of older.stepDays) findGroup(day.endsAt)?.stepDays.push(day);
  for (const event of older.keepEvents) findGroup(event.at)?.keepEvents.push(event);
  return groups;
}

/**
 * Removes `records`, which the archive of `month` now holds, and adds them to the archive index.
 * A record that has changed since it was archived stays, and is archived again later.
 */
export function removeArchivedRecords(data: AppData, month: MonthKey, records: History): AppData {
  const archivedRecords = new Set<object>(Object.values(records).flat());
  const removed = filterHistory(data, (_, record) => archivedRecords.has(record));
  const remaining = filterHistory(data, (_, record) => !archivedRecords.has(record));
  return {
    ...data,
    ...remaining,
    stepDays: carryUnclaimedThousands(removed.stepDays, remaining.stepDays),
    archive: {
      ...data.archive,
      months: [...new Set([...data.archive.months, month])].sort(),
      totals: addHistoryTotals(data.archive.totals, removed),
    },
  };
}

/** Joins two histories. A record that is in both, as after an interrupted archiving, appears once. */
export function mergeHistories(older: History, newer: History): History {
  return {
    ledger: mergeRecords(older.ledger, newer.ledger, 'id'),
    workoutSessions: mergeRecords(older.workoutSessions, newer.workoutSessions, 'id'),
    resetRuns: mergeRecords(older.resetRuns, newer.resetRuns, 'id'),
    stepDays: mergeStepDays(older.stepDays, newer.stepDays),
    keepEvents: mergeRecords(older.keepEvents, newer.keepEvents, 'id'),
  };
}

function filterHistory(
  history: History,
  isIncluded: (listName: keyof History, record: object, index: number) => boolean,
): History {
  const createFilter = (listName: keyof History) => (record: object, index: number) =>
    isIncluded(listName, record, index);
  return {
    ledger: history.ledger.filter(createFilter('ledger')),
    workoutSessions: history.workoutSessions.filter(createFilter('workoutSessions')),
    resetRuns: history.resetRuns.filter(createFilter('resetRuns')),
    stepDays: history.stepDays.filter(createFilter('stepDays')),
    keepEvents: history.keepEvents.filter(createFilter('keepEvents')),
  };
}

/** A date that is set back records an archived day again, and must not lower its count. */
function mergeStepDays(older: StepDay[], newer: StepDay[]): StepDay[] {
  const isCountKept = (day: StepDay) =>
    !older.some(({ startsAt, steps }) => startsAt === day.startsAt && steps > day.steps);
  return mergeRecords(older, newer.filter(isCountKept), 'startsAt');
}

function mergeRecords<Item>(older: Item[], newer: Item[], key: keyof Item): Item[] {
  return [...new Map([...older, ...newer].map((record) => [record[key], record])).values()];
}
