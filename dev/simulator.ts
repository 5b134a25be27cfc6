import { createStore } from 'zustand/vanilla';

import type { Services } from '../src/services/services';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { startProcess } from './appProcess';
import { createFakeDevice } from './createFakeDevice';
import type { FakeDevice } from './createFakes';
import { createFakeServices } from './createFakeServices';
import { FRESH_INSTALL, type DeviceSetup } from './deviceSetup';
import type { PhoneModelName } from './phone/phoneModels';
import type { SampleItem } from './sampleItems';

export interface AppProcess {
  id: number;
  device: FakeDevice;
  services: Services;
  store: AppStore;
  /** False from a kill until the next launch. */
  isRunning: boolean;
  killProcess(): void;
}

interface SimulatorState {
  appProcess: AppProcess | null;
  /** The sample app that covers Lumova; null while Lumova is in the foreground. */
  foregroundItem: SampleItem | null;
  phoneModelName: PhoneModelName;
  /** The Dynamic Type scale of Lumova's text. */
  fontScale: number;
}

const state = createStore<SimulatorState>(() => ({
  appProcess: null,
  foregroundItem: null,
  phoneModelName: 'standard',
  fontScale: 1,
}));

function getProcess(): AppProcess {
  const { appProcess } = state.getState();
  if (!appProcess) throw new Error('getProcess requires a finished loadSetup call');
  return appProcess;
}

/** Ends the process as iOS does: none of the app's unmount code has an effect. */
function killApp(): void {
  const { appProcess } = state.getState();
  if (!appProcess) return;
  appProcess.killProcess();
  state.setState({ appProcess: { ...appProcess, isRunning: false } });
}

function launchApp(device: FakeDevice): void {
  killApp();
  const id = (state.getState().appProcess?.id ?? 0) + 1;
  const { services: processDevice, killProcess } = startProcess(device);
  const services = createFakeServices(processDevice);
  const store = createAppStore(services);
  state.setState({ appProcess: { id, device, services, store, isRunning: true, killProcess } });
  switchApp(null);
}

/** Null opens Lumova, and launches it if it was killed. */
function switchApp(foregroundItem: SampleItem | null): void {
  const { device, isRunning } = getProcess();
  if (!foregroundItem && !isRunning) return launchApp(device);
  state.setState({ foregroundItem });
  device.lifecycle.setState(foregroundItem ? 'background' : 'active');
}

async function loadSetup(setup: Partial<DeviceSetup>): Promise<void> {
  launchApp(await createFakeDevice(setup));
}

/** Changes to a fresh phone, which has only the files that the user saved on this one. */
async function moveToNewPhone(): Promise<void> {
  const { clock, files, operatingSystem } = getProcess().device;
  const device = await createFakeDevice({
    ...FRESH_INSTALL,
    startTime: clock.getCurrentTime().toISOString(),
    languageTags: operatingSystem.getLocale().languageTags,
  });
  device.files.store.setState({ savedFiles: files.store.getState().savedFiles });
  launchApp(device);
}

/** The simulated phone: its fake device, Lumova's process and the app in the foreground. */
export const simulator = {
  state,
  getProcess,
  killApp,
  launchApp,
  switchApp,
  loadSetup,
  moveToNewPhone,
};

export type Simulator = typeof simulator;
