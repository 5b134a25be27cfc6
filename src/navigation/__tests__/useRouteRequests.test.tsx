import { screen } from '@testing-library/react-native';

import { pressShieldButton } from '../../../test/lockSteps';
import { pressButton, renderApp, simulateEvent, skipTime } from '../../../test/renderApp';
import { renderRunningReset } from '../../screens/dailyReset/__tests__/renderRunningReset';

it('keeps a paused Daily Reset beneath repeated Shield requests', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressButton('Daily Reset');
  await pressButton(/^Begin/);

  await pressShieldButton(device, 'primary');
  await pressShieldButton(device, 'primary');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('returns to an evolution that a Shield request covered', async () => {
  const { device } = await renderApp({ light: 45, todayStepCount: 1_000 });
  await pressButton('Claim steps');

  await pressShieldButton(device, 'primary');
  await pressButton('Close');

  expect(screen.getByText('Hatching…')).toBeOnTheScreen();
});

it('closes the Spend sheet above a workout before it opens Daily Reset', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressButton('Workout');
  await pressShieldButton(device, 'primary');

  await simulateEvent(() => device.notifications.pressReminder());
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it.each([
  ['a new Daily Reset with Pro', { plan: 'yearly' }, 'Begin'],
  ['Home on the free tier', {}, 'Open locked apps'],
])("replaces yesterday's summary with %s", async (_, setup, expectedButtonName) => {
  const { device } = await renderRunningReset(setup);
  await skipTime(device, 540_000);
  await skipTime(device, 86_400_000);

  await simulateEvent(device.notifications.pressReminder);

  expect(screen.queryByText('Reset complete', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});

it('returns to a running Daily Reset when the reminder is tapped', async () => {
  const { device } = await renderRunningReset();
  await skipTime(device, 200_000);

  await simulateEvent(device.notifications.pressReminder);

  expect(screen.getByText('Move 4 of 9')).toBeOnTheScreen();
});

it('opens the lock when a free user asks for Daily Reset by name', async () => {
  const { store } = await renderApp({ hasCompletedReset: true });

  await simulateEvent(() => store.actions.requestRoute('dailyReset'));

  expect(screen.getByRole('button', { name: 'See Lumova Pro' })).toBeOnTheScreen();
});

describe.each([true, false])('when the answer to the alert is %s', (isConfirmed) => {
  it('closes a Daily Reset above the requested workout only if confirmed', async () => {
    const { device, store } = await renderApp();
    await pressButton('Workout');
    await simulateEvent(device.notifications.pressReminder);
    await pressButton(/^Begin/);

    await simulateEvent(() => store.actions.requestRoute('workout'));
    await simulateEvent(() => device.alerts.answerConfirmation(isConfirmed));

    expect(screen.queryByText('Move 1 of 9') === null).toBe(isConfirmed);
  });

  it('closes a workout above the requested Daily Reset only if confirmed', async () => {
    const { device, store } = await renderRunningReset();
    await simulateEvent(() => store.actions.requestRoute('workout'));

    await simulateEvent(device.notifications.pressReminder);
    await simulateEvent(() => device.alerts.answerConfirmation(isConfirmed));

    expect(screen.queryByText('Move 1 of 9') !== null).toBe(isConfirmed);
  });
});
