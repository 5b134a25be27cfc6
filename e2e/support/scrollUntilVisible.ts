import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

const SCROLL_STEP_PIXELS = 300;
const STEP_TIMEOUT_MS = 300;

/** Scrolls down in steps, because a virtualized list renders `target` only when it is near. */
export async function scrollUntilVisible(app: AppDriver, target: Locator) {
  await app.phone.hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    await expect(target).toBeInViewport({ timeout: STEP_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
  await target.scrollIntoViewIfNeeded();
}
