import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../App';
import { createFakeDevice, type FakeDevice } from '../dev/createFakeDevice';
import { createFakeServices } from '../dev/createFakeServices';
import type { DeviceSetup } from '../dev/deviceSetup';
import { createAppStore } from '../src/store/createAppStore';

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

/** Launches a new process on `device`. Call `screen.unmount()` first to end the previous one. */
export async function renderAppOnDevice(device: FakeDevice) {
  device.screenTime.restartProcess();
  const store = createAppStore(device);
  render(<App services={createFakeServices(device)} store={store} />);
  await runTimers(0);
  return { device, store, getData: () => store.getState().data };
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
