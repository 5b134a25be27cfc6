import { screen } from '@testing-library/react-native';

import { pressShieldButton } from '../../../test/lockSteps';
import { pressButton, renderApp, simulateEvent } from '../../../test/renderApp';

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

  expect(screen.getByText('Meet Spark')).toBeOnTheScreen();
});

it('closes the Spend sheet above a workout before it opens Daily Reset', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressButton('Workout');
  await pressShieldButton(device, 'primary');

  await simulateEvent(() => device.notifications.pressReminder());
  await pressButton('Close');

  expect(screen.getByText('Set your phone down')).toBeOnTheScreen();
});
