import type { Unsubscribe } from './operatingSystem';
import type { PermissionProvider } from './permission';

export interface Reminder {
  /** The first delivery, in the future. The reminder repeats daily at the same local time. */
  firstDeliveryAt: Date;
  title: string;
  body: string;
}

export interface Notifications extends PermissionProvider {
  /** Replaces the scheduled reminder. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Calls `listener` once for each tap on the reminder, including a tap that launched the app. */
  addReminderPressListener(listener: () => void): Unsubscribe;
}
