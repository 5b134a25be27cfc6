import { isResetLocked } from '../../domain/dailyReset/dailyReset';
import { getNextReminderTime } from '../../domain/settings/reminder';
import type { StoreServices } from '../../services/services';
import type { AppState, StateStore } from '../appState';
import { selectTranslator } from '../selectors';
import { coalesceTask, createTaskQueue } from '../taskQueue';
import { tryOperation } from '../tryOperation';
import { createChangeSender } from './changeSender';
import { subscribeToInputs } from './subscribeToInputs';

export type ReminderSync = ReturnType<typeof createReminderSync>;

/** Returns null when no reminder should be scheduled. */
function describeReminder(state: AppState) {
  const { reminderEnabled, reminderHour, reminderMinute } = state.data.settings;
  if (!reminderEnabled) return null;
  const { getText } = selectTranslator(state);
  const variant = isResetLocked(state.data) ? 'move' : 'reset';
  return {
    time: { hour: reminderHour, minute: reminderMinute },
    title: getText(`reminder.${variant}.title`),
    body: getText(`reminder.${variant}.body`),
  };
}

/** The only writer of the daily reminder. It sends each relevant change of the state by itself. */
export function createReminderSync(stateStore: StateStore, services: StoreServices) {
  const { notifications, clock } = services;

  const sender = createChangeSender((reminder: ReturnType<typeof describeReminder>) => {
    if (!reminder) return notifications.cancelReminder();
    const { time, ...texts } = reminder;
    const firstDeliveryAt = getNextReminderTime(time, clock.getCurrentTime());
    return notifications.scheduleReminder({ firstDeliveryAt, ...texts });
  });

  const synchronizeReminder = coalesceTask(createTaskQueue(), async () => {
    const state = stateStore.getState();
    const reminder = describeReminder(state);
    // iOS rejects a notification request from an app that lacks the permission.
    if (reminder && state.notificationPermission !== 'granted') return;
    const isSent = await tryOperation(services, 'scheduleReminder', () =>
      sender.sendIfChanged(reminder),
    );
    stateStore.setState({ hasReminderError: !isSent });
    if (isSent) stateStore.setState({ isReminderScheduled: reminder !== null });
  });

  subscribeToInputs(
    stateStore,
    ({ data, deviceLocale, notificationPermission }) => [
      data.settings,
      isResetLocked(data),
      deviceLocale,
      notificationPermission,
    ],
    synchronizeReminder,
  );

  /** `synchronizeReminder` sends the reminder unless the system has it. A failure sets `hasReminderError`. */
  return { synchronizeReminder };
}
