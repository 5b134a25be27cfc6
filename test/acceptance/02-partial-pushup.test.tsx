import { screen } from '@testing-library/react-native';

import { pressButton } from '../renderApp';
import { performPushups, startWorkout } from '../workoutSteps';

beforeEach(async () => {
  const { device } = await startWorkout();
  await performPushups(device, 1, 'shallow');
});

it('asks the user to go lower after a shallow push-up', () => {
  expect(screen.getByText('Go a bit lower')).toBeOnTheScreen();
});

it('counts a shallow push-up as a partial rep', async () => {
  await pressButton('Finish');

  expect(screen.getByLabelText('Partial push-ups: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full push-ups: 0')).toBeOnTheScreen();
});

it('adds 0.5 minutes for a shallow push-up', async () => {
  await pressButton('Finish');
  await pressButton('Done');

  expect(screen.getByLabelText('Your minutes: 0.5 min')).toBeOnTheScreen();
});
