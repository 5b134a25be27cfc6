import path from 'node:path';

import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

const TRANSITION_DURATION_MS = 500;

/** Runs in the page. Returns each text that crosses the phone's sides or its own element's. */
function findOverflowingTexts(phone: Element) {
  const phoneBounds = phone.getBoundingClientRect();
  return [...phone.querySelectorAll('[dir="auto"], input')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const isOutsidePhone = left < phoneBounds.left - 1 || right > phoneBounds.right + 1;
      return width > 0 && (isOutsidePhone || element.scrollWidth > element.clientWidth + 1);
    })
    .map((element) => element.textContent);
}

/** Saves the phone's screen as `<name>.<project>.png`, and fails on horizontal overflow. */
export async function captureScreenshot(app: AppDriver, name: string) {
  await app.page.waitForTimeout(TRANSITION_DURATION_MS);
  const fileName = `${name}.${test.info().project.name}.png`;
  await app.phone.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName) });
  expect
    .soft(await app.phone.evaluate(findOverflowingTexts), `overflow in ${fileName}`)
    .toEqual([]);
}
