import { DeviceEventEmitter, NativeModules } from 'react-native';

// Notifee's own JavaScript runs, including its validation. Only its native module is replaced.
const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: 1 }),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  cancelNotification: jest.fn().mockResolvedValue(undefined),
};
NativeModules.NotifeeApiModule = nativeNotifee;
const { createDeviceNotifications } =
  jest.requireActual<typeof import('../notifications')>('../notifications');

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const PRESS_TYPE = 1;
const DELIVERED_TYPE = 3;
const REMINDER_ID = 'daily-reminder';

function emitEvent({ name = FOREGROUND_EVENT, type = PRESS_TYPE, id = REMINDER_ID } = {}) {
  DeviceEventEmitter.emit(name, { type, detail: { notification: { id } } });
}

function addPressListener(notifications = createDeviceNotifications()) {
  const listener = jest.fn();
  return { listener, unsubscribe: notifications.addReminderPressListener(listener) };
}

it.each([
  [-1, 'notDetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('converts authorization status %i to %s', async (authorizationStatus, expected) => {
  nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await createDeviceNotifications().getPermission()).toBe(expected);
});

it('requests alerts and sounds only', async () => {
  await createDeviceNotifications().requestPermission();

  const [options] = nativeNotifee.requestPermission.mock.lastCall;
  expect(Object.keys(options).filter((name) => options[name])).toEqual(['alert', 'sound']);
});

it('schedules a daily reminder under a fixed id', async () => {
  const firstDeliveryAt = new Date(Date.now() + 3_600_000);

  await createDeviceNotifications().scheduleReminder({ firstDeliveryAt, title: 'A', body: 'B' });

  expect(nativeNotifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: REMINDER_ID, title: 'A', body: 'B' }),
    { type: 0, timestamp: firstDeliveryAt.getTime(), repeatFrequency: 1 },
  );
});

it('cancels only the reminder', async () => {
  await createDeviceNotifications().cancelReminder();

  expect(nativeNotifee.cancelNotification).toHaveBeenCalledWith(REMINDER_ID);
});

it.each([FOREGROUND_EVENT, BACKGROUND_EVENT])('reports a tap from %s once', (name) => {
  const { listener } = addPressListener();

  emitEvent({ name });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('holds the tap that launched the app for the first listener only', () => {
  const notifications = createDeviceNotifications();
  emitEvent();

  expect(addPressListener(notifications).listener).toHaveBeenCalledTimes(1);
  expect(addPressListener(notifications).listener).not.toHaveBeenCalled();
});

it('does not repeat a reported tap to a later listener', () => {
  const notifications = createDeviceNotifications();
  const { unsubscribe } = addPressListener(notifications);
  emitEvent();
  unsubscribe();

  expect(addPressListener(notifications).listener).not.toHaveBeenCalled();
});

it.each([
  ['a tap on a Shield notification', { id: 'shield-hand-off' }],
  ['the delivery of the reminder', { type: DELIVERED_TYPE }],
])('ignores %s', (_description, event) => {
  const { listener } = addPressListener();

  emitEvent(event);

  expect(listener).not.toHaveBeenCalled();
});
