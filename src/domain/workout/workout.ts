import { EXERCISE_DEFINITIONS } from '../exercises/exercises';
import type {
  ActiveWorkout,
  AppData,
  Exercise,
  RepCounts,
  RepGrade,
  WorkoutSession,
} from '../records';
import { creditReward, mergeLastLedgerEntry, type Reward } from '../wallet/ledger';
import { multiplyMinutes, subtractMinutes } from '../wallet/minutes';

/** The value of a partial rep as a fraction of a full one. */
const PARTIAL_REP_WEIGHT = 0.5;

export function calculateWorkoutReward(exercise: Exercise, counts: RepCounts): Reward {
  const weightedReps = counts.fullReps + counts.partialReps * PARTIAL_REP_WEIGHT;
  return {
    minutes: multiplyMinutes(EXERCISE_DEFINITIONS[exercise].minutesPerFullRep, weightedReps),
    light: Math.floor(weightedReps),
  };
}

export function calculateFullRepReward(exercise: Exercise): Reward {
  return calculateWorkoutReward(exercise, { fullReps: 1, partialReps: 0 });
}

export function countReps(counts: RepCounts): number {
  return counts.fullReps + counts.partialReps;
}

export function createWorkout(id: string, exercise: Exercise, now: Date): ActiveWorkout {
  const startedAt = now.toISOString();
  return { id, exercise, startedAt, lastRepAt: startedAt, fullReps: 0, partialReps: 0 };
}

export function addRep(workout: ActiveWorkout, grade: RepGrade, now: Date): ActiveWorkout {
  const countKey = grade === 'full' ? 'fullReps' : 'partialReps';
  return { ...workout, [countKey]: workout[countKey] + 1, lastRepAt: now.toISOString() };
}

export function createWorkoutSession({ lastRepAt, ...workout }: ActiveWorkout): WorkoutSession {
  const reward = calculateWorkoutReward(workout.exercise, workout);
  return {
    ...workout,
    endedAt: lastRepAt,
    minutesEarned: reward.minutes,
    lightEarned: reward.light,
  };
}

/** Returns the part of `workout`'s reward that `creditRecordedReps` has not credited yet. */
function calculateUncreditedReward(data: AppData, workout: ActiveWorkout): Reward {
  const { minutes, light } = calculateWorkoutReward(workout.exercise, workout);
  const session = data.workoutSessions.find(({ id }) => id === workout.id);
  return {
    minutes: subtractMinutes(minutes, session?.minutesEarned ?? 0),
    light: light - (session?.lightEarned ?? 0),
  };
}

/** Returns the creature's light as it will be once the workout in progress is credited. */
export function calculateLightWithWorkout(data: AppData): number {
  const { creature, activeWorkout } = data;
  return (
    creature.light + (activeWorkout ? calculateUncreditedReward(data, activeWorkout).light : 0)
  );
}

/**
 * Credits the new reps of the workout in progress and stores its session, but lets it continue.
 * Each credit is a difference of totals, so half points of light add up across credits.
 */
export function creditRecordedReps(data: AppData, entryId: string): AppData {
  if (!data.activeWorkout) return data;
  const reward = calculateUncreditedReward(data, data.activeWorkout);
  if (reward.minutes === 0) return data;

  const session = createWorkoutSession(data.activeWorkout);
  const otherSessions = data.workoutSessions.filter(({ id }) => id !== session.id);
  const creditedData = creditReward(
    { ...data, workoutSessions: [...otherSessions, session] },
    reward,
    { id: entryId, at: session.endedAt, kind: 'reps', refId: session.id },
  );
  return mergeLastLedgerEntry(creditedData);
}

/** Credits the rest of the workout in progress and ends it. Returns `data` itself without one. */
export function creditActiveWorkout(data: AppData, entryId: string): AppData {
  if (!data.activeWorkout) return data;
  return { ...creditRecordedReps(data, entryId), activeWorkout: null };
}
