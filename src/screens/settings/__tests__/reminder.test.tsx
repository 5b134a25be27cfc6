import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/createFakeDevice';
import {
  pressControl,
  renderAppOnDevice,
  runInBackground,
  simulateEvent,
} from '../../../../test/renderApp';
import { enterReminderTime, renderSettings } from '../../../../test/renderSettings';

const DENIED_TEXT = 'Notifications are off in system settings';

it('schedules the reminder at the chosen time', async () => {
  const { device } = await renderSettings();

  await pressControl('switch', 'Reminder');
  await enterReminderTime('7:30');

  const { reminder } = device.notifications.store.getState();
  expect(reminder.firstDeliveryAt).toEqual(new Date('2027-01-10T07:30:00Z'));
});

describe('without the permission', () => {
  it('shows the refusal on the switch', async () => {
    const { device } = await renderSettings({
      lockedItemIds: [],
      notificationPermission: 'notDetermined',
    });
    device.notifications.permission.setState({ promptAnswer: 'denied' });

    await pressControl('switch', 'Reminder');

    expect(screen.getByRole('switch', { name: new RegExp(DENIED_TEXT) })).toBeOnTheScreen();
  });

  it('leaves the switch off', async () => {
    await renderSettings({ notificationPermission: 'denied' });

    await pressControl('switch', /^Reminder/);

    expect(screen.getByRole('switch', { name: /^Reminder/ })).not.toBeChecked();
  });

  it('links to system settings', async () => {
    const { device } = await renderSettings({ notificationPermission: 'denied' });

    await pressControl('link', 'Open system settings');

    expect(device.operatingSystem.store.getState().openedUrls).toEqual(['app-settings:']);
  });

  it('removes the note once notifications are allowed', async () => {
    const { device } = await renderSettings({ notificationPermission: 'denied' });

    await runInBackground(device, () =>
      device.notifications.permission.setState({ status: 'granted' }),
    );

    expect(screen.queryByText(DENIED_TEXT)).toBeNull();
  });
});

describe('when the system rejects the request', () => {
  async function renderFailedScheduling() {
    const app = await renderSettings();
    app.device.nativeCalls.setFault('notifications.scheduleReminder', 'failure');
    await pressControl('switch', 'Reminder');
    return app;
  }

  it('leaves the switch off, with the reason', async () => {
    await renderFailedScheduling();

    expect(screen.getByRole('switch', { name: 'Reminder' })).not.toBeChecked();
    expect(screen.getByText('The reminder could not be updated.')).toBeOnTheScreen();
  });

  it('turns the switch on after a successful retry', async () => {
    const { device } = await renderFailedScheduling();
    device.nativeCalls.setFault('notifications.scheduleReminder', undefined);

    await pressControl('button', /^Try again/);

    expect(screen.getByRole('switch', { name: 'Reminder' })).toBeChecked();
  });

  it('leaves the switch on while the reminder cannot be cancelled', async () => {
    const { device } = await renderSettings();
    await pressControl('switch', 'Reminder');
    device.nativeCalls.setFault('notifications.cancelReminder', 'failure');

    await pressControl('switch', 'Reminder');

    expect(screen.getByRole('switch', { name: 'Reminder' })).toBeChecked();
  });
});

describe('a tap on the reminder', () => {
  it('opens Daily Reset in the running app', async () => {
    const { device } = await renderSettings();

    await simulateEvent(device.notifications.pressReminder);

    expect(screen.getByRole('button', { name: /^Begin/ })).toBeOnTheScreen();
  });

  it('opens Daily Reset from a cold start', async () => {
    const device = await createFakeDevice();
    device.notifications.pressReminder();

    await renderAppOnDevice(device);

    expect(screen.getByRole('button', { name: /^Begin/ })).toBeOnTheScreen();
  });

  it('opens Home once Daily Reset is locked', async () => {
    const { device } = await renderSettings({ hasCompletedReset: true });

    await simulateEvent(device.notifications.pressReminder);

    expect(screen.getByRole('button', { name: 'Open locked apps' })).toBeOnTheScreen();
  });
});
