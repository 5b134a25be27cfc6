import type { AppData } from '../../domain/records';
import { creditActiveWorkout } from '../../domain/workout/workout';
import type { StoreServices } from '../../services/services';
import { hasStoredKeys, preserveAppData, readAppData } from '../../storage/appDataStorage';
import type { ValidDocument } from '../../storage/documents';
import type { StateStore } from '../appState';
import { coalesceTask, createTaskQueue } from '../taskQueue';
import { tryOperation } from '../tryOperation';
import type { DataWriter } from './dataWriter';

/** Loads the stored data, and recovers from data that does not load. */
export function createDataLoader(
  stateStore: StateStore,
  services: StoreServices,
  writer: DataWriter,
) {
  const { clock, screenTime, storage, operatingSystem } = services;
  const enqueueTask = createTaskQueue();
  const getStatus = () => stateStore.getState().loadStatus;
  let readableBackup: ValidDocument<AppData> | undefined;

  async function openData(data: AppData, savedData: AppData | null): Promise<void> {
    stateStore.setState({ loadStatus: 'ready', data, savedData });
    await writer.saveChanges();
  }

  async function openDocument({ data, revision, isRecovered }: ValidDocument<AppData>) {
    writer.setRevision(revision);
    // A workout in stored data was interrupted by the end of the process.
    const creditedData = creditActiveWorkout(data, operatingSystem.createId());
    if (!isRecovered) return openData(creditedData, data);

    await tryOperation(services, 'preserveAppData', () =>
      preserveAppData(storage, operatingSystem.createId()),
    );
    return openData({ ...creditedData, hasRepairNotice: true }, null);
  }

  /** Missing data is a first launch only when nothing shows an earlier use of the app. */
  async function assertFirstLaunch(): Promise<void> {
    if (await hasStoredKeys(storage)) throw new Error('The data is missing beside other keys');
    const { hasSnapshot } = await screenTime.reconcileLock();
    if (hasSnapshot) throw new Error('The data is missing beside a Shield snapshot');
  }

  async function readStoredData(): Promise<void> {
    const result = await readAppData(storage, clock.getCurrentTime());
    if ('cause' in result) operatingSystem.logError('readAppData', result.cause);

    switch (result.status) {
      case 'valid':
        return openDocument(result);
      case 'missing':
        return (await tryOperation(services, 'assertFirstLaunch', assertFirstLaunch))
          ? openData(stateStore.getState().data, null)
          : stateStore.setState({ loadStatus: 'unreadable' });
      case 'invalid':
        return stateStore.setState({ loadStatus: 'unreadable' });
      case 'readFailed':
        readableBackup = result.backup;
        return stateStore.setState({
          loadStatus: 'readFailed',
          hasReadableBackup: result.backup !== undefined,
        });
      case 'newerVersion':
        return stateStore.setState({ loadStatus: 'newerVersion' });
    }
  }

  async function readUnlessReady(): Promise<boolean> {
    if (getStatus() === 'readFailed') await storage.reopen();
    if (getStatus() !== 'ready') await readStoredData();
    return getStatus() === 'ready';
  }

  return {
    /** Reads the data unless it is loaded, also after a failure. Resolves to whether it is ready. */
    loadData: coalesceTask(enqueueTask, readUnlessReady),

    /** Loads the backup copy in place of a primary copy that cannot be read. */
    loadBackup: () =>
      enqueueTask(async () => {
        if (getStatus() === 'readFailed' && readableBackup) await openDocument(readableBackup);
      }),

    /**
     * Keeps a copy of unreadable data and begins with new data. The state changes only after the
     * write, so a failure rejects with the lock still in force.
     */
    replaceUnreadableData: () =>
      enqueueTask(async () => {
        await readUnlessReady();
        if (getStatus() !== 'unreadable') return;
        await preserveAppData(storage, operatingSystem.createId());
        await writer.replaceData((initialData) => initialData);
      }),
  };
}
