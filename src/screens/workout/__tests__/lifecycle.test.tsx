import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../../../dev/createFakes';
import { launchStoreOnDevice } from '../../../../test/launchStore';
import { pressButton, runInBackground, runTimers, simulateEvent } from '../../../../test/renderApp';
import { performPushups, startWorkout } from '../../../../test/workoutSteps';

async function setCameraBroken(device: FakeDevice, isBroken: boolean) {
  await simulateEvent(() => device.camera.store.setState({ isBroken }));
}

describe('an interruption', () => {
  it('stops the camera during a call', async () => {
    const { device } = await startWorkout();

    await simulateEvent(() => device.lifecycle.setState('inactive'));

    expect(device.camera.store.getState().isActive).toBe(false);
    expect(screen.getByText('Camera paused')).toBeOnTheScreen();
  });

  it('does not speak over a call', async () => {
    const { device } = await startWorkout();

    await simulateEvent(() => device.lifecycle.setState('inactive'));

    expect(device.speech.store.getState().utterances).toEqual([]);
  });

  it('continues the count after time in the background', async () => {
    const { device } = await startWorkout();
    await performPushups(device, 2);

    await runInBackground(device, () => device.clock.advanceTime(60_000));
    await performPushups(device, 1);

    expect(screen.getByLabelText('3 reps')).toBeOnTheScreen();
  });

  it('continues the count when a failed camera works again', async () => {
    const { device } = await startWorkout();
    await performPushups(device, 1);
    await setCameraBroken(device, true);

    await setCameraBroken(device, false);
    await runTimers(2_000);
    await performPushups(device, 1);

    expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
  });

  it('speaks once while the camera keeps failing', async () => {
    const { device } = await startWorkout();

    await setCameraBroken(device, true);
    await runTimers(2_000);
    await runTimers(2_000);

    expect(device.operatingSystem.loggedErrors).toHaveLength(3);
    expect(device.speech.store.getState().utterances).toMatchObject([{ text: 'Camera paused' }]);
  });
});

describe('leaving', () => {
  it.each(['Finish', 'Close'])('credits the reps once on %s', async (buttonName) => {
    const { device, getData } = await startWorkout();
    await performPushups(device, 2);

    await pressButton(buttonName);

    expect(getData().ledger).toMatchObject([{ kind: 'reps', minutes: 2 }]);
  });

  it('credits the reps once when the screen unmounts', async () => {
    const { device, getData } = await startWorkout();
    await performPushups(device, 1);

    await simulateEvent(() => screen.unmount());

    expect(getData().ledger).toMatchObject([{ kind: 'reps', minutes: 1 }]);
  });

  it('credits the reps once at the launch after the app was killed', async () => {
    const { device } = await startWorkout();
    await performPushups(device, 3);

    // A killed process runs no cleanup, so the first one stays mounted.
    const { getData } = await launchStoreOnDevice(device);

    expect(getData().ledger).toMatchObject([{ kind: 'reps', minutes: 3 }]);
  });

  it('stays on Home when Close is tapped while Finish is saving', async () => {
    const { device } = await startWorkout();
    await performPushups(device, 1);

    fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
    await pressButton('Close');

    expect(screen.getByLabelText('Your minutes: 1 min')).toBeOnTheScreen();
  });

  it('stores nothing without a rep', async () => {
    const { getData } = await startWorkout();
    const initialData = getData();

    await pressButton('Finish');

    expect(getData()).toEqual(initialData);
  });

  it('goes straight Home without a rep', async () => {
    await startWorkout();

    await pressButton('Finish');

    expect(screen.getByLabelText('Your minutes: 0 min')).toBeOnTheScreen();
  });
});

it('keeps the screen awake until the workout ends', async () => {
  const { device } = await startWorkout();
  expect(device.operatingSystem.store.getState().isKeptAwake).toBe(true);

  await pressButton('Close');
  expect(device.operatingSystem.store.getState().isKeptAwake).toBe(false);
});
