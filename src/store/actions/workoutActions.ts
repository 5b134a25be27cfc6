import type { Exercise, RepGrade, WorkoutSession } from '../../domain/records';
import {
  addRep,
  createWorkout,
  createWorkoutSession,
  creditActiveWorkout,
} from '../../domain/workout/workout';
import type { ActionContext } from '../actionContext';

export function createWorkoutActions({ runTransaction }: ActionContext) {
  /** Adds a rep to `activeWorkout`, which the first rep creates. */
  function recordRep(exercise: Exercise, grade: RepGrade): Promise<void> {
    return runTransaction(({ data, now, createId, commit }) => {
      const workout = data.activeWorkout ?? createWorkout(createId(), exercise, now);
      commit({ ...data, activeWorkout: addRep(workout, grade, now) });
    });
  }

  /** Credits the workout in progress. Resolves to null, and stores nothing, when it has no rep. */
  function finishWorkout(): Promise<WorkoutSession | null> {
    return runTransaction(({ data, createId, commit }) => {
      commit(creditActiveWorkout(data, createId()));
      return data.activeWorkout && createWorkoutSession(data.activeWorkout);
    });
  }

  return { recordRep, finishWorkout };
}
