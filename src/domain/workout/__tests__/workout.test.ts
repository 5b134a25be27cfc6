import { calculateWorkoutReward } from '../workout';

it.each([
  { exercise: 'pushup', fullReps: 10, partialReps: 0, minutes: 10, light: 10 },
  { exercise: 'squat', fullReps: 10, partialReps: 0, minutes: 5, light: 10 },
  { exercise: 'pushup', fullReps: 0, partialReps: 3, minutes: 1.5, light: 1 },
  { exercise: 'squat', fullReps: 0, partialReps: 1, minutes: 0.25, light: 0 },
])(
  'rewards $fullReps full and $partialReps partial $exercise reps with $minutes min and $light light',
  ({ exercise, minutes, light, ...counts }) => {
    expect(calculateWorkoutReward(exercise, counts)).toEqual({ minutes, light });
  },
);
