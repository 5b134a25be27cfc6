import type { Stance } from '../../domain/dailyReset/resetMoves';
import type { Exercise, LanguageSetting, Settings } from '../../domain/records';
import { clampReminderTime, type TimeOfDay } from '../../domain/settings/reminder';
import type { ActionDependencies } from '../actionDependencies';

export function createSettingsActions(dependencies: ActionDependencies) {
  const { setSessionState, runTransaction, reminder } = dependencies;
  const { notifications, clock } = dependencies.services;

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return runTransaction(({ data, commit }) =>
      commit({ ...data, settings: { ...data.settings, ...changes } }),
    );
  }

  async function refreshNotificationPermission(): Promise<void> {
    setSessionState({ notificationPermission: await notifications.getPermission() });
    await reminder.synchronizeReminder();
  }

  async function requestNotificationPermission(): Promise<void> {
    setSessionState({ notificationPermission: await notifications.requestPermission() });
  }

  /** After a refusal the setting stays on, so the reminder starts once notifications are allowed. */
  async function setReminderEnabled(reminderEnabled: boolean): Promise<void> {
    if (reminderEnabled) await requestNotificationPermission();
    await updateSettings({ reminderEnabled });
    await reminder.synchronizeReminder();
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
    setWorkoutExercise: (workoutExercise: Exercise) => updateSettings({ workoutExercise }),
    setResetStance: (resetStance: Stance) => updateSettings({ resetStance }),
    refreshNotificationPermission,
    requestNotificationPermission,
    setReminderEnabled,
    setReminderTime,
    retryReminder: reminder.synchronizeReminder,
  };
}
