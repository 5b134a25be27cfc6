// A month's summary is a cache of its archive. It has no backup and no migration: a summary that is
// absent, invalid or of another time zone is built again.
import * as v from 'valibot';

import { getMonthRange, listDays, parseDayNumber, toUtcDate } from '../domain/history/dayNumbers';
import { historySummarySchema } from '../domain/history/historySummary';
import type { ArchiveIndex, MonthKey } from '../domain/records';
import type { KeyValueStorage } from '../services/operatingSystem';

/** Increase it when `summarizeHistory` changes its result. */
const SUMMARY_VERSION = 1;

const monthSummarySchema = v.object({
  ...historySummarySchema.entries,
  /** The archive's records that an interrupted archiving may also have left in the main document. */
  duplicateIds: v.array(v.string()),
});
export type MonthSummary = v.InferOutput<typeof monthSummarySchema>;

function getSummaryKey(index: ArchiveIndex, month: MonthKey): string {
  return `lumova.summary.${index.id}.${month}`;
}

/** Everything other than the archive on which a summary depends. The offsets define its days. */
function getFingerprint(month: MonthKey): string {
  const { firstDay, lastDay } = getMonthRange(parseDayNumber(month));
  const utcOffsets = listDays({ firstDay, lastDay: lastDay + 1 }).map((day) =>
    toUtcDate(day).getTimezoneOffset(),
  );
  return [SUMMARY_VERSION, ...utcOffsets].join();
}

/** Resolves to null when the summary is absent or stale. Rejects when it is damaged. */
export async function readMonthSummary(
  storage: KeyValueStorage,
  index: ArchiveIndex,
  month: MonthKey,
): Promise<MonthSummary | null> {
  const json = await storage.getItem(getSummaryKey(index, month));
  if (!json) return null;
  const { fingerprint, summary } = JSON.parse(json) as { fingerprint: unknown; summary: unknown };
  return fingerprint === getFingerprint(month) ? v.parse(monthSummarySchema, summary) : null;
}

export function writeMonthSummary(
  storage: KeyValueStorage,
  index: ArchiveIndex,
  month: MonthKey,
  summary: MonthSummary,
): Promise<void> {
  const json = JSON.stringify({ fingerprint: getFingerprint(month), summary });
  return storage.setItem(getSummaryKey(index, month), json);
}

/** Must precede each write of the month's archive, so that no summary outlives its source. */
export function invalidateMonthSummary(
  storage: KeyValueStorage,
  index: ArchiveIndex,
  month: MonthKey,
): Promise<void> {
  return storage.setItem(getSummaryKey(index, month), '');
}
