import type { DeviceSetup } from '../../../../dev/deviceSetup';
import { pressButton, renderApp } from '../../../../test/renderApp';

/** Launches the app and opens Activity. */
export async function renderActivity(setup: Partial<DeviceSetup> = {}) {
  const app = await renderApp(setup);
  await pressButton('Activity');
  return app;
}
