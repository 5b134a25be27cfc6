import { createStore } from 'zustand/vanilla';

import type { Services } from '../src/services/services';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { createFakeServices } from './createFakeServices';
import type { DeviceSetup } from './deviceSetup';
import type { PhoneModelName } from './phone/phoneModels';
import type { SampleItem } from './sampleItems';

export interface AppProcess {
  id: number;
  device: FakeDevice;
  services: Services;
  store: AppStore;
}

interface SimulatorState {
  appProcess: AppProcess | null;
  /** The sample app that covers Lumova; null while Lumova is in the foreground. */
  foregroundItem: SampleItem | null;
  phoneModelName: PhoneModelName;
}

const state = createStore<SimulatorState>(() => ({
  appProcess: null,
  foregroundItem: null,
  phoneModelName: 'standard',
}));

function getProcess(): AppProcess {
  const { appProcess } = state.getState();
  if (!appProcess) throw new Error('getProcess requires a finished loadSetup call');
  return appProcess;
}

function launchApp(device: FakeDevice): void {
  const id = (state.getState().appProcess?.id ?? 0) + 1;
  device.screenTime.restartProcess();
  state.setState({
    appProcess: { id, device, services: createFakeServices(device), store: createAppStore(device) },
  });
  switchApp(null);
}

function switchApp(foregroundItem: SampleItem | null): void {
  state.setState({ foregroundItem });
  getProcess().device.lifecycle.setState(foregroundItem ? 'background' : 'active');
}

async function loadSetup(setup: Partial<DeviceSetup>): Promise<void> {
  launchApp(await createFakeDevice(setup));
}

/** The simulated phone: its fake device, Lumova's process and the app in the foreground. */
export const simulator = { state, getProcess, launchApp, switchApp, loadSetup };

export type Simulator = typeof simulator;
