import type { AppData } from '../domain/records';
import { writeAppData } from '../storage/appDataStorage';
import { tryOperation, type Runtime } from './runtime';

export type DataUpdate = (data: AppData, now: Date) => AppData;

/** Writes the current data. After a failure the data stays in memory, and a timer retries the write. */
export async function saveData(runtime: Runtime): Promise<boolean> {
  const { loadStatus, data } = runtime.getState();
  if (loadStatus !== 'ready') {
    throw new Error(`saveData requires loadStatus "ready", received "${loadStatus}"`);
  }
  const isSaved = await tryOperation(runtime, 'writeAppData', () =>
    writeAppData(runtime.services.storage, data),
  );
  runtime.setState({ hasUnsavedChanges: !isSaved });
  return isSaved;
}

/** Sets the state to the result of `update`, then writes it. Call it inside a queued task. */
export async function commitUpdate(runtime: Runtime, update: DataUpdate): Promise<void> {
  const { data } = runtime.getState();
  const updatedData = update(data, runtime.services.clock.getCurrentTime());
  if (updatedData === data) return;
  runtime.setState({ data: updatedData });
  await saveData(runtime);
}
