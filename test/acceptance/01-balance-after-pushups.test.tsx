import { screen } from '@testing-library/react-native';

import { pressButton } from '../renderApp';
import { performPushups, startWorkout } from '../workoutSteps';

it('leaves 10 minutes, 10 light and the egg after 10 full push-ups', async () => {
  const { device } = await startWorkout();

  await performPushups(device, 10);
  await pressButton('Finish');
  await pressButton('Done');

  expect(screen.getByLabelText('Your minutes: 10 min')).toBeOnTheScreen();
  expect(screen.getByText('10 light')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Egg' })).toBeOnTheScreen();
});
