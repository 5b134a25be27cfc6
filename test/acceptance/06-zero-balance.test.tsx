import { screen } from '@testing-library/react-native';

import { pressShieldButton } from '../lockSteps';
import { renderApp } from '../renderApp';

it('shows the creature and "Move to earn minutes" in place of a locked app', async () => {
  const { device } = await renderApp({ lockedItemIds: ['glimpse'], balanceMinutes: 0, light: 50 });

  expect(device.screenTime.isShielded('glimpse')).toBe(true);
  expect(device.screenTime.getShieldContent()).toMatchObject({
    form: 2,
    title: 'Move to earn minutes',
    primaryButton: 'Start a workout',
  });
});

it('opens Workout from the first button', async () => {
  const { device } = await renderApp({ balanceMinutes: 0 });

  await pressShieldButton(device, 'primary');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('keeps the app locked after the second button of a cached Shield', async () => {
  const { device } = await renderApp({ lockedItemIds: ['glimpse'], balanceMinutes: 0 });

  await pressShieldButton(device, 'secondary');

  expect(device.screenTime.isShielded('glimpse')).toBe(true);
});
