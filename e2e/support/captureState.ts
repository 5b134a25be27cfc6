import type { TextKey, TextParameters } from '../../src/i18n/translator';
import type { AppDriver } from './AppDriver';
import { captureScreenshot } from './captureScreenshot';

/** Captures the screen once the text of `key`, which identifies the state, is visible. */
export async function captureState(
  app: AppDriver,
  name: string,
  key: TextKey,
  parameters?: TextParameters,
) {
  await app.findText(app.getText(key, parameters)).waitFor();
  await captureScreenshot(app, name);
}
