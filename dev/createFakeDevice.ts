import { APP_DATA_KEY, writeAppData } from '../src/storage/appDataStorage';
import { SCHEMA_VERSION } from '../src/storage/migrations/migrateDocument';
import { createAppStore } from '../src/store/createAppStore';
import { startProcess } from './appProcess';
import { createFakes, type FakeDevice } from './createFakes';
import { DEFAULT_SETUP, type DeviceSetup } from './deviceSetup';
import { createSampleData } from './sampleData';

/** Stores the sample data and runs the app once, so that the lock is applied and history archived. */
async function installSampleData(device: FakeDevice, setup: DeviceSetup): Promise<void> {
  device.screenTime.store.setState({ authorizationStatus: 'approved' });
  const data = createSampleData(setup, device.clock.getCurrentTime());
  await writeAppData(device.storage, { data, revision: 1 });
  const { services, killProcess } = startProcess(device);
  const { actions } = createAppStore(services);
  await actions.refreshApp();
  await actions.archiveHistory();
  await actions.reconcileLock();
  killProcess();
}

export async function createFakeDevice(overrides: Partial<DeviceSetup> = {}): Promise<FakeDevice> {
  const setup = { ...DEFAULT_SETUP, ...overrides };
  const device = createFakes(setup);
  device.screenTime.store.setState({ authorizationRefusal: setup.authorizationRefusal });
  device.billing.setPurchase(setup.plan);
  device.steps.addSteps(setup.todayStepCount);

  if (setup.storedData === 'sample') await installSampleData(device, setup);
  if (setup.storedData === 'invalid') await device.storage.setItem(APP_DATA_KEY, '{"schemaVer');
  if (setup.storedData === 'newerVersion') {
    await device.storage.setItem(
      APP_DATA_KEY,
      JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }),
    );
  }
  return device;
}
