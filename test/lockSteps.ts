import type { FakeDevice } from '../dev/createFakes';
import type { ShieldButton } from '../dev/screenTime/shield';
import { pressButton, runInBackground, simulateEvent } from './renderApp';

/** Opens the system picker from App Picker and confirms `itemIds`. Null cancels. */
export async function pickItems(device: FakeDevice, itemIds: string[] | null) {
  await pressButton(/^(Choose apps|Change selection)$/);
  await simulateEvent(() => device.screenTime.completePicker(itemIds));
}

/** Leaves Lumova, presses `button` on the Shield of a locked app, and returns to Lumova. */
export async function pressShieldButton(device: FakeDevice, button: ShieldButton) {
  await runInBackground(device, () => device.screenTime.pressShieldButton(button));
}
