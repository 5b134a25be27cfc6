import type { ScriptedOutcome } from '../dev/billing.fake';
import { createFakeDevice } from '../dev/createFakeDevice';
import type { FakeDevice } from '../dev/createFakes';
import type { DeviceSetup } from '../dev/deviceSetup';
import { simulateEvent } from './renderApp';
import { renderScreens } from './renderScreens';

/** Launches the app on Paid Tier. `prepareDevice` runs before the launch. */
export async function renderPaidTier(
  setup: Partial<DeviceSetup> = {},
  prepareDevice?: (device: FakeDevice) => void,
) {
  const device = await createFakeDevice(setup);
  prepareDevice?.(device);
  return {
    ...(await renderScreens(device, ['PaidTier'])),
    setOutcome: (outcome: ScriptedOutcome) =>
      simulateEvent(() => device.billing.store.setState({ outcome })),
  };
}
