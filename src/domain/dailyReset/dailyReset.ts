import type { AppData, ResetRun } from '../records';
import { creditReward, type Reward } from '../wallet/ledger';
import { RESET_MOVES } from './resetMoves';

export const RESET_REWARD: Reward = { minutes: 5, light: 10 };

export function hasCompletedReset({ archive, resetRuns, transfer }: AppData): boolean {
  return (
    archive.totals.completedResetCount > 0 ||
    resetRuns.some((run) => run.completedAt !== null) ||
    transfer.hasReplacedCompletedReset
  );
}

/** The free tier includes one completed run. */
export function isResetLocked(data: AppData): boolean {
  return data.entitlement.tier === 'free' && hasCompletedReset(data);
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
