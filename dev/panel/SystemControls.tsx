import { useStore } from 'zustand';

import type { FakePermission } from '../permission.fake';
import { simulator } from '../simulator';
import { ChoiceRow, PanelButton, PanelRow, PanelSection, type DeviceProps } from './controls';

const PERMISSION_STATUSES = ['notDetermined', 'granted', 'denied', 'unavailable'] as const;
const LINK_PATHS = ['home', 'workout', 'spend', 'daily-reset'];

export function SystemControls({ device }: DeviceProps) {
  const { camera, notifications, screenTime, steps, operatingSystem } = device;
  const { phoneModelName } = useStore(simulator.state);
  const { languageTags, openedUrls } = useStore(operatingSystem.store);
  const { authorizationRefusal, handOff } = useStore(screenTime.store);

  return (
    <PanelSection title="System settings" note={`Last opened link: ${openedUrls.at(-1) ?? 'none'}`}>
      <PanelRow label="Screen Time">
        <PanelButton
          title="Allow prompts"
          isSelected={!authorizationRefusal}
          onPress={() => screenTime.store.setState({ authorizationRefusal: null })}
        />
        <PanelButton
          title="Refuse prompts"
          isSelected={authorizationRefusal !== null}
          onPress={() => screenTime.store.setState({ authorizationRefusal: 'declined' })}
        />
        <PanelButton
          title="Revoke"
          onPress={() => changeSystemSetting(screenTime.revokeAuthorization)}
        />
      </PanelRow>
      <PermissionRow label="Camera" provider={camera} />
      <PermissionRow label="Motion" provider={steps} />
      <PermissionRow label="Notifications" provider={notifications} />
      <ChoiceRow
        label="Language"
        options={['en-US', 'es-ES']}
        value={languageTags[0]}
        onChange={(tag) =>
          changeSystemSetting(() => operatingSystem.store.setState({ languageTags: [tag] }))
        }
      />
      <ChoiceRow
        label="Screen"
        options={['standard', 'small']}
        value={phoneModelName}
        onChange={(name) => simulator.state.setState({ phoneModelName: name })}
      />
      <ChoiceRow
        label="Shield hand-off"
        options={['direct', 'notification', 'manual']}
        value={handOff}
        onChange={(option) => screenTime.store.setState({ handOff: option })}
      />
      <PanelRow label="Open link">
        {LINK_PATHS.map((linkPath) => (
          <PanelButton
            key={linkPath}
            title={linkPath}
            onPress={() =>
              changeSystemSetting(() => operatingSystem.receiveUrl(`lumova://${linkPath}`))
            }
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}

/** On a phone the user leaves Lumova to change a system setting, and then returns. */
function changeSystemSetting(applyChange: () => void): void {
  simulator.getProcess().device.lifecycle.setState('background');
  applyChange();
  simulator.switchApp(null);
}

interface PermissionRowProps {
  label: string;
  provider: FakePermission;
}

function PermissionRow({ label, provider: { permission } }: PermissionRowProps) {
  const currentStatus = useStore(permission, (state) => state.status);
  return (
    <ChoiceRow
      label={label}
      options={PERMISSION_STATUSES}
      value={currentStatus}
      onChange={(status) => changeSystemSetting(() => permission.setState({ status }))}
    />
  );
}
