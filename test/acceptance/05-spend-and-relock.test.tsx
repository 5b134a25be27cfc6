import { screen } from '@testing-library/react-native';

import { pressShieldButton } from '../lockSteps';
import { pressButton, pressControl, renderApp, skipTime } from '../renderApp';

const WINDOW_MS = 5 * 60_000;

async function spendFiveMinutesFromShield() {
  const { device } = await renderApp({ lockedItemIds: ['glimpse'], balanceMinutes: 15 });
  await pressShieldButton(device, 'primary');
  await pressControl('radio', '5 min');
  await pressButton('Open for 5 minutes');
  return device;
}

it('opens the locked app', async () => {
  const device = await spendFiveMinutesFromShield();

  expect(screen.getByText('Your apps are open')).toBeOnTheScreen();
  expect(device.screenTime.isShielded('glimpse')).toBe(false);
});

it('keeps the app open until the last second', async () => {
  const device = await spendFiveMinutesFromShield();

  await skipTime(device, WINDOW_MS - 1_000);

  expect(device.screenTime.isShielded('glimpse')).toBe(false);
});

it('locks the app after 5 minutes with Lumova closed', async () => {
  const device = await spendFiveMinutesFromShield();
  screen.unmount();

  await skipTime(device, WINDOW_MS);

  expect(device.screenTime.isShielded('glimpse')).toBe(true);
});

it('leaves a balance of 10', async () => {
  const device = await spendFiveMinutesFromShield();

  await skipTime(device, WINDOW_MS);

  expect(screen.getByLabelText('Your minutes: 10 min')).toBeOnTheScreen();
  expect(device.screenTime.getShieldContent().title).toBe('You have 10 min');
});
