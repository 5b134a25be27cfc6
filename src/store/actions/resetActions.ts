import { createResetRun, isResetLocked, recordResetRun } from '../../domain/dailyReset';
import type { ResetRun } from '../../domain/records';
import { commitUpdate } from '../persistence';
import type { Runtime } from '../runtime';
import { runTransaction, updateData } from '../transaction';

export function createResetActions(runtime: Runtime) {
  const { system, clock } = runtime.services;

  /** Resolves to null when Daily Reset is locked. Access is not checked again during the run. */
  function startReset(): Promise<ResetRun | null> {
    return runTransaction(runtime, async () => {
      if (isResetLocked(runtime.getState().data)) return null;
      const run = createResetRun(system.createId(), clock.getCurrentTime());
      await commitUpdate(runtime, (data) => ({ ...data, resetRuns: [...data.resetRuns, run] }));
      return run;
    });
  }

  /** Stores the number of finished moves. The ninth completes the run and credits it. */
  function recordResetProgress(run: ResetRun, stepsDone: number): Promise<void> {
    return updateData(runtime, (data, now) =>
      recordResetRun(data, { ...run, stepsDone }, system.createId(), now),
    );
  }

  return { startReset, recordResetProgress };
}
