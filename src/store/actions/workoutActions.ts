import type { Exercise, RepGrade, WorkoutSession } from '../../domain/records';
import {
  addRep,
  createWorkout,
  createWorkoutSession,
  creditActiveWorkout,
} from '../../domain/workout';
import { commitUpdate } from '../persistence';
import type { Runtime } from '../runtime';
import { runTransaction } from '../transaction';

export function createWorkoutActions(runtime: Runtime) {
  const { system } = runtime.services;

  /** Adds a rep to `activeWorkout`, which the first rep creates. */
  function recordRep(exercise: Exercise, grade: RepGrade): Promise<void> {
    return runtime.enqueueTask(() =>
      commitUpdate(runtime, (data, now) => {
        const workout = data.activeWorkout ?? createWorkout(system.createId(), exercise, now);
        return { ...data, activeWorkout: addRep(workout, grade, now) };
      }),
    );
  }

  /** Credits the workout in progress. Resolves to null, and stores nothing, when it has no rep. */
  function finishWorkout(): Promise<WorkoutSession | null> {
    return runTransaction(runtime, async () => {
      const { activeWorkout } = runtime.getState().data;
      await commitUpdate(runtime, (data) => creditActiveWorkout(data, system.createId()));
      return activeWorkout && createWorkoutSession(activeWorkout);
    });
  }

  return { recordRep, finishWorkout };
}
