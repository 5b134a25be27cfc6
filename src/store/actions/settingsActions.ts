import type { LanguageSetting, Settings } from '../../domain/records';
import { clampReminderTime, type TimeOfDay } from '../../domain/reminder';
import type { Runtime } from '../runtime';
import { updateData } from '../transaction';

export function createSettingsActions(runtime: Runtime) {
  const { notifications, clock } = runtime.services;

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return updateData(runtime, (data) => ({ ...data, settings: { ...data.settings, ...changes } }));
  }

  async function refreshNotificationPermission(): Promise<void> {
    runtime.setState({ notificationPermission: await notifications.getPermission() });
  }

  async function requestNotificationPermission(): Promise<void> {
    runtime.setState({ notificationPermission: await notifications.requestPermission() });
  }

  /** After a refusal the setting stays on, so the reminder starts once notifications are allowed. */
  async function setReminderEnabled(reminderEnabled: boolean): Promise<void> {
    if (reminderEnabled) await requestNotificationPermission();
    await updateSettings({ reminderEnabled });
  }

  async function setReminderTime(time: TimeOfDay): Promise<void> {
    const { hour, minute } = clampReminderTime(time);
    await updateSettings({ reminderHour: hour, reminderMinute: minute });
  }

  return {
    acceptDisclaimer: () =>
      updateSettings({ disclaimerAcceptedAt: clock.getCurrentTime().toISOString() }),
    acceptWorkoutDisclaimer: () =>
      updateSettings({ workoutDisclaimerAcceptedAt: clock.getCurrentTime().toISOString() }),
    setLanguage: (language: LanguageSetting) => updateSettings({ language }),
    setSpokenCuesEnabled: (spokenCuesEnabled: boolean) => updateSettings({ spokenCuesEnabled }),
    refreshNotificationPermission,
    requestNotificationPermission,
    setReminderEnabled,
    setReminderTime,
  };
}
