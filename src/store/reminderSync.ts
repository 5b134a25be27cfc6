import { isResetLocked } from '../domain/dailyReset';
import { getNextReminderTime } from '../domain/reminder';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';

/** Derives the daily reminder from the app's state, and schedules or cancels it. */
export async function pushReminder(runtime: Runtime): Promise<void> {
  const { notifications, clock } = runtime.services;
  const state = runtime.getState();
  const { reminderEnabled, reminderHour, reminderMinute } = state.data.settings;
  if (!reminderEnabled) return notifications.cancelReminder();
  // iOS rejects a notification request from an app that lacks the permission.
  if ((await notifications.getPermission()) !== 'granted') return;

  const { getText } = selectTranslator(state);
  const variant = isResetLocked(state.data) ? 'move' : 'reset';
  await notifications.scheduleReminder({
    firstDeliveryAt: getNextReminderTime(
      { hour: reminderHour, minute: reminderMinute },
      clock.getCurrentTime(),
    ),
    title: getText(`reminder.${variant}.title`),
    body: getText(`reminder.${variant}.body`),
  });
}
