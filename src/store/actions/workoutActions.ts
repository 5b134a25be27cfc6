import type { Exercise, RepGrade, WorkoutSession } from '../../domain/records';
import {
  addRep,
  createWorkout,
  createWorkoutSession,
  creditActiveWorkout,
  creditRecordedReps,
} from '../../domain/workout/workout';
import type { ActionDependencies } from '../actionDependencies';

export function createWorkoutActions({ runTransaction }: ActionDependencies) {
  /** Adds a rep to `activeWorkout`, which the first rep creates. */
  function recordRep(exercise: Exercise, grade: RepGrade): Promise<void> {
    return runTransaction(({ data, now, createId, commit }) => {
      const workout = data.activeWorkout ?? createWorkout(createId(), exercise, now);
      commit({ ...data, activeWorkout: addRep(workout, grade, now) });
    });
  }

  /** Makes the minutes of the reps so far spendable. The workout continues with the next rep. */
  function creditReps(): Promise<void> {
    return runTransaction(({ data, createId, commit }) =>
      commit(creditRecordedReps(data, createId())),
    );
  }

  /** Credits the workout in progress. Resolves to null, and stores nothing, when it has no rep. */
  function finishWorkout(): Promise<WorkoutSession | null> {
    return runTransaction(({ data, createId, commit }) => {
      commit(creditActiveWorkout(data, createId()));
      return data.activeWorkout && createWorkoutSession(data.activeWorkout);
    });
  }

  return { recordRep, creditReps, finishWorkout };
}
