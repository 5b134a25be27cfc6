import { screen, within } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  runInBackground,
  simulateEvent,
} from '../../../../test/renderApp';
import { openWorkout, startWorkout } from '../../../../test/workoutSteps';

describe('the disclaimer', () => {
  it('precedes the first workout', async () => {
    await openWorkout({ hasAcceptedWorkoutDisclaimer: false });

    expect(screen.getByText('Stop if something hurts')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('does not return once it is accepted', async () => {
    await openWorkout({ hasAcceptedWorkoutDisclaimer: false });

    await pressButton('I understand');
    await pressButton('Close');
    await pressButton('Workout');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('the exercise choice', () => {
  it.each([
    ['Push-ups', '1 min each'],
    ['Squats', '0.5 min each'],
    ['Jumping jacks', '0.2 min each'],
    ['Arm raises', '0.2 min each'],
  ])('shows the rate of %s', async (name, expectedRate) => {
    await openWorkout();

    expect(within(screen.getByRole('radio', { name })).getByText(expectedRate)).toBeOnTheScreen();
  });

  it('remembers the last choice', async () => {
    await openWorkout();
    await pressControl('radio', 'Squats');
    await pressButton('Close');

    await pressButton('Workout');

    expect(screen.getByRole('radio', { name: 'Squats' })).toBeChecked();
  });
});

describe('camera access', () => {
  it('is not requested before Start', async () => {
    const { device } = await openWorkout({ cameraPermission: 'notDetermined' });

    expect(await device.camera.getPermission()).toBe('notDetermined');
  });

  it('starts the camera when the prompt is accepted', async () => {
    const { device } = await startWorkout({ cameraPermission: 'notDetermined' });

    expect(device.camera.store.getState().isActive).toBe(true);
  });

  it('explains the need for the camera when the prompt is refused', async () => {
    const { device } = await openWorkout({ cameraPermission: 'notDetermined' });
    await simulateEvent(() => device.camera.permission.setState({ promptAnswer: 'denied' }));

    await pressButton('Start');

    expect(screen.getByText(/Lumova needs it to count your reps/)).toBeOnTheScreen();
  });

  it('links to system settings after a refusal', async () => {
    const { device } = await startWorkout({ cameraPermission: 'denied' });

    await pressButton('Open Settings');

    expect(device.operatingSystem.store.getState().openedUrls).toEqual(['app-settings:']);
  });

  it('starts the camera when the user returns with access granted', async () => {
    const { device } = await startWorkout({ cameraPermission: 'denied' });

    await runInBackground(device, () => device.camera.permission.setState({ status: 'granted' }));

    expect(screen.getByText('Looking for you')).toBeOnTheScreen();
  });

  it('leads Home on a device without a front camera', async () => {
    await startWorkout({ cameraPermission: 'unavailable' });

    await pressButton('Earn another way');

    expect(screen.getByLabelText('Your minutes: 0 min')).toBeOnTheScreen();
  });
});
