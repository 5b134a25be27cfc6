import { createResetRun, isResetLocked, recordResetRun } from '../../domain/dailyReset/dailyReset';
import type { ResetRun } from '../../domain/records';
import type { ActionDependencies } from '../actionDependencies';

export function createResetActions({ runTransaction }: ActionDependencies) {
  /** Resolves to null when Daily Reset is locked. Access is not checked again during the run. */
  function startReset(): Promise<ResetRun | null> {
    return runTransaction(({ data, now, createId, commit }) => {
      if (isResetLocked(data)) return null;
      const run = createResetRun(createId(), now);
      commit({ ...data, resetRuns: [...data.resetRuns, run] });
      return run;
    });
  }

  /** Stores the number of finished moves. The ninth completes the run and credits it. */
  function recordResetProgress(run: ResetRun, stepsDone: number): Promise<void> {
    return runTransaction(({ data, now, createId, commit }) =>
      commit(recordResetRun(data, { ...run, stepsDone }, createId(), now)),
    );
  }

  return { startReset, recordResetProgress };
}
