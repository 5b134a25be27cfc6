import type { AppDriver } from './AppDriver';

const LIGHTING_DURATION_MS = 4_000;

export async function openSky(app: AppDriver) {
  await app.pressButton(new RegExp(`^${app.getText('sky.open')}:`));
}

export async function waitForLighting(app: AppDriver) {
  await app.page.waitForTimeout(LIGHTING_DURATION_MS);
}
