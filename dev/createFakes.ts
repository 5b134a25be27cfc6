import { createFakeBilling, createFakeNetwork } from './billing.fake';
import { createFakeCamera } from './camera.fake';
import { createFakeClock } from './clock.fake';
import type { DeviceSetup } from './deviceSetup';
import { createFakeAlerts, createFakeHaptics, createFakeSpeech } from './feedback.fake';
import { createFakeFiles } from './files.fake';
import { createNativeCalls } from './nativeCalls';
import { createFakeNotifications } from './notifications.fake';
import { createFakeLifecycle, createFakeOperatingSystem } from './operatingSystem.fake';
import { createSimulatedScreenTime } from './screenTime/simulatedScreenTime';
import { createFakeSteps } from './steps.fake';
import { createFakeStorage } from './storage.fake';

/** Every service except the native views. Its state persists across app restarts. */
export type FakeDevice = ReturnType<typeof createFakes>;

export function createFakes(setup: DeviceSetup) {
  const clock = createFakeClock(new Date(setup.startTime ?? Date.now()));
  const billing = createFakeBilling(clock, setup.billingOutcome);
  return {
    alerts: createFakeAlerts(),
    billing,
    camera: createFakeCamera(setup.cameraPermission),
    clock,
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    nativeCalls: createNativeCalls(),
    network: createFakeNetwork(billing),
    notifications: createFakeNotifications(clock, setup.notificationPermission),
    screenTime: createSimulatedScreenTime(clock),
    speech: createFakeSpeech(),
    steps: createFakeSteps(clock, setup.stepsPermission),
    storage: createFakeStorage(),
    operatingSystem: createFakeOperatingSystem(setup.languageTags),
  };
}
