import type { AppData, History, HistoryTotals } from '../records';
import { isEarning } from '../wallet/ledger';
import { subtractMinutes, sumMinutes } from '../wallet/minutes';
import { countReps } from '../workout/workout';

export const EMPTY_TOTALS: HistoryTotals = {
  earnedMinutes: 0,
  spentMinutes: 0,
  repCounts: {},
  stepCount: 0,
  completedResetCount: 0,
};

function addRepCounts(repCounts: HistoryTotals['repCounts'], history: History) {
  const sums = { ...repCounts };
  for (const session of history.workoutSessions) {
    sums[session.exercise] = (sums[session.exercise] ?? 0) + countReps(session);
  }
  return sums;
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
    repCounts: addRepCounts(totals.repCounts, history),
    stepCount: history.stepDays.reduce((sum, day) => sum + day.steps, totals.stepCount),
    completedResetCount: totals.completedResetCount + completedRuns.length,
  };
}

export function calculateLifetimeTotals(data: AppData): HistoryTotals {
  return addHistoryTotals(data.archive.totals, data);
}

/** Returns the part of the balance that the ledger and the archived totals do not explain. */
export function calculateUnexplainedMinutes({ wallet, archive, ledger }: AppData): number {
  const { earnedMinutes, spentMinutes } = archive.totals;
  const ledgerMinutes = ledger.map((entry) => entry.minutes);
  return subtractMinutes(
    wallet.balanceMinutes,
    sumMinutes([earnedMinutes, -spentMinutes, ...ledgerMinutes]),
  );
}

/** Adds the minutes of lost ledger entries to the archived totals, so that the balance is kept. */
export function rebalanceTotals(data: AppData): AppData {
  const minutes = calculateUnexplainedMinutes(data);
  const totalKey = minutes > 0 ? 'earnedMinutes' : 'spentMinutes';
  const { totals } = data.archive;
  const total = sumMinutes([totals[totalKey], Math.abs(minutes)]);
  return { ...data, archive: { ...data.archive, totals: { ...totals, [totalKey]: total } } };
}
