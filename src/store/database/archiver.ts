import { groupArchivableRecords, removeArchivedRecords } from '../../domain/history/archiving';
import type { MonthKey } from '../../domain/records';
import type { StoreServices } from '../../services/services';
import { appendToArchive, readArchive, type Archive } from '../../storage/archiveStorage';
import type { StateStore } from '../appState';
import { coalesceTask, createTaskQueue } from '../taskQueue';
import { tryOperation } from '../tryOperation';
import type { RunTransaction } from './transaction';

export function createArchiver(
  stateStore: StateStore,
  services: StoreServices,
  runTransaction: RunTransaction,
) {
  const { clock, storage } = services;

  /** Only saved records are archived, and each is removed only after its copy is written. */
  async function archiveSavedRecords(): Promise<void> {
    const { savedData } = stateStore.getState();
    if (!savedData) return;
    for (const [month, records] of groupArchivableRecords(savedData, clock.getCurrentTime())) {
      await tryOperation(services, 'appendToArchive', async () => {
        await appendToArchive(storage, stateStore.getState().data.archive, month, records);
        await runTransaction(({ data, commit }) =>
          commit(removeArchivedRecords(data, month, records)),
        );
      });
    }
  }

  return {
    /** Moves old records to their monthly archives. */
    archiveHistory: coalesceTask(createTaskQueue(), archiveSavedRecords),

    /** Rejects when the month's archive is damaged or missing. */
    readArchivedMonth: (month: MonthKey): Promise<Archive> =>
      readArchive(storage, stateStore.getState().data.archive, month),
  };
}
