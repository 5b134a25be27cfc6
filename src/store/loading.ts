import { creditActiveWorkout } from '../domain/workout';
import { readAppData } from '../storage/appDataStorage';
import { pullLockState } from './lockSync';
import { commitUpdate, saveData } from './persistence';
import type { Runtime } from './runtime';

/** Reads the stored data unless it is already loaded. Resolves to whether the data is ready. */
export function loadData(runtime: Runtime): Promise<boolean> {
  return runtime.enqueueTask(async () => {
    if (runtime.getState().loadStatus !== 'ready') await readStoredData(runtime);
    return runtime.getState().loadStatus === 'ready';
  });
}

async function readStoredData(runtime: Runtime): Promise<void> {
  const { storage, system } = runtime.services;
  const result = await readAppData(storage);
  switch (result.status) {
    case 'valid':
      runtime.setState({ loadStatus: 'ready', data: result.data });
      if (result.data.activeWorkout) await creditInterruptedWorkout(runtime);
      break;
    case 'missing':
      runtime.setState({ loadStatus: 'ready' });
      await saveData(runtime);
      break;
    case 'unreadable':
      system.logError('readAppData', result.cause);
      runtime.setState({ loadStatus: 'unreadable' });
      break;
    case 'newerVersion':
      runtime.setState({ loadStatus: 'newerVersion' });
      break;
  }
}

async function creditInterruptedWorkout(runtime: Runtime): Promise<void> {
  await pullLockState(runtime);
  await commitUpdate(runtime, (data) =>
    creditActiveWorkout(data, runtime.services.system.createId()),
  );
}
