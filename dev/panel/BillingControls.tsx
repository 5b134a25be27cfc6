import { useStore } from 'zustand';

import { SCRIPTED_OUTCOMES } from '../billing.fake';
import { ChoiceRow, PanelButton, PanelRow, PanelSection, type DeviceProps } from './controls';

export function BillingControls({ device: { billing } }: DeviceProps) {
  const currentOutcome = useStore(billing.store, (state) => state.outcome);
  return (
    <PanelSection title="App Store">
      <ChoiceRow
        label="Outcome"
        options={SCRIPTED_OUTCOMES}
        value={currentOutcome}
        onChange={(outcome) => billing.store.setState({ outcome })}
      />
      <PanelRow label="Subscription">
        <PanelButton title="Renew" onPress={() => billing.sendUpdate('monthly')} />
        <PanelButton title="Expire" onPress={() => billing.sendUpdate(null)} />
      </PanelRow>
    </PanelSection>
  );
}
