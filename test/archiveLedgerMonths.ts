import { createEmptyHistory, removeArchivedRecords } from '../src/domain/history/archiving';
import { readAppData, writeAppData } from '../src/storage/appDataStorage';
import { appendToArchive } from '../src/storage/archiveStorage';

/** Moves the ledger entries of `months` to their archives, as a long history would have. */
export async function archiveLedgerMonths({ storage, clock }, months: string[]) {
  let { data, revision } = await readAppData(storage, clock.getCurrentTime());
  for (const month of months) {
    const ledger = data.ledger.filter((entry) => entry.at.startsWith(month));
    const records = { ...createEmptyHistory(), ledger };
    await appendToArchive(storage, data.archive, month, records);
    data = removeArchivedRecords(data, month, records);
  }
  await writeAppData(storage, { data, revision: revision + 1 });
}
