import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, simulateEvent } from '../../../test/renderApp';

it('hides the splash screen when the data is unreadable', async () => {
  const { device } = await renderApp({ storedData: 'invalid' });

  expect(device.system.store.getState().isSplashVisible).toBe(false);
});

it('begins onboarding after a confirmed Start over', async () => {
  const { device } = await renderApp({ storedData: 'invalid' });

  await pressButton('Start over');
  await simulateEvent(() => device.alerts.answerConfirmation(true));

  expect(screen.getByText(/Move first/)).toBeOnTheScreen();
});

it('stays after a cancelled Start over', async () => {
  const { device } = await renderApp({ storedData: 'invalid' });

  await pressButton('Start over');
  await simulateEvent(() => device.alerts.answerConfirmation(false));

  expect(screen.getByText('Your data did not open')).toBeOnTheScreen();
});

it('offers no Start over for data of a newer version', async () => {
  await renderApp({ storedData: 'newerVersion' });

  expect(screen.getByText('Update Lumova')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
});
