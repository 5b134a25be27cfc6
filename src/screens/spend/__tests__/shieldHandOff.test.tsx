import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/createFakeDevice';
import { pressShieldButton } from '../../../../test/lockSteps';
import {
  pressButton,
  renderApp,
  renderAppOnDevice,
  runInBackground,
} from '../../../../test/renderApp';

const SPEND_TITLE = 'How long?';

/** Presses "Open with my minutes" with Lumova closed, where the Shield has no way to open it. */
async function requestSpendWithoutNotifications() {
  const device = await createFakeDevice({ balanceMinutes: 15, notificationPermission: 'denied' });
  device.screenTime.store.setState({ handOff: 'manual' });
  device.screenTime.pressShieldButton('primary');
  return device;
}

describe('with notifications refused', () => {
  it('asks the user to open Lumova', async () => {
    const device = await requestSpendWithoutNotifications();

    expect(device.screenTime.getShieldContent().title).toBe('Open Lumova to continue');
  });

  it('shows Spend when the user opens Lumova within 2 minutes', async () => {
    const device = await requestSpendWithoutNotifications();
    device.clock.advanceTime(120_000);

    await renderAppOnDevice(device);

    expect(screen.getByText(SPEND_TITLE)).toBeOnTheScreen();
  });

  it('shows Home when the user opens Lumova later', async () => {
    const device = await requestSpendWithoutNotifications();
    device.clock.advanceTime(121_000);

    await renderAppOnDevice(device);

    expect(screen.getByLabelText('Your minutes: 15 min')).toBeOnTheScreen();
  });
});

it('shows Spend when Lumova was left on another screen', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressButton('Settings');

  await pressShieldButton(device, 'primary');

  expect(screen.getByText(SPEND_TITLE)).toBeOnTheScreen();
});

it('handles a request once', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressShieldButton(device, 'primary');
  await pressButton('Close');

  await runInBackground(device, () => device.clock.advanceTime(1_000));

  expect(screen.queryByText(SPEND_TITLE)).toBeNull();
});

it('offers a new choice when the sheet of an ended window was left open', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressShieldButton(device, 'primary');
  await pressButton('Open for 5 minutes');

  await runInBackground(device, () => {
    device.clock.advanceTime(6 * 60_000);
    device.screenTime.pressShieldButton('primary');
  });

  expect(screen.getByText(SPEND_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('You have 10 minutes')).toBeOnTheScreen();
});

it('confirms a spend that the Shield made while the choice was open', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  await pressShieldButton(device, 'primary');

  await pressShieldButton(device, 'secondary');

  expect(screen.getByText('Your apps are open')).toBeOnTheScreen();
});
