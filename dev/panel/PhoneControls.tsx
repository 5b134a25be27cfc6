import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import { SAMPLE_ITEMS } from '../sampleItems';
import { simulator } from '../simulator';
import { PanelButton, PanelRow, PanelSection, type DeviceProps } from './controls';
import { useDeviceTime } from './useDeviceTime';

const CLOCK_STEP_MINUTES = {
  '+1 min': 1,
  '+5 min': 5,
  '+1 hour': 60,
  '+1 day': 1_440,
  '+30 days': 43_200,
};

const DATE_SHIFT_MINUTES = { '20 min back': -20, '1 year back': -525_600, '1 year ahead': 525_600 };

export function PhoneControls({ device }: DeviceProps) {
  const { foregroundItem } = useStore(simulator.state);
  const { reminder, deliveredReminder } = useStore(device.notifications.store);
  const { handOffNotification } = useStore(device.screenTime.store);
  const time = useDeviceTime(device.clock);

  function tapReminder(): void {
    device.notifications.pressReminder();
    simulator.switchApp(null);
  }

  return (
    <PanelSection
      title={`Phone · ${time.toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' })}`}
    >
      <PanelRow label="Open">
        <PanelButton
          title="Lumova"
          isSelected={foregroundItem === null}
          onPress={() => simulator.switchApp(null)}
        />
        {SAMPLE_ITEMS.filter((item) => item.kind !== 'group').map((item) => (
          <PanelButton
            key={item.id}
            title={item.name}
            isSelected={item === foregroundItem}
            onPress={() => simulator.switchApp(item)}
          />
        ))}
      </PanelRow>
      <PanelRow label="Clock">
        {Object.entries(CLOCK_STEP_MINUTES).map(([title, minutes]) => (
          <PanelButton
            key={title}
            title={title}
            onPress={() => device.clock.advanceTime(minutes * millisecondsInMinute)}
          />
        ))}
      </PanelRow>
      <PanelRow label="Set the date">
        {Object.entries(DATE_SHIFT_MINUTES).map(([title, minutes]) => (
          <PanelButton
            key={title}
            title={title}
            onPress={() => device.clock.setTime(addMinutes(device.clock.getCurrentTime(), minutes))}
          />
        ))}
      </PanelRow>
      <PanelRow label="App">
        <PanelButton title="New iPhone" onPress={simulator.moveToNewPhone} />
        <PanelButton title="Kill" onPress={simulator.killApp} />
        <PanelButton title="Restart" onPress={() => simulator.launchApp(device)} />
        {reminder && <PanelButton title="Tap the reminder" onPress={tapReminder} />}
      </PanelRow>
      {(deliveredReminder ?? handOffNotification) && (
        <PanelRow label="Notifications">
          {deliveredReminder && (
            <PanelButton title={deliveredReminder.title} onPress={tapReminder} />
          )}
          {handOffNotification && (
            <PanelButton
              title={handOffNotification.title}
              onPress={() => simulator.switchApp(null)}
            />
          )}
        </PanelRow>
      )}
    </PanelSection>
  );
}
