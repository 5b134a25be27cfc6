import { screen } from '@testing-library/react-native';

import { performPushups, startWorkout } from '../workoutSteps';

it('counts 10 reps when only the first 5 reach full arm extension', async () => {
  const { device } = await startWorkout();

  await performPushups(device, 10, 'tiring');

  expect(screen.getByLabelText('10 reps')).toBeOnTheScreen();
});
