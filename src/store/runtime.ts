import { createStore, type StoreApi } from 'zustand/vanilla';

import { createInitialData } from '../domain/initialData';
import type { StoreServices } from '../services/services';
import type { AppState } from './appState';

/** The dependencies of every action: the zustand state, the services and the task queue. */
export interface Runtime extends StoreApi<AppState> {
  services: StoreServices;
  /** Runs tasks one at a time, in call order. A task that awaits `enqueueTask` deadlocks. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createRuntime(services: StoreServices): Runtime {
  const stateStore = createStore<AppState>(() => ({
    loadStatus: 'loading',
    data: createInitialData(services.system.createId(), services.clock.getCurrentTime()),
    hasUnsavedChanges: false,
    hasJournalError: false,
    hasLockError: false,
    hasUnexpectedError: false,
    pendingItems: null,
    routeRequest: null,
    stepsPermission: null,
    notificationPermission: 'notDetermined',
    deviceLocale: services.system.getLocale(),
  }));

  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return { ...stateStore, services, enqueueTask };
}

/** Resolves to whether `operation` succeeded. A failure is logged under `operationName`. */
export async function tryOperation(
  runtime: Runtime,
  operationName: string,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    runtime.services.system.logError(operationName, error);
    return false;
  }
}

/** Logs `error` and shows the user a message. */
export function reportUnexpectedError(runtime: Runtime, error: unknown): void {
  runtime.services.system.logError('unexpectedError', error);
  runtime.setState({ hasUnexpectedError: true });
}
