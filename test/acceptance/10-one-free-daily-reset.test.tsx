import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, renderAppOnDevice, skipTime } from '../renderApp';

async function completeFreeReset() {
  const { device } = await renderApp();
  await pressButton('Daily Reset');
  await pressButton('Begin your free Reset');
  for (let moveIndex = 0; moveIndex < 9; moveIndex++) await skipTime(device, 60_000);
  await pressButton('Done');
  return device;
}

it('earns 5 minutes and 10 light for the first run', async () => {
  await completeFreeReset();

  expect(screen.getByLabelText('Your minutes: 5 min')).toBeOnTheScreen();
  expect(screen.getByText('10 light')).toBeOnTheScreen();
});

it('shows the lock at the second start', async () => {
  await completeFreeReset();

  await pressButton('Daily Reset');

  expect(screen.getByRole('button', { name: 'See Lumova Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Begin/ })).toBeNull();
});

it('keeps the lock after a restart', async () => {
  const device = await completeFreeReset();
  screen.unmount();
  await renderAppOnDevice(device);

  await pressButton('Daily Reset');

  expect(screen.getByRole('button', { name: 'See Lumova Pro' })).toBeOnTheScreen();
});
