import { screen } from '@testing-library/react-native';

import { waitForReveal } from '../../../../test/celebrationSteps';
import {
  pressButton,
  renderApp,
  renderAppOnDevice,
  runInBackground,
  runTimers,
  simulateEvent,
  skipTime,
} from '../../../../test/renderApp';

async function renderWithOpenWindow() {
  const app = await renderApp({ balanceMinutes: 15 });
  await simulateEvent(() => app.store.actions.spendMinutes(15));
  await skipTime(app.device, 250_000);
  return app;
}

it('offers to choose apps while nothing is locked', async () => {
  await renderApp({ lockedItemIds: [] });

  expect(screen.getByRole('button', { name: 'Choose apps' })).toBeOnTheScreen();
});

it('describes the creature to VoiceOver', async () => {
  await renderApp({ light: 742 });

  expect(screen.getByLabelText('Your creature: Flare, form 4 of 7')).toBeOnTheScreen();
});

it('counts down the open window', async () => {
  await renderWithOpenWindow();

  await runTimers(2_000);

  expect(screen.getByText('10:48 left')).toBeOnTheScreen();
});

it('stops the countdown timer in the background', async () => {
  const { device } = await renderWithOpenWindow();

  await simulateEvent(() => device.lifecycle.setState('background'));
  await runTimers(2_000);

  expect(screen.getByText('10:50 left')).toBeOnTheScreen();
});

it('shows the refund after Relock now', async () => {
  await renderWithOpenWindow();

  await pressButton('Relock now');

  expect(screen.getByLabelText('Your minutes: 10 min')).toBeOnTheScreen();
});

it('says what came back after Relock now', async () => {
  await renderWithOpenWindow();

  await pressButton('Relock now');

  expect(screen.getByText('10 unused minutes came back to you.')).toBeOnTheScreen();
});

it('adds time to the open window', async () => {
  const { store } = await renderApp({ balanceMinutes: 20 });
  await simulateEvent(() => store.actions.spendMinutes(15));

  await pressButton('Add time');

  expect(screen.getByRole('button', { name: /Add 5 minutes/ })).toBeOnTheScreen();
});

it('offers to earn minutes during a window that used the whole balance', async () => {
  await renderWithOpenWindow();

  expect(screen.getByRole('button', { name: 'Earn minutes' })).toBeOnTheScreen();
});

it('shows a message when Relock now fails', async () => {
  const { device } = await renderWithOpenWindow();
  jest.spyOn(device.screenTime, 'relock').mockRejectedValue(new Error('Simulated failure'));

  await pressButton('Relock now');

  expect(screen.getByRole('alert', { name: /That did not work/ })).toBeOnTheScreen();
});

it('offers a repair when the authorization is lost', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });

  await runInBackground(device, device.screenTime.revokeAuthorization);

  expect(screen.getByRole('button', { name: 'Restore the lock' })).toBeOnTheScreen();
});

it('warns when the lock cannot be applied', async () => {
  const { device } = await renderApp();

  await runInBackground(device, () => {
    device.screenTime.store.setState({ hasLockedItems: false });
    device.nativeCalls.setFault('screenTime.applyLock', 'failure');
  });

  expect(screen.getByRole('alert', { name: /may not be locked/ })).toBeOnTheScreen();
});

it('shows a message while an earning is unsaved', async () => {
  const { device } = await renderApp({ todayStepCount: 2_400 });
  device.storage.store.setState({ isFull: true });

  await pressButton('Claim steps');

  expect(screen.getByRole('alert', { name: /cannot save/ })).toBeOnTheScreen();
});

describe('steps', () => {
  it('shows the count after the user turns steps on', async () => {
    await renderApp({ stepsPermission: 'notDetermined', todayStepCount: 310 });

    await pressButton('Turn on');

    expect(screen.getByText('310 steps')).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Motion & Fitness is off in system settings.'],
    ['unavailable', 'This device cannot count steps.'],
  ])('shows 0 steps and the reason when the pedometer is %s', async (stepsPermission, reason) => {
    await renderApp({ stepsPermission, todayStepCount: 2_400 });

    expect(screen.getByText('0 steps')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('gives the reason beside unclaimed minutes when Motion & Fitness is off', async () => {
    const { device } = await renderApp({ todayStepCount: 2_400 });

    await runInBackground(device, () => device.steps.permission.setState({ status: 'denied' }));

    expect(screen.getByText('10 min ready to claim')).toBeOnTheScreen();
    expect(screen.getByText(/new steps are not counted/)).toBeOnTheScreen();
  });

  it('refreshes the count on foreground', async () => {
    const { device } = await renderApp();

    await runInBackground(device, () => device.steps.addSteps(640));

    expect(screen.getByText('640 steps')).toBeOnTheScreen();
  });

  it('returns to 0 at midnight', async () => {
    const { device } = await renderApp({ startTime: '2027-01-09T23:59:00Z', todayStepCount: 640 });

    await skipTime(device, 60_000);

    expect(screen.getByText('0 steps')).toBeOnTheScreen();
  });

  it('plays the evolution that a claim earns', async () => {
    await renderApp({ light: 45, todayStepCount: 1_000 });

    await pressButton('Claim steps');
    await waitForReveal();

    expect(screen.getByText('Meet Spark')).toBeOnTheScreen();
  });

  it('plays an evolution only once', async () => {
    const { device } = await renderApp({ light: 45, todayStepCount: 1_000 });
    await pressButton('Claim steps');
    await waitForReveal();
    screen.unmount();

    await renderAppOnDevice(device);

    expect(screen.queryByText('Hatching…')).toBeNull();
  });
});
