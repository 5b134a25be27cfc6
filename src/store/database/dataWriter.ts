import type { AppData } from '../../domain/records';
import type { StoreServices } from '../../services/services';
import { writeAppData } from '../../storage/appDataStorage';
import { BackupWriteError } from '../../storage/documents';
import type { StateStore } from '../appState';
import { coalesceTask, createTaskQueue } from '../taskQueue';
import { tryOperation } from '../tryOperation';

export type DataWriter = ReturnType<typeof createDataWriter>;

/** Writes the state's data, one write at a time. It waits for storage and for nothing else. */
export function createDataWriter(stateStore: StateStore, services: StoreServices) {
  const enqueueWrite = createTaskQueue();
  let revision = 0;

  function writeData(data: AppData, savedData: AppData | null): Promise<void> {
    revision += 1;
    return writeAppData(services.storage, { data, revision }, savedData);
  }

  async function saveData(savedData: AppData | null): Promise<boolean> {
    const { data, loadStatus } = stateStore.getState();
    if (loadStatus !== 'ready') return false;
    if (data === savedData) return true;
    const isSaved = await tryOperation(services, 'writeAppData', () => writeData(data, savedData));
    stateStore.setState(
      isSaved ? { savedData: data, hasSaveError: false } : { hasSaveError: true },
    );
    return isSaved;
  }

  return {
    /** Writes what has changed. After a failed write the copies may differ, so it writes everything. */
    saveChanges: coalesceTask(enqueueWrite, () => {
      const { savedData, hasSaveError } = stateStore.getState();
      return saveData(hasSaveError ? null : savedData);
    }),

    /** Resolves to whether storage is writable, which only a write can show. */
    verifyStorage: coalesceTask(enqueueWrite, () => saveData(null)),

    /**
     * Replaces all the data, also data that did not load. The state changes only once the primary
     * copy is written, so a rejection has changed nothing.
     */
    replaceData: (createData: (currentData: AppData) => AppData) =>
      enqueueWrite(async () => {
        const data = createData(stateStore.getState().data);
        const replacedState = { loadStatus: 'ready', data, savedData: data } as const;
        try {
          await writeData(data, null);
          stateStore.setState({ ...replacedState, hasSaveError: false });
        } catch (error) {
          // The retry also undoes a write that timed out and still reached the disk.
          stateStore.setState({ hasSaveError: true });
          if (!(error instanceof BackupWriteError)) throw error;
          stateStore.setState(replacedState);
        }
      }),

    /** Makes the next write newer than the loaded document. */
    setRevision(loadedRevision: number): void {
      revision = loadedRevision;
    },
  };
}
