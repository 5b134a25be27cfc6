import { groupArchivableRecords, removeArchivedRecords } from '../../domain/archiving';
import type { History, MonthKey } from '../../domain/records';
import { appendToArchive, readArchive } from '../../storage/archiveStorage';
import { commitUpdate } from '../persistence';
import { tryOperation, type Runtime } from '../runtime';

export function createHistoryActions(runtime: Runtime) {
  const { storage, clock } = runtime.services;

  /** Moves old records to their monthly archives. A record is removed only after its copy is written. */
  function archiveHistory(): Promise<void> {
    return runtime.enqueueTask(async () => {
      const { data, hasUnsavedChanges } = runtime.getState();
      if (hasUnsavedChanges) return;
      for (const [month, records] of groupArchivableRecords(data, clock.getCurrentTime())) {
        await tryOperation(runtime, 'appendToArchive', async () => {
          await appendToArchive(storage, data.archive.id, month, records);
          await commitUpdate(runtime, (currentData) =>
            removeArchivedRecords(currentData, month, records),
          );
        });
      }
    });
  }

  function readArchivedMonth(month: MonthKey): Promise<History> {
    return readArchive(storage, runtime.getState().data.archive.id, month);
  }

  return { archiveHistory, readArchivedMonth };
}
