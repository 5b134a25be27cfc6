import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';

import type { Notifications } from '../notifications';
import type { PermissionStatus } from '../permission';

const REMINDER_ID = 'daily-reminder';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'notDetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/**
 * Call once, while the entry point loads. Notifee emits the tap that launched the app as an event
 * soon after its import, with or without an observer, so the tap is held for the first listener.
 * Notifee's `getInitialNotification` needs launch options that an app with scenes does not get.
 */
export function createDeviceNotifications(): Notifications {
  const pressListeners = new Set<() => void>();
  let hasPendingPress = false;

  function handleEvent({ type, detail }: Event): void {
    if (type !== EventType.PRESS || detail.notification?.id !== REMINDER_ID) return;
    hasPendingPress = pressListeners.size === 0;
    [...pressListeners].forEach((listener) => listener());
  }

  // Each event goes to one of the two, according to the app's state at that moment.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    async getPermission() {
      const settings = await notifee.getNotificationSettings();
      return PERMISSION_STATUSES[settings.authorizationStatus];
    },

    async requestPermission() {
      const settings = await notifee.requestPermission({ badge: false, carPlay: false });
      return PERMISSION_STATUSES[settings.authorizationStatus];
    },

    async scheduleReminder({ firstDeliveryAt, title, body }) {
      await notifee.createTriggerNotification(
        { id: REMINDER_ID, title, body, ios: { sound: 'default' } },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: firstDeliveryAt.getTime(),
          repeatFrequency: RepeatFrequency.DAILY,
        },
      );
    },

    cancelReminder: () => notifee.cancelNotification(REMINDER_ID),

    addReminderPressListener(listener) {
      pressListeners.add(listener);
      if (hasPendingPress) {
        hasPendingPress = false;
        listener();
      }
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
