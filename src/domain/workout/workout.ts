import { EXERCISE_DEFINITIONS } from '../exercises/exercises';
import type {
  ActiveWorkout,
  AppData,
  Exercise,
  RepCounts,
  RepGrade,
  WorkoutSession,
} from '../records';
import { creditReward, type Reward } from '../wallet/ledger';
import { multiplyMinutes } from '../wallet/minutes';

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

/** Credits the workout in progress and moves it to the history. Returns `data` itself without one. */
export function creditActiveWorkout(data: AppData, entryId: string): AppData {
  if (!data.activeWorkout) return data;
  const session = createWorkoutSession(data.activeWorkout);
  return creditReward(
    { ...data, activeWorkout: null, workoutSessions: [...data.workoutSessions, session] },
    { minutes: session.minutesEarned, light: session.lightEarned },
    { id: entryId, at: session.endedAt, kind: 'reps', refId: session.id },
  );
}
