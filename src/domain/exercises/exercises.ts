import type { Exercise } from '../records';
import { createMovementTracker, type MovementTracker } from '../repCounter/movementTracker';
import { armRaiseMovement } from './armRaise';
import { jumpingJackMovement } from './jumpingJack';
import { pushupMovement } from './pushup';
import { squatMovement } from './squat';

interface ExerciseDefinition {
  minutesPerFullRep: number;
  createTracker(): MovementTracker;
}

/** What each exercise earns and how it is counted. `EXERCISE_DRAWINGS` defines how it is drawn. */
export const EXERCISE_DEFINITIONS: Record<Exercise, ExerciseDefinition> = {
  pushup: { minutesPerFullRep: 1, createTracker: () => createMovementTracker(pushupMovement) },
  squat: { minutesPerFullRep: 0.5, createTracker: () => createMovementTracker(squatMovement) },
  jumpingJack: {
    minutesPerFullRep: 0.2,
    createTracker: () => createMovementTracker(jumpingJackMovement),
  },
  armRaise: {
    minutesPerFullRep: 0.2,
    createTracker: () => createMovementTracker(armRaiseMovement),
  },
};
