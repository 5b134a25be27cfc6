import { launchStore } from '../../../test/launchStore';

function getReminder(device) {
  return device.notifications.store.getState().reminder;
}

async function launchWithReminder(setup) {
  const app = await launchStore(setup);
  await app.actions.setReminderEnabled(true);
  return app;
}

it('is off by default', async () => {
  const { device } = await launchStore({ storedData: 'empty' });

  expect(getReminder(device)).toBeNull();
});

it('is preset to 08:00 local time', async () => {
  setTimeZone('America/New_York');

  const { device } = await launchWithReminder();

  expect(getReminder(device).firstDeliveryAt).toEqual(new Date('2027-01-09T08:00:00-05:00'));
});

it('keeps the local time across a daylight saving change', async () => {
  setTimeZone('America/New_York');

  const { device } = await launchWithReminder({ startTime: '2027-03-13T09:00:00-05:00' });

  expect(getReminder(device).firstDeliveryAt).toEqual(new Date('2027-03-14T08:00:00-04:00'));
});

it.each([
  [4, 59, '2027-01-10T05:00Z'],
  [5, 0, '2027-01-10T05:00Z'],
  [10, 0, '2027-01-10T10:00Z'],
  [11, 59, '2027-01-09T11:59Z'],
  [12, 30, '2027-01-09T12:00Z'],
  [13, 0, '2027-01-09T12:00Z'],
])('at 10:00, schedules hour %i and minute %i for %s', async (hour, minute, expectedTime) => {
  const { actions, device } = await launchWithReminder();

  await actions.setReminderTime({ hour, minute });

  expect(getReminder(device).firstDeliveryAt).toEqual(new Date(expectedTime));
});

it.each([
  [NaN, 0],
  [7.5, 0],
  [8, NaN],
  [8, -1],
  [8, 60],
])('rejects hour %d and minute %d, which the schema would not load', async (hour, minute) => {
  const { actions } = await launchStore();

  await expect(actions.setReminderTime({ hour, minute })).rejects.toThrow(RangeError);
});

it('is cancelled when the user turns it off', async () => {
  const { actions, device } = await launchWithReminder();

  await actions.setReminderEnabled(false);

  expect(getReminder(device)).toBeNull();
});

it('keeps a scheduling failure out of unrelated actions', async () => {
  const { actions, device, store } = await launchWithReminder();
  device.nativeCalls.setFault('notifications.scheduleReminder', 'failure');

  await actions.setLanguage('es');
  await actions.refreshApp();

  expect(store.getState()).toMatchObject({ hasReminderError: true, hasUnexpectedError: false });
});

describe('the permission', () => {
  it('is requested when the user turns the reminder on', async () => {
    const { device } = await launchWithReminder({ notificationPermission: 'notDetermined' });

    expect(await device.notifications.getPermission()).toBe('granted');
  });

  it('prevents scheduling while it is denied', async () => {
    const { device } = await launchWithReminder({ notificationPermission: 'denied' });

    expect(getReminder(device)).toBeNull();
  });

  it('starts the reminder once it is granted in system settings', async () => {
    const { actions, device } = await launchWithReminder({ notificationPermission: 'denied' });
    device.notifications.permission.setState({ status: 'granted' });

    await actions.refreshApp();

    expect(getReminder(device).title).toBe('Time for your Daily Reset');
  });
});

describe('the text', () => {
  it('invites a little movement once the free Reset is used', async () => {
    const { actions, device } = await launchWithReminder();

    await actions.recordResetProgress(await actions.startReset(), 9);

    expect(getReminder(device).body).toBe('A little movement brings a little more light.');
  });

  it('names Daily Reset again after a purchase', async () => {
    const { actions, device } = await launchWithReminder({ hasCompletedReset: true });

    await actions.buyPlan('monthly');

    expect(getReminder(device).title).toBe('Time for your Daily Reset');
  });
});
