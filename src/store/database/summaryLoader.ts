import { mergeSummaries, summarizeHistory } from '../../domain/history/historySummary';
import type { FullSummary } from '../../domain/history/timeline';
import type { AppData, History, MonthKey } from '../../domain/records';
import type { StoreServices } from '../../services/services';
import { readArchive } from '../../storage/archiveStorage';
import {
  readMonthSummary,
  writeMonthSummary,
  type MonthSummary,
} from '../../storage/summaryStorage';
import { tryOperation } from '../tryOperation';

/** The ids of the records that a summary adds up, and that must therefore count once. */
function listSummedIds({ ledger, keepEvents }: History): string[] {
  return [...ledger, ...keepEvents].map(({ id }) => id);
}

function omitRecords(history: History, ids: Set<string>): History {
  return {
    ...history,
    ledger: history.ledger.filter(({ id }) => !ids.has(id)),
    keepEvents: history.keepEvents.filter(({ id }) => !ids.has(id)),
  };
}

/**
 * Summarizes `data` and its archives, reading only the archives that have no current summary.
 * `savedData` is what the next launch would load. No archive may be written during the call.
 */
export async function loadFullSummary(
  services: StoreServices,
  data: AppData,
  savedData: AppData | null,
): Promise<FullSummary> {
  const { storage, operatingSystem } = services;
  const { archive: index, installDay } = data;
  const recentIds = new Set([data, savedData ?? data].flatMap(listSummedIds));
  const failedMonths: MonthKey[] = [];

  function logFailure(error: unknown): null {
    operatingSystem.logError('loadFullSummary', error);
    return null;
  }

  async function buildSummary(month: MonthKey): Promise<MonthSummary | null> {
    const archive = await readArchive(storage, index, month).catch(logFailure);
    if (!archive || archive.isIncomplete) failedMonths.push(month);
    if (!archive) return null;

    const duplicateIds = listSummedIds(archive.data).filter((id) => recentIds.has(id));
    const summary = { ...summarizeHistory(archive.data), duplicateIds };
    // An incomplete archive is read at each load, so that it is reported each time.
    if (!archive.isIncomplete) {
      await tryOperation(services, 'writeMonthSummary', () =>
        writeMonthSummary(storage, index, month, summary),
      );
    }
    return summary;
  }

  const storedSummaries = await Promise.all(
    index.months.map((month) => readMonthSummary(storage, index, month).catch(logFailure)),
  );
  const summaries: MonthSummary[] = [];
  // Archives are read one at a time, so that frames can render between them.
  for (const [monthIndex, month] of index.months.entries()) {
    const summary = storedSummaries[monthIndex] ?? (await buildSummary(month));
    if (summary) summaries.push(summary);
  }

  const duplicateIds = new Set(summaries.flatMap((summary) => summary.duplicateIds));
  const recentSummary = summarizeHistory(omitRecords(data, duplicateIds));
  return { ...mergeSummaries([...summaries, recentSummary]), installDay, failedMonths };
}
