import { screen } from '@testing-library/react-native';

import { pressShieldButton } from '../../../test/lockSteps';
import { pressButton, renderApp } from '../../../test/renderApp';

const SETUP = { todayStepCount: 8_400, light: 60 };

it('names the waiting minutes on the Shield at balance 0', async () => {
  const { device } = await renderApp(SETUP);

  expect(device.screenTime.getShieldContent()).toMatchObject({
    title: 'Move to earn minutes',
    subtitle: '40 min from steps are waiting',
  });
});

it('leads from the Shield through a claim in Workout to Spend', async () => {
  const { device } = await renderApp(SETUP);
  await pressShieldButton(device, 'primary');

  await pressButton('Claim steps');
  await pressButton('Open apps');

  expect(screen.getByRole('button', { name: 'Open for 5 minutes' })).toBeOnTheScreen();
});

it('adds the minutes to the balance in Spend', async () => {
  const { store } = await renderApp({ ...SETUP, balanceMinutes: 2 });
  await pressButton('Open locked apps');

  await pressButton('Claim steps');

  expect(screen.getByText('40 min from steps added')).toBeOnTheScreen();
  expect(store.getState().data.wallet.balanceMinutes).toBe(42);
});

it('preselects the shortest choice after a claim in Spend', async () => {
  await renderApp({ ...SETUP, balanceMinutes: 2 });
  await pressButton('Open locked apps');

  await pressButton('Claim steps');

  expect(screen.getByRole('button', { name: 'Open for 5 minutes' })).toBeOnTheScreen();
});
