import { useStore } from 'zustand';

import { APP_DATA_KEY } from '../../src/storage/appDataStorage';
import { simulator } from '../simulator';
import { ChoiceRow, PanelButton, PanelRow, PanelSection, type DeviceProps } from './controls';

const CALL_DELAYS_MS = { none: 0, '0.5 s': 500, '3 s': 3_000 };
const DELAY_LABELS = Object.keys(CALL_DELAYS_MS) as (keyof typeof CALL_DELAYS_MS)[];

export function FaultControls({ device }: DeviceProps) {
  const { camera, nativeCalls, screenTime, storage } = device;
  const { isSchedulingBroken } = useStore(screenTime.store);
  const { isFull } = useStore(storage.store);
  const { isBroken } = useStore(camera.store);
  const { delayMs, faults } = useStore(nativeCalls.store);
  const callNames = [...new Set(nativeCalls.history)].sort();

  function relaunchWithReadError(): void {
    storage.failNextRead(APP_DATA_KEY);
    simulator.launchApp(device);
  }

  return (
    <PanelSection title="Faults">
      <PanelRow label="Faults">
        <PanelButton
          title="Disk full"
          isSelected={isFull}
          onPress={() => storage.store.setState({ isFull: !isFull })}
        />
        <PanelButton title="Read error at launch" onPress={relaunchWithReadError} />
        <PanelButton title="Lose the App Group" onPress={screenTime.loseState} />
        <PanelButton
          title="Camera fails"
          isSelected={isBroken}
          onPress={() => camera.store.setState({ isBroken: !isBroken })}
        />
        <PanelButton
          title="Scheduling fails"
          isSelected={isSchedulingBroken}
          onPress={() => screenTime.store.setState({ isSchedulingBroken: !isSchedulingBroken })}
        />
      </PanelRow>
      <ChoiceRow
        label="Call delay"
        options={DELAY_LABELS}
        value={DELAY_LABELS.find((label) => CALL_DELAYS_MS[label] === delayMs)}
        onChange={(label) => nativeCalls.store.setState({ delayMs: CALL_DELAYS_MS[label] })}
      />
      <PanelRow label="Never answers">
        {callNames.map((callName) => (
          <PanelButton
            key={callName}
            title={callName}
            isSelected={faults[callName] === 'hang'}
            onPress={() => nativeCalls.setFault(callName, faults[callName] ? undefined : 'hang')}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
