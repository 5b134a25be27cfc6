import { startProcess } from '../dev/appProcess';
import { createFakeDevice } from '../dev/createFakeDevice';
import type { FakeDevice } from '../dev/createFakes';
import type { DeviceSetup } from '../dev/deviceSetup';
import { createAppStore } from '../src/store/createAppStore';
import { createFakeScreenTime } from './screenTime.fake';

/** Launches the store, without any view, on a new fake device. */
export async function launchStore(setup: Partial<DeviceSetup> = {}) {
  return launchStoreOnDevice(await createFakeDevice(setup));
}

export async function launchStoreOnDevice(device: FakeDevice) {
  const { services, killProcess } = startProcess(device);
  const screenTime = createFakeScreenTime(services.screenTime);
  const store = createAppStore({ ...services, screenTime });
  store.connectSystemEvents();
  await jest.advanceTimersByTimeAsync(0);
  return {
    device,
    store,
    actions: store.actions,
    getData: () => store.getState().data,
    screenTimeCalls: screenTime.calls,
    killApp: killProcess,
  };
}

/** Runs the `pickItems` action with `itemIds` as the picker's result. Null cancels. */
export function submitPickerResult(
  { actions, device }: Awaited<ReturnType<typeof launchStore>>,
  itemIds: string[] | null,
) {
  device.screenTime.setNextPickerResult(itemIds);
  return actions.pickItems();
}
