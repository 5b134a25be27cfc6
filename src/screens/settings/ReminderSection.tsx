import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import {
  EARLIEST_REMINDER_TIME,
  LATEST_REMINDER_TIME,
  setTimeOfDay,
} from '../../domain/settings/reminder';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';
import { usePalette } from '../../theme/usePalette';
import { SwitchRow } from './SwitchRow';

export function ReminderSection() {
  const { getText, formatTime, localeTag } = useTranslator();
  const { clock, TimePicker } = useServices();
  const { setReminderEnabled, setReminderTime, reportError } = useActions();
  const settings = useAppState((state) => state.data.settings);
  const isPermissionDenied = useAppState((state) => state.notificationPermission === 'denied');
  const isScheduled = useAppState((state) => state.isReminderScheduled);
  const hasReminderError = useAppState((state) => state.hasReminderError);

  const today = clock.getCurrentTime();
  const minimumTime = setTimeOfDay(today, EARLIEST_REMINDER_TIME);
  const maximumTime = setTimeOfDay(today, LATEST_REMINDER_TIME);

  // `useAsyncHandler` would drop a change that arrives while the previous one is being saved.
  function handleTimeChange(time: Date): void {
    setReminderTime({ hour: time.getHours(), minute: time.getMinutes() }).catch(reportError);
  }

  const timePicker = (
    <TimePicker
      value={setTimeOfDay(today, { hour: settings.reminderHour, minute: settings.reminderMinute })}
      minimumTime={minimumTime}
      maximumTime={maximumTime}
      localeTag={localeTag}
      label={getText('settings.reminder.timeLabel')}
      onChange={handleTimeChange}
    />
  );

  return (
    <ListSection
      header={getText('settings.reminder.header')}
      footer={getText('settings.reminder.range', {
        start: formatTime(minimumTime),
        end: formatTime(maximumTime),
      })}
    >
      <SwitchRow
        icon={{ name: 'notifications', color: 'red' }}
        title={getText('settings.reminder.title')}
        subtitle={isPermissionDenied ? getText('settings.reminder.denied') : undefined}
        isChecked={isScheduled && !isPermissionDenied}
        onChange={setReminderEnabled}
      />
      {isPermissionDenied ? <SystemSettingsRow /> : hasReminderError && <ReminderFailureRow />}
      <ListRow
        icon={{ name: 'time', color: 'blue' }}
        title={getText('settings.reminder.time')}
        control={timePicker}
      />
    </ListSection>
  );
}

function ReminderFailureRow() {
  const { getText } = useTranslator();
  const [retryReminder] = useAsyncHandler(useActions().retryReminder);
  return (
    <ListRow
      icon={{ name: 'alert-circle', color: 'gray' }}
      title={getText('common.tryAgain')}
      titleColor="tint"
      subtitle={getText('settings.reminder.failed')}
      onPress={retryReminder}
    />
  );
}

function SystemSettingsRow() {
  const { getText } = useTranslator();
  const { operatingSystem } = useServices();
  const palette = usePalette();
  const [openSystemSettings] = useAsyncHandler(() => operatingSystem.openSettings());
  return (
    <ListRow
      role="link"
      icon={{ name: 'settings', color: 'gray' }}
      title={getText('settings.reminder.openSystemSettings')}
      titleColor="tint"
      accessory={<Icon name="open-outline" size={18} color={palette.tint} />}
      onPress={openSystemSettings}
    />
  );
}
