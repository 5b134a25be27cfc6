import * as v from 'valibot';

import { EXERCISES, type History, type LedgerEntry } from '../records';
import { countSchema } from '../schemaPrimitives';
import { countReps } from '../workout/workout';
import { getLocalDayNumber, parseDayNumber, type DayNumber } from './dayNumbers';

/** A day's minutes are integer hundredths, which add exactly and faster than decimal.js. */
export const CENTIMINUTES_PER_MINUTE = 100;

const daySummarySchema = v.object({
  day: v.number(),
  repsCentiminutes: v.number(),
  resetCentiminutes: v.number(),
  /** The day's spends less the day's refunds. */
  spentCentiminutes: v.number(),
  stepCount: v.number(),
  openCount: v.number(),
  keepCount: v.number(),
  /** The day's earliest spend or refund. `refundCentiminutes` is 0 for a spend. */
  firstWindowEvent: v.nullable(v.object({ timeMs: v.number(), refundCentiminutes: v.number() })),
});
export type DaySummary = v.InferOutput<typeof daySummarySchema>;

/** A history reduced to one item per local day that has a record, in no particular order. */
export const historySummarySchema = v.object({
  days: v.array(daySummarySchema),
  /** The most reps in one workout. An exercise that was never done has no key. */
  bestRepCounts: v.record(v.picklist(EXERCISES), countSchema),
});
export type HistorySummary = v.InferOutput<typeof historySummarySchema>;

export function createEmptyDay(day: DayNumber): DaySummary {
  return {
    day,
    repsCentiminutes: 0,
    resetCentiminutes: 0,
    spentCentiminutes: 0,
    stepCount: 0,
    openCount: 0,
    keepCount: 0,
    firstWindowEvent: null,
  };
}

export function summarizeHistory(history: History): HistorySummary {
  const walkedDays = history.stepDays.filter(({ steps }) => steps > 0);
  const days = [
    // Step minutes belong to the day of the walk, so they come from step days and not from claims.
    ...history.ledger.filter(({ kind }) => kind !== 'steps').map(summarizeEntry),
    ...walkedDays.map(({ date, steps }) => ({
      ...createEmptyDay(parseDayNumber(date)),
      stepCount: steps,
    })),
    ...history.keepEvents.map(({ at }) => ({
      ...createEmptyDay(getLocalDayNumber(new Date(at))),
      keepCount: 1,
    })),
  ];
  const workoutSummaries = history.workoutSessions.map((session) => ({
    days: [],
    bestRepCounts: { [session.exercise]: countReps(session) },
  }));
  return mergeSummaries([{ days, bestRepCounts: {} }, ...workoutSummaries]);
}

/** `summaries` may share step days and workouts, but no ledger entry or keep event. */
export function mergeSummaries(summaries: HistorySummary[]): HistorySummary {
  const days = new Map<DayNumber, DaySummary>();
  const bestRepCounts: HistorySummary['bestRepCounts'] = {};
  for (const summary of summaries) {
    for (const daySummary of summary.days) {
      const existingDay = days.get(daySummary.day);
      days.set(daySummary.day, existingDay ? mergeDays(existingDay, daySummary) : daySummary);
    }
    for (const exercise of EXERCISES) {
      const repCount = summary.bestRepCounts[exercise] ?? 0;
      if (repCount > (bestRepCounts[exercise] ?? 0)) bestRepCounts[exercise] = repCount;
    }
  }
  return { days: [...days.values()], bestRepCounts };
}

export function findBestStepCount({ days }: HistorySummary): number {
  return days.reduce((bestCount, { stepCount }) => Math.max(bestCount, stepCount), 0);
}

function summarizeEntry({ at, kind, minutes }: LedgerEntry): DaySummary {
  const time = new Date(at);
  const emptyDay = createEmptyDay(getLocalDayNumber(time));
  const centiminutes = Math.round(minutes * CENTIMINUTES_PER_MINUTE);
  if (kind === 'reps') return { ...emptyDay, repsCentiminutes: centiminutes };
  if (kind === 'reset') return { ...emptyDay, resetCentiminutes: centiminutes };
  return {
    ...emptyDay,
    spentCentiminutes: -centiminutes,
    openCount: kind === 'spend' ? 1 : 0,
    firstWindowEvent: { timeMs: time.getTime(), refundCentiminutes: Math.max(0, centiminutes) },
  };
}

function mergeDays(first: DaySummary, second: DaySummary): DaySummary {
  return {
    day: first.day,
    repsCentiminutes: first.repsCentiminutes + second.repsCentiminutes,
    resetCentiminutes: first.resetCentiminutes + second.resetCentiminutes,
    spentCentiminutes: first.spentCentiminutes + second.spentCentiminutes,
    stepCount: Math.max(first.stepCount, second.stepCount),
    openCount: first.openCount + second.openCount,
    keepCount: first.keepCount + second.keepCount,
    firstWindowEvent: getEarlierEvent(first.firstWindowEvent, second.firstWindowEvent),
  };
}

type WindowEvent = DaySummary['firstWindowEvent'];

/** Of two simultaneous events, the spend is the earlier. */
function getEarlierEvent(first: WindowEvent, second: WindowEvent): WindowEvent {
  if (!first || !second) return first ?? second;
  const order =
    first.timeMs - second.timeMs || first.refundCentiminutes - second.refundCentiminutes;
  return order <= 0 ? first : second;
}
