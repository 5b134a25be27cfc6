import type { TextKey } from '../../src/i18n/translator';
import type { AppDriver } from './AppDriver';

/** A row's accessible name also contains its value, so the title is matched as a substring. */
export async function pressSettingsRow(app: AppDriver, titleKey: TextKey) {
  await app.phone.getByRole('button', { name: app.getText(titleKey) }).click();
}

/** Starts on Home. */
export async function openSettingsPage(app: AppDriver, titleKey: TextKey) {
  await app.pressLocalizedButton('titles.settings');
  await pressSettingsRow(app, titleKey);
}
