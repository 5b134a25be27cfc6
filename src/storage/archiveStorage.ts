import { createEmptyHistory, mergeHistories } from '../domain/archiving';
import type { History, MonthKey } from '../domain/records';
import type { KeyValueStorage } from '../services/system';
import { readDocument, writeDocument } from './documents';
import { historySchema } from './schema';

function getArchiveKey(archiveId: string, month: MonthKey): string {
  return `lumova.archive.${archiveId}.${month}`;
}

/** Returns an empty history for a month without an archive. Throws when the archive is unusable. */
export async function readArchive(
  storage: KeyValueStorage,
  archiveId: string,
  month: MonthKey,
): Promise<History> {
  const result = await readDocument(storage, getArchiveKey(archiveId, month), historySchema);
  if (result.status === 'valid') return result.data;
  if (result.status === 'missing') return createEmptyHistory();
  throw new Error(`Archive of month ${month} has status ${result.status}`, { cause: result });
}

export async function appendToArchive(
  storage: KeyValueStorage,
  archiveId: string,
  month: MonthKey,
  records: History,
): Promise<void> {
  const archivedRecords = await readArchive(storage, archiveId, month);
  await writeDocument(
    storage,
    getArchiveKey(archiveId, month),
    mergeHistories(archivedRecords, records),
  );
}
