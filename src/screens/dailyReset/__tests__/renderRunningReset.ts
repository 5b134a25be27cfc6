import type { DeviceSetup } from '../../../../dev/deviceSetup';
import { pressButton, renderApp } from '../../../../test/renderApp';

/** Launches the app and begins a standing Daily Reset. */
export async function renderRunningReset(setup: Partial<DeviceSetup> = {}) {
  const app = await renderApp(setup);
  await pressButton('Daily Reset');
  await pressButton(/^Begin/);
  return app;
}
