import { createFakeDevice, type FakeDevice } from '../dev/createFakeDevice';
import type { DeviceSetup } from '../dev/deviceSetup';
import { createAppStore } from '../src/store/createAppStore';

/** Launches the store, without any view, on a new fake device. */
export async function launchStore(setup: Partial<DeviceSetup> = {}) {
  return launchStoreOnDevice(await createFakeDevice(setup));
}

export async function launchStoreOnDevice(device: FakeDevice) {
  device.screenTime.restartProcess();
  const store = createAppStore(device);
  const killApp = store.connectSystemEvents();
  await jest.advanceTimersByTimeAsync(0);
  return { device, store, actions: store.actions, getData: () => store.getState().data, killApp };
}

/** Runs the `pickItems` action with `itemIds` as the picker's result. Null cancels. */
export function submitPickerResult(
  { actions, device }: Awaited<ReturnType<typeof launchStore>>,
  itemIds: string[] | null,
) {
  device.screenTime.setNextPickerResult(itemIds);
  return actions.pickItems();
}
