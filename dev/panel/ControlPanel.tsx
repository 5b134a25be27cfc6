import { StyleSheet, View } from 'react-native';

import { spacing } from '../../src/theme/layout';
import { SCENARIOS } from '../scenarios';
import { simulator } from '../simulator';
import { BillingControls } from './BillingControls';
import { PanelButton, PanelRow, PanelSection, type DeviceProps } from './controls';
import { FaultControls } from './FaultControls';
import { MovementControls } from './MovementControls';
import { PhoneControls } from './PhoneControls';
import { SystemControls } from './SystemControls';

const WALKTHROUGH = [
  '1. Go through onboarding and lock Glimpse.',
  '2. Start a Workout, press “5 full” under Push-ups here, then Finish.',
  '3. Open Glimpse here, and spend your minutes on its Shield.',
  '4. Press “+5 min”. Glimpse locks again.',
].join('\n');

export function ControlPanel({ device }: DeviceProps) {
  return (
    <View testID="control-panel" style={styles.panel}>
      <PanelSection title="Lumova on a simulated phone" note={WALKTHROUGH}>
        <PanelRow label="Scenario">
          {Object.entries(SCENARIOS).map(([name, setup]) => (
            <PanelButton key={name} title={name} onPress={() => simulator.loadSetup(setup)} />
          ))}
        </PanelRow>
      </PanelSection>
      <PhoneControls device={device} />
      <MovementControls device={device} />
      <BillingControls device={device} />
      <SystemControls device={device} />
      <FaultControls device={device} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 680, maxWidth: '100%', gap: spacing.sm },
});
