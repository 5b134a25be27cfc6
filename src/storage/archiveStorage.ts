import { createEmptyHistory, mergeHistories } from '../domain/history/archiving';
import { historySchema, type ArchiveIndex, type History, type MonthKey } from '../domain/records';
import type { KeyValueStorage } from '../services/operatingSystem';
import {
  copyRawDocument,
  readDocument,
  writeDocument,
  type DocumentFormat,
  type StoredDocument,
} from './documents';
import { parseWithRepair } from './repair';
import { invalidateMonthSummary } from './summaryStorage';

export interface Archive extends StoredDocument<History> {
  /** True when invalid records were dropped from `data`. */
  isIncomplete: boolean;
}

const ARCHIVE_FORMAT: DocumentFormat<History> = {
  kind: 'archive',
  parseData: (input) => parseWithRepair(historySchema, input, {}),
};

function getArchiveKey(index: ArchiveIndex, month: MonthKey): string {
  return `lumova.archive.${index.id}.${month}`;
}

/** Throws when the archive is unusable, or is missing although `index` lists its month. */
export async function readArchive(
  storage: KeyValueStorage,
  index: ArchiveIndex,
  month: MonthKey,
): Promise<Archive> {
  const result = await readDocument(storage, getArchiveKey(index, month), ARCHIVE_FORMAT);
  // Records leave the main document only after both copies are written, so the backup is complete.
  const document = result.status === 'readFailed' ? (result.backup ?? result) : result;
  if (document.status === 'valid') {
    const { data, revision, repairCount } = document;
    return { data, revision, isIncomplete: repairCount > 0 };
  }
  if (document.status === 'missing' && !index.months.includes(month)) {
    return { data: createEmptyHistory(), revision: 0, isIncomplete: false };
  }
  throw new Error(`Archive of month ${month} has status ${result.status}`, { cause: result });
}

export async function appendToArchive(
  storage: KeyValueStorage,
  index: ArchiveIndex,
  month: MonthKey,
  records: History,
): Promise<void> {
  const key = getArchiveKey(index, month);
  const { data, revision, isIncomplete } = await readArchive(storage, index, month);
  if (isIncomplete) await copyRawDocument(storage, key, `invalid.${revision}`);
  await invalidateMonthSummary(storage, index, month);
  await writeDocument(storage, key, {
    revision: revision + 1,
    data: mergeHistories(data, records),
  });
}
