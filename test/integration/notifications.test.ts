import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createFakeDevice } from '../../dev/createFakeDevice';
import { launchStoreOnDevice } from '../launchStore';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const PRESS_EVENT_TYPE = 1;
const DAILY_FREQUENCY = 1;

/** The state of the native module. Notifee's JavaScript and the device service are real. */
let authorizationStatus: number;
let promptAnswer: number;
const scheduled = new Map<string, object>();

NativeModules.NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => ({ authorizationStatus }),
  requestPermission: async () => ({ authorizationStatus: (authorizationStatus = promptAnswer) }),
  createTriggerNotification: async (content, trigger) =>
    scheduled.set(content.id, { ...content, ...trigger }),
  cancelNotification: async (id) => scheduled.delete(id),
};
const { createDeviceNotifications } = jest.requireActual('../../src/services/device/notifications');

beforeEach(() => {
  authorizationStatus = NOT_DETERMINED;
  promptAnswer = AUTHORIZED;
  scheduled.clear();
});

async function launchWithNotifee(notifications = createDeviceNotifications()) {
  return launchStoreOnDevice({ ...(await createFakeDevice({})), notifications });
}

async function enableReminder() {
  const app = await launchWithNotifee();
  await app.actions.setReminderEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

function listScheduled() {
  return [...scheduled.values()];
}

it('schedules the reminder daily from the next 08:00', async () => {
  await enableReminder();

  expect(listScheduled()).toMatchObject([
    { timestamp: Date.parse('2027-01-10T08:00:00Z'), repeatFrequency: DAILY_FREQUENCY },
  ]);
});

it('replaces the reminder when its time changes', async () => {
  const { actions } = await enableReminder();

  await actions.setReminderTime({ hour: 11, minute: 30 });
  await jest.advanceTimersByTimeAsync(0);

  expect(listScheduled()).toMatchObject([{ timestamp: Date.parse('2027-01-09T11:30:00Z') }]);
});

it('passes a reminder for the current minute through the validation of future times', async () => {
  const { actions } = await enableReminder();

  await actions.setReminderTime({ hour: 10, minute: 0 });
  await jest.advanceTimersByTimeAsync(0);

  expect(listScheduled()).toMatchObject([{ timestamp: Date.parse('2027-01-10T10:00:00Z') }]);
});

it('cancels the reminder when it is switched off', async () => {
  const { actions } = await enableReminder();

  await actions.setReminderEnabled(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(listScheduled()).toEqual([]);
});

it('schedules nothing after a refusal', async () => {
  promptAnswer = DENIED;

  const { store } = await enableReminder();

  expect(store.getState().notificationPermission).toBe('denied');
  expect(listScheduled()).toEqual([]);
});

it('requests a route for the tap that launched the app', async () => {
  const notifications = createDeviceNotifications();
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: PRESS_EVENT_TYPE,
    detail: { notification: { id: 'daily-reminder' } },
  });

  const { store } = await launchWithNotifee(notifications);

  expect(store.getState().routeRequest).toBe('reminder');
});
