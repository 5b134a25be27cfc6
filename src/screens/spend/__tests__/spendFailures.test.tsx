import { screen } from '@testing-library/react-native';

import { pressButton, runInBackground, simulateEvent, skipTime } from '../../../../test/renderApp';
import { openSpend, spendAndReturnHome } from './spendSteps';

describe('a failed spend', () => {
  it('explains a relock that cannot be scheduled', async () => {
    const { device } = await openSpend(15);
    device.screenTime.store.setState({ isSchedulingBroken: true });

    await pressButton('Open for 5 minutes');

    expect(screen.getByRole('alert', { name: /Screen Time did not answer/ })).toBeOnTheScreen();
    expect(screen.getByText('You have 15 minutes')).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    const { device } = await openSpend(15);
    device.storage.store.setState({ isFull: true });

    await pressButton('Open for 5 minutes');

    expect(screen.getByRole('alert', { name: /could not save/ })).toBeOnTheScreen();
    expect(screen.getByText('You have 15 minutes')).toBeOnTheScreen();
  });

  it('opens the apps on a second attempt', async () => {
    const { device } = await openSpend(15);
    jest.spyOn(device.screenTime, 'unlock').mockRejectedValueOnce(new Error('Simulated failure'));
    await pressButton('Open for 5 minutes');

    await pressButton('Open for 5 minutes');

    expect(device.screenTime.isShielded('glimpse')).toBe(false);
  });

  it('explains a balance that the Shield has already spent', async () => {
    const { device } = await openSpend(5);
    device.screenTime.pressShieldButton('secondary');
    await skipTime(device, 300_000);

    await pressButton('Open for 5 minutes');

    expect(screen.getByText('No minutes to spend')).toBeOnTheScreen();
  });

  it('returns to the choice when Screen Time answers a retry', async () => {
    const { device } = await openSpend(15);
    jest
      .spyOn(device.screenTime, 'reconcileLock')
      .mockRejectedValueOnce(new Error('Simulated failure'));
    await pressButton('Open for 5 minutes');

    await pressButton('Retry');

    expect(screen.getByText('How long?')).toBeOnTheScreen();
  });
});

describe('without a lock', () => {
  it('leads to App Picker when nothing is selected', async () => {
    const { store } = await openSpend(15);
    await simulateEvent(store.actions.clearSelection);

    await pressButton('Choose apps');

    expect(screen.getByText('What takes your time?')).toBeOnTheScreen();
  });

  it('leads to the repair when the authorization is lost', async () => {
    const { device } = await openSpend(15);
    await runInBackground(device, device.screenTime.revokeAuthorization);

    await pressButton('Restore the lock');

    expect(screen.getByText('Choose your apps again')).toBeOnTheScreen();
  });
});

describe('when no extension runs', () => {
  async function spendWithoutMonitor() {
    const { device } = await openSpend(20);
    device.screenTime.store.setState({ isMonitorRunning: false });
    await spendAndReturnHome('15 min');
    return device;
  }

  it('opens the apps', async () => {
    const device = await spendWithoutMonitor();

    expect(device.screenTime.isShielded('glimpse')).toBe(false);
  });

  it('locks the apps on Relock now', async () => {
    const device = await spendWithoutMonitor();

    await pressButton('Relock now');

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });
});
