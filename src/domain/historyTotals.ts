import { sumMinutes } from './minutes';
import type { AppData, Exercise, History, HistoryTotals, LedgerEntry } from './records';
import { countReps } from './workout';

export const EMPTY_TOTALS: HistoryTotals = {
  earnedMinutes: 0,
  spentMinutes: 0,
  pushupCount: 0,
  squatCount: 0,
  stepCount: 0,
  completedResetCount: 0,
};

function isEarning(entry: LedgerEntry): boolean {
  return entry.kind !== 'spend' && entry.kind !== 'refund';
}

function countExerciseReps(history: History, exercise: Exercise): number {
  return history.workoutSessions
    .filter((session) => session.exercise === exercise)
    .reduce((sum, session) => sum + countReps(session), 0);
}

export function addHistoryTotals(totals: HistoryTotals, history: History): HistoryTotals {
  const earnings = history.ledger.filter(isEarning).map((entry) => entry.minutes);
  const charges = history.ledger
    .filter((entry) => !isEarning(entry))
    .map((entry) => -entry.minutes);
  const completedRuns = history.resetRuns.filter((run) => run.completedAt !== null);
  return {
    earnedMinutes: sumMinutes([totals.earnedMinutes, ...earnings]),
    spentMinutes: sumMinutes([totals.spentMinutes, ...charges]),
    pushupCount: totals.pushupCount + countExerciseReps(history, 'pushup'),
    squatCount: totals.squatCount + countExerciseReps(history, 'squat'),
    stepCount: history.stepDays.reduce((sum, day) => sum + day.steps, totals.stepCount),
    completedResetCount: totals.completedResetCount + completedRuns.length,
  };
}

export function calculateLifetimeTotals(data: AppData): HistoryTotals {
  return addHistoryTotals(data.archive.totals, data);
}
