import { APP_DATA_KEY, writeAppData } from '../src/storage/appDataStorage';
import { SCHEMA_VERSION } from '../src/storage/schema';
import { createAppStore } from '../src/store/createAppStore';
import { createFakeScreenTime } from '../test/screenTime.fake';
import { createFakeBilling, createFakeNetwork } from './billing.fake';
import { createFakeCamera } from './camera.fake';
import { createFakeClock } from './clock.fake';
import { DEFAULT_SETUP, type DeviceSetup } from './deviceSetup';
import { createFakeAlerts, createFakeHaptics, createFakeSpeech } from './feedback.fake';
import { createFakeNotifications } from './notifications.fake';
import { createSampleData } from './sampleData';
import { createFakeSteps } from './steps.fake';
import { createFakeStorage } from './storage.fake';
import { createFakeLifecycle, createFakeSystem } from './system.fake';

/** Every service except the native views. Its state persists across app restarts. */
export type FakeDevice = ReturnType<typeof createFakes>;

function createFakes(setup: DeviceSetup) {
  const clock = createFakeClock(new Date(setup.startTime ?? Date.now()));
  const billing = createFakeBilling(clock, setup.billingOutcome);
  return {
    alerts: createFakeAlerts(),
    billing,
    camera: createFakeCamera(setup.cameraPermission),
    clock,
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(billing),
    notifications: createFakeNotifications(setup.notificationPermission),
    screenTime: createFakeScreenTime(clock),
    speech: createFakeSpeech(),
    steps: createFakeSteps(clock, setup.stepsPermission),
    storage: createFakeStorage(),
    system: createFakeSystem(setup.languageTags),
  };
}

/** Stores the sample data and runs the app once, so that the lock is applied and history archived. */
async function installSampleData(device: FakeDevice, setup: DeviceSetup): Promise<void> {
  device.screenTime.store.setState({ authorizationStatus: 'approved' });
  await writeAppData(device.storage, createSampleData(setup, device.clock.getCurrentTime()));
  const { actions } = createAppStore(device);
  await actions.refreshApp();
  await actions.archiveHistory();
  device.screenTime.calls.length = 0;
  device.screenTime.restartProcess();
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
