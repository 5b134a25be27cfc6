import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../dev/createFakeDevice';
import { pickItems } from './lockSteps';
import {
  pressButton,
  pressControl,
  renderApp,
  renderAppOnDevice,
  runInBackground,
  runTimers,
  swipeBack,
} from './renderApp';
import { performPushups, startWorkout } from './workoutSteps';

const DELAY_MS = 3_000;

function delayCalls(device, delayMs = DELAY_MS) {
  device.nativeCalls.store.setState({ delayMs });
}

describe('with slow calls', () => {
  it('shows the spend in progress in a reopened sheet', async () => {
    const { device } = await renderApp({ balanceMinutes: 120 });
    await pressButton('Open locked apps');
    await pressControl('radio', /^All/);
    delayCalls(device);
    await pressButton('Open for 120 minutes');
    await pressButton('Close');

    await pressButton('Open locked apps');

    expect(screen.getByRole('button', { name: 'Open for 120 minutes' })).toBeBusy();
  });

  it('stays in a workout that began while the selection was being saved', async () => {
    const { device } = await renderApp({ lockedItemIds: [] });
    await pressButton('Choose apps');
    device.nativeCalls.setFault('screenTime.applyLock', 'hang');
    await pickItems(device, ['chirp']);
    await swipeBack();
    await pressButton(/^Workout/);

    await runTimers(30_000);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('does not reopen an evolution after Continue', async () => {
    const { device } = await renderApp({ light: 48, todayStepCount: 1_200 });
    delayCalls(device);
    await pressButton('Claim steps');
    await runTimers(DELAY_MS);

    await pressButton('Continue');

    expect(screen.getByLabelText('Your minutes: 5 min')).toBeOnTheScreen();
  });

  it('counts no rep after Finish', async () => {
    const { device, getData } = await startWorkout();
    await performPushups(device, 2);
    delayCalls(device);

    await pressButton('Finish');
    await performPushups(device, 2);
    await runTimers(4 * DELAY_MS);

    expect(getData().wallet.balanceMinutes).toBe(2);
  });
});

it('warns of a full disk before the first rep', async () => {
  const { device } = await renderApp();
  device.storage.store.setState({ isFull: true });

  await pressButton(/^Workout/);

  expect(screen.getByRole('alert')).toHaveTextContent(/new minutes are lost if it closes/);
});

it('saves the minutes of a full disk when the user returns with free space', async () => {
  const { device, killApp } = await renderApp({ todayStepCount: 1_000 });
  device.storage.store.setState({ isFull: true });
  await pressButton('Claim steps');

  await runInBackground(device, () => device.storage.store.setState({ isFull: false }));
  killApp();

  expect((await renderAppOnDevice(device)).getData().wallet.balanceMinutes).toBe(5);
});

it('explains a failed step read instead of showing 0 steps', async () => {
  const device = await createFakeDevice();
  device.nativeCalls.setFault('steps.todaySteps', 'failure');

  await renderAppOnDevice(device);

  expect(screen.getByText('Steps did not load')).toBeOnTheScreen();
});

it('shows the repair notice until the user closes it', async () => {
  const device = await createFakeDevice();
  device.storage.items.set('lumova.data', '{');
  await renderAppOnDevice(device);
  expect(screen.getByRole('alert')).toHaveTextContent(/repaired it/);

  await pressButton('Close');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('asks for a relaunch while the time zone is outdated', async () => {
  const { device } = await renderApp();

  await runInBackground(device, () =>
    device.operatingSystem.store.setState({ isTimeZoneOutdated: true }),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/Your time zone changed/);
});
