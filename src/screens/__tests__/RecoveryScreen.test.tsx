import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/createFakeDevice';
import { pressButton, renderApp, renderAppOnDevice, simulateEvent } from '../../../test/renderApp';
import { APP_DATA_KEY } from '../../storage/appDataStorage';

it('hides the splash screen when the data is unreadable', async () => {
  const { device } = await renderApp({ storedData: 'invalid' });

  expect(device.operatingSystem.store.getState().isSplashVisible).toBe(false);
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

it('says that a Retry did not work', async () => {
  await renderApp({ storedData: 'invalid' });

  await pressButton('Retry');

  expect(screen.getByRole('alert')).toHaveTextContent(/Last tried at 10:00.AM/);
});

it('names storage when Start over fails on a full disk', async () => {
  const { device } = await renderApp({ storedData: 'invalid' });
  device.storage.store.setState({ isFull: true });

  await pressButton('Start over');
  await simulateEvent(() => device.alerts.answerConfirmation(true));

  expect(screen.getByRole('alert')).toHaveTextContent(/did not start over. Free up some storage/);
});

it('opens Home from the spare copy after a read error', async () => {
  const device = await createFakeDevice({ balanceMinutes: 15 });
  device.storage.failNextRead(APP_DATA_KEY);
  await renderAppOnDevice(device);

  await pressButton('Use the spare copy');
  await simulateEvent(() => device.alerts.answerConfirmation(true));

  expect(screen.getByLabelText('Your minutes: 15 min')).toBeOnTheScreen();
});
