import { act, fireEvent, render, screen, type RenderOptions } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../App';
import { startProcess } from '../dev/appProcess';
import { createFakeDevice } from '../dev/createFakeDevice';
import type { FakeDevice } from '../dev/createFakes';
import { createFakeServices } from '../dev/createFakeServices';
import type { DeviceSetup } from '../dev/deviceSetup';
import { deviceSheetOptions } from '../src/services/device/sheetOptions';
import { createAppStore } from '../src/store/createAppStore';
import { createFakeScreenTime } from './screenTime.fake';

/** Sets the Dynamic Type scale. Call it before `renderApp`. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

// React Native's Jest preset starts at an accessibility size.
beforeEach(() => setFontScale(1));

/** Launches the whole app on a new fake device. */
export async function renderApp(setup: Partial<DeviceSetup> = {}) {
  return renderAppOnDevice(await createFakeDevice(setup));
}

/** Launches a new process on `device`. Call `killApp` first to end the previous one. */
export async function renderAppOnDevice(device: FakeDevice, options?: RenderOptions, Root = App) {
  const { services: processDevice, killProcess } = startProcess(device);
  const screenTime = createFakeScreenTime(processDevice.screenTime);
  const services = {
    ...createFakeServices(processDevice),
    screenTime,
    sheetOptions: deviceSheetOptions,
  };
  const store = createAppStore(services);
  const { unmount } = render(<Root services={services} store={store} />, options);
  await runTimers(0);
  return {
    device,
    store,
    getData: () => store.getState().data,
    screenTimeCalls: screenTime.calls,
    /** Ends the process as iOS does: none of the app's unmount code has an effect. */
    killApp() {
      killProcess();
      unmount();
    },
  };
}

/** Runs timers, animation frames and camera frames for `durationMs`, and all pending promises. */
export async function runTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `event`, such as a change to a fake, and waits until the app has responded. */
export async function simulateEvent(event: () => unknown) {
  await act(async () => {
    await event();
  });
  await runTimers(0);
}

/** Advances the clock by `durationMs` in one step. For durations in seconds, use `runTimers`. */
export async function skipTime(device: FakeDevice, durationMs: number) {
  await simulateEvent(() => device.clock.advanceTime(durationMs));
}

/** Sends the app to the background, runs `event`, and brings the app back. */
export async function runInBackground(device: FakeDevice, event: () => unknown) {
  await simulateEvent(() => device.lifecycle.setState('background'));
  await simulateEvent(event);
  await simulateEvent(() => device.lifecycle.setState('active'));
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await simulateEvent(() => fireEvent.press(control));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** Sends the event that iOS sends after a swipe back. */
export async function swipeBack() {
  const topScreen = screen.root.findAllByType('RNSScreen').at(-1);
  await simulateEvent(() =>
    fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } }),
  );
}
