import type { FakeDevice } from '../dev/createFakes';
import type { DeviceSetup } from '../dev/deviceSetup';
import type { RepStyle } from '../dev/pose/generateFrames';
import { pressButton, renderApp, runTimers } from './renderApp';

/** Launches the app and opens Workout from Home. */
export async function openWorkout(setup: Partial<DeviceSetup> = {}) {
  const app = await renderApp(setup);
  await pressButton('Workout');
  return app;
}

/** Launches the app and starts the camera for push-ups. */
export async function startWorkout(setup: Partial<DeviceSetup> = {}) {
  const app = await openWorkout(setup);
  await pressButton('Start');
  return app;
}

/** Plays the joints of a generated body through the fake camera, until its last rep has ended. */
export async function performPushups(
  device: FakeDevice,
  repCount: number,
  style: RepStyle = 'full',
) {
  await runTimers(device.camera.queueReps({ exercise: 'pushup', style, repCount }));
}
