import type { AppData, ResetRun } from '../records';
import { creditReward, type Reward } from '../wallet/ledger';
import { RESET_MOVES } from './resetMoves';

export const RESET_REWARD: Reward = { minutes: 5, light: 10 };

/** The free tier includes one completed run. */
export function isResetLocked(data: AppData): boolean {
  const hasCompletedRun =
    data.archive.totals.completedResetCount > 0 ||
    data.resetRuns.some((run) => run.completedAt !== null);
  return data.entitlement.tier === 'free' && hasCompletedRun;
}

export function createResetRun(id: string, now: Date): ResetRun {
  return { id, startedAt: now.toISOString(), completedAt: null, stepsDone: 0 };
}

/** Inserts or updates `run`. When every move is done, completes the run and credits it once. */
export function recordResetRun(data: AppData, run: ResetRun, entryId: string, now: Date): AppData {
  if (data.resetRuns.some(({ id, completedAt }) => id === run.id && completedAt !== null))
    return data;

  const otherRuns = data.resetRuns.filter(({ id }) => id !== run.id);
  if (run.stepsDone < RESET_MOVES.length) return { ...data, resetRuns: [...otherRuns, run] };

  const completedAt = now.toISOString();
  const resetRuns = [...otherRuns, { ...run, stepsDone: RESET_MOVES.length, completedAt }];
  return creditReward({ ...data, resetRuns }, RESET_REWARD, {
    id: entryId,
    at: completedAt,
    kind: 'reset',
    refId: run.id,
  });
}
